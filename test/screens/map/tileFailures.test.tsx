import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildPin,
  buildPinReply,
  createMapDevice,
  queryPins,
  renderMap,
} from '../../support/map';

const ONE_PIN = buildPinReply([buildPin()]);

beforeEach(() => jest.useFakeTimers());

test('a tile failure offers Retry', async () => {
  await renderMap(ONE_PIN);

  fireEvent(screen.getByTestId('map'), 'loadError');

  expect(screen.getByText("Map didn't load")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('a tile failure keeps the pins', async () => {
  await renderMap(ONE_PIN);

  fireEvent(screen.getByTestId('map'), 'loadError');

  expect(queryPins()).toHaveLength(1);
});

test('without an access token the spots can still be listed', async () => {
  const device = createMapDevice({ isConfigured: false });

  await renderMap(ONE_PIN, { device });

  expect(screen.getByText("The map isn't available")).toBeVisible();
  expect(screen.getByRole('button', { name: '1 spot here' })).toBeVisible();
});
