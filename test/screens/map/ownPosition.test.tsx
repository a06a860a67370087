import { act, screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '../../support/interactions';
import { renderMap } from '../../support/map';

beforeEach(() => jest.useFakeTimers());

async function pressLocate(device) {
  await pressButton('Show my location');
  await advanceTime(10);
  const [onFix, onError] = device.location.watchPosition.mock.lastCall ?? [];
  return { onFix, onError };
}

test('Show my location centres on the first fix only', async () => {
  const { device } = await renderMap();
  const { onFix } = await pressLocate(device);

  act(() => onFix({ lat: 1, lng: 2 }));
  act(() => onFix({ lat: 1.1, lng: 2 }));

  expect(device.map.moveCamera).toHaveBeenCalledTimes(1);
  expect(device.map.moveCamera.mock.lastCall[0].center).toEqual({
    lat: 1,
    lng: 2,
  });
});

test('Show my location offers Settings when the permission is denied', async () => {
  const { device } = await renderMap();
  device.permissions.check.mockResolvedValue('denied');
  await pressLocate(device);

  await pressButton('Open Settings');
  await advanceTime(500);

  expect(device.permissions.openSettings).toHaveBeenCalled();
});

test('Show my location says so when location services are off', async () => {
  const { device } = await renderMap();
  const { onError } = await pressLocate(device);

  act(() => onError('services_disabled'));

  expect(screen.getByText(/Turn on location services/)).toBeVisible();
});

test('Show my location times out after 10 s without a fix', async () => {
  const { device } = await renderMap();
  await pressLocate(device);

  await advanceTime(10_000);

  expect(screen.getByText(/Couldn't find your location/)).toBeVisible();
});
