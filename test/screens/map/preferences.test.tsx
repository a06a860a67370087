import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '../../support/interactions';
import { CENTER, pressChip, renderMap } from '../../support/map';

jest.useFakeTimers({ now: new Date(2026, 2, 10, 12) });

function pickDay(dayOfMarch) {
  const date = new Date(2026, 2, dayOfMarch);
  fireEvent(screen.getByTestId('date-picker'), 'change', date);
}

test('the filter, the style and the camera survive a restart', async () => {
  const { device } = await renderMap();
  pressChip('Week');
  await pressButton('Show satellite view');
  await advanceTime(10);
  screen.unmount();

  await renderMap(undefined, { device });

  expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
  expect(screen.getByTestId('map').props).toMatchObject({
    mapStyle: 'satellite',
    initialCamera: { center: CENTER, zoom: 14.2 },
  });
});

test('Apply requests the chosen days', async () => {
  const { server } = await renderMap();
  pressChip('Custom');
  pickDay(2);
  fireEvent.press(screen.getByRole('tab', { name: /^To,/ }));
  pickDay(4);

  await pressButton('Apply');
  await advanceTime(500);

  expect(server.getRequests('GET /spots').at(-1).params).toMatchObject({
    from: new Date(2026, 2, 2).toISOString(),
    to: new Date(2026, 2, 5).toISOString(),
  });
});

test('Cancel keeps the current filter', async () => {
  const { server } = await renderMap();
  pressChip('Custom');
  pickDay(2);

  await pressButton('Cancel');
  await advanceTime(500);

  expect(server.getRequests('GET /spots')).toHaveLength(1);
});
