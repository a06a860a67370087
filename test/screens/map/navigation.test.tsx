import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildSpotLink } from '../../../src/utils/links';
import { buildPageReply } from '../../fakes/server';
import { buildSpot, OWN_USER_ID, SPOT_ID } from '../../support/builders';
import { advanceTime, pressButton } from '../../support/interactions';
import {
  buildPin,
  buildPinReply,
  panMap,
  pressChip,
  renderMap,
} from '../../support/map';

jest.useFakeTimers();

async function showSpotOnMap(spot, chipName) {
  const app = await renderMap(undefined, {
    routes: {
      [`GET /spots/${SPOT_ID}`]: { data: spot },
      [`GET /spots/${SPOT_ID}/comments`]: buildPageReply([]),
    },
  });
  pressChip(chipName);
  act(() => app.device.links.emit(buildSpotLink(SPOT_ID)));
  await advanceTime(500);
  await pressButton(new RegExp(spot.placeLabel));
  await advanceTime(500);
  return app;
}

async function showOwnSpots(pins) {
  const app = await renderMap(buildPinReply(pins), {
    routes: { [`GET /users/${OWN_USER_ID}/spots`]: buildPageReply([]) },
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await advanceTime(500);
  await pressButton('View on map');
  await advanceTime(500);
  return app;
}

function getLastParams(server) {
  return server.getRequests('GET /spots').at(-1).params;
}

describe("a spot's place row", () => {
  test('centres the map on the spot', async () => {
    const spot = buildSpot({ lat: 48.85, lng: 2.29 });

    const { device } = await showSpotOnMap(spot, 'All');

    expect(device.map.moveCamera.mock.calls).toEqual([
      [{ center: { lat: 48.85, lng: 2.29 }, zoom: 15.5 }, expect.any(Number)],
    ]);
  });

  test('switches to All if the filter would hide the spot', async () => {
    const spot = buildSpot({ createdAt: '2020-01-01T00:00:00Z' });

    await showSpotOnMap(spot, 'Week');

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });

  test('keeps a filter that shows the spot', async () => {
    const spot = buildSpot({ createdAt: new Date().toISOString() });

    await showSpotOnMap(spot, 'Week');

    expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
  });

  test('does not move the map again on a later visit to the tab', async () => {
    const { device } = await showSpotOnMap(buildSpot(), 'All');

    fireEvent.press(screen.getByRole('tab', { name: 'Search' }));
    fireEvent.press(screen.getByRole('tab', { name: 'Map' }));
    await advanceTime(500);

    expect(device.map.moveCamera).toHaveBeenCalledTimes(1);
  });
});

describe('View on map', () => {
  test("frames the user's spots", async () => {
    const { device } = await showOwnSpots([
      buildPin(0, { lat: 0, lng: 10 }),
      buildPin(1, { lat: 0, lng: 20 }),
    ]);

    const [camera] = device.map.moveCamera.mock.lastCall;
    expect(camera.center).toEqual({ lat: 0, lng: 15 });
  });

  test("requests only the user's spots while the map moves", async () => {
    const { server } = await showOwnSpots([buildPin()]);

    panMap(0.001);
    await advanceTime(500);

    expect(getLastParams(server).ownSpotsOnly).toBe(true);
  });

  test("offers a way back to everyone's spots", async () => {
    const { server } = await showOwnSpots([buildPin()]);

    await pressButton("Show everyone's spots");
    await advanceTime(500);

    expect(getLastParams(server).ownSpotsOnly).toBeUndefined();
    expect(screen.queryByText('Only your spots')).toBeNull();
  });
});
