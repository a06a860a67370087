import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { advanceTime, pressButton } from '../../support/interactions';
import { buildPin, buildPinReply, CENTER, renderMap } from '../../support/map';

beforeEach(() => jest.useFakeTimers());

test('a pin names its media type', async () => {
  await renderMap(
    buildPinReply([buildPin(0), buildPin(1, { mediaType: 'video' })]),
  );

  expect(screen.getByTestId('pin-photo')).toHaveAccessibleName('Photo spot');
  expect(screen.getByTestId('pin-video')).toHaveAccessibleName('Video spot');
});

test('a pin is a dot until its thumbnail has loaded', async () => {
  await renderMap(buildPinReply([buildPin()]));
  expect(screen.getByTestId('pin-dot')).toBeVisible();

  fireEvent(screen.getByTestId('pin-photo').findByType(Image), 'load');

  expect(screen.queryByTestId('pin-dot')).toBeNull();
});

test('a tap on a pin loads its spot', async () => {
  const { server } = await renderMap(buildPinReply([buildPin()]));

  await pressButton('Photo spot');
  await advanceTime(500);

  expect(server.getRequests('GET /spots/spot-0')).toHaveLength(1);
});

test('a tap on a cluster zooms in', async () => {
  const neighbour = buildPin(1, { lat: CENTER.lat + 0.0005 });
  const { device } = await renderMap(buildPinReply([buildPin(), neighbour]));

  await pressButton('2 spots');

  expect(device.map.moveCamera.mock.lastCall[0].zoom).toBeGreaterThan(15);
});

test('a tap on 20 spots at one coordinate lists all 20', async () => {
  const pins = Array.from({ length: 20 }, (_, i) => buildPin(i, CENTER));
  await renderMap(buildPinReply(pins));

  await pressButton('20 spots');
  await advanceTime(500);

  expect(screen.getAllByLabelText(/^Photo spot,/)).toHaveLength(20);
});

test('the list holds only the spots in view', async () => {
  await renderMap(buildPinReply([buildPin(0), buildPin(1), buildPin(50)]));

  await pressButton('2 spots here');
  await advanceTime(500);

  expect(screen.getAllByLabelText(/^Photo spot,/)).toHaveLength(2);
});
