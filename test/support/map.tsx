import { fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createFakeDevice } from '../fakes/device';
import { API_BASE_URL } from './builders';
import { advanceTime } from './interactions';
import { renderApp } from './renderApp';

export const CENTER = { lat: 41.92, lng: -87.64 };

/** Pins with different indexes are far enough apart to get their own markers. */
export function buildPin(index = 0, overrides = {}) {
  return {
    id: `spot-${index}`,
    lat: CENTER.lat + index * 0.003,
    lng: CENTER.lng,
    mediaType: 'photo',
    thumbUrl: `${API_BASE_URL}/media/${index}/thumb.jpg`,
    durationSec: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildPinReply(items, isCapped = false) {
  return { data: { items, isCapped } };
}

/** `map.moveCamera` records camera moves, and `map.Marker` records its renders. */
export function createMapDevice(mapOverrides = {}) {
  const moveCamera = jest.fn();
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ moveCamera }));
    return <View testID="map" {...props} />;
  }
  const Marker = jest.fn(props => <View testID="marker" {...props} />);
  return createFakeDevice({
    map: {
      isConfigured: true,
      View: MapView,
      Marker,
      moveCamera,
      ...mapOverrides,
    },
  });
}

/** Ends a gesture `offset` degrees east of `CENTER`. */
export function panMap(offset = 0) {
  const center = { ...CENTER, lng: CENTER.lng + offset };
  fireEvent(screen.getByTestId('map'), 'moveStart');
  fireEvent(screen.getByTestId('map'), 'moveEnd', {
    center,
    zoom: 14.2,
    bounds: {
      west: center.lng - 0.01,
      south: center.lat - 0.02,
      east: center.lng + 0.01,
      north: center.lat + 0.02,
    },
  });
}

export function pressChip(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

export function queryPins() {
  return screen.queryAllByTestId(/^pin-(photo|video)$/);
}

/** Opens the map at `CENTER` and lets the first request finish. It needs fake timers. */
export async function renderMap(
  reply = buildPinReply([]),
  { device = createMapDevice(), routes = {}, ...options } = {},
) {
  const app = await renderApp({
    device,
    routes: { 'GET /spots': reply, ...routes },
    ...options,
  });
  await advanceTime(10);
  if (device.map.isConfigured) {
    panMap();
  }
  await advanceTime(10);
  return app;
}
