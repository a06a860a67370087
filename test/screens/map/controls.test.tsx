import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { advanceTime, pressButton } from '../../support/interactions';
import {
  buildPin,
  buildPinReply,
  CENTER,
  pressChip,
  renderMap,
} from '../../support/map';

jest.useFakeTimers({ now: new Date(2026, 2, 10, 12) });

function pickDay(dayOfMarch) {
  const date = new Date(2026, 2, dayOfMarch);
  fireEvent(screen.getByTestId('date-picker'), 'change', date);
}

async function pressLocate(device) {
  await pressButton('Show my location');
  await advanceTime(10);
  const [onFix, onError] = device.location.watchPosition.mock.lastCall ?? [];
  return { onFix, onError };
}

describe('pins', () => {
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
});

describe('preferences', () => {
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
});

describe('Show my location', () => {
  test('centres on the first fix only', async () => {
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

  test('offers Settings when the permission is denied', async () => {
    const { device } = await renderMap();
    device.permissions.check.mockResolvedValue('denied');
    await pressLocate(device);

    await pressButton('Open Settings');
    await advanceTime(500);

    expect(device.permissions.openSettings).toHaveBeenCalled();
  });

  test('says so when location services are off', async () => {
    const { device } = await renderMap();
    const { onError } = await pressLocate(device);

    act(() => onError('services_disabled'));

    expect(screen.getByText(/Turn on location services/)).toBeVisible();
  });

  test('times out after 10 s without a fix', async () => {
    const { device } = await renderMap();
    await pressLocate(device);

    await advanceTime(10_000);

    expect(screen.getByText(/Couldn't find your location/)).toBeVisible();
  });
});
