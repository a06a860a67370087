import * as Mapbox from '@rnmapbox/maps';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';
import { createMap } from '../../src/native/map/map';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  MapView: 'MapView',
  MarkerView: 'MarkerView',
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));
jest.useFakeTimers();

const CAMERA_STATE = {
  properties: {
    center: [11, 51],
    zoom: 5,
    bounds: { ne: [12, 52], sw: [10, 50] },
  },
};
const EXPECTED_VIEWPORT = {
  center: { lat: 51, lng: 11 },
  zoom: 5,
  bounds: { west: 10, south: 50, east: 12, north: 52 },
};
const nativeHandle = {
  getCenter: async () => [11, 51],
  getVisibleBounds: async () => [
    [12, 52],
    [10, 50],
  ],
  getZoom: async () => 5,
  setCamera: jest.fn(),
};

function renderMap(overrides = {}, handle = nativeHandle) {
  const map = createMap('pk.token');
  const props = {
    ref: createRef(),
    initialCamera: { center: { lat: 20, lng: 0 }, zoom: 1 },
    mapStyle: 'street',
    colorScheme: 'light',
    attributionInset: 90,
    onMoveStart: jest.fn(),
    onMoveEnd: jest.fn(),
    onLoadError: jest.fn(),
    onLoad: jest.fn(),
    ...overrides,
  };
  render(<map.View {...props} />, { createNodeMock: () => handle });
  return props;
}

function getNativeProps(type: string) {
  return screen.UNSAFE_getByType(type).props;
}

function emitMapEvent(name: string, payload?: object) {
  return act(async () => getNativeProps('MapView')[name](payload));
}

beforeEach(() => jest.clearAllMocks());

test('a build with a token switches telemetry off', () => {
  expect(createMap('pk.token').isConfigured).toBe(true);
  expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.token');
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('a build without a token makes no native call', () => {
  expect(createMap(undefined).isConfigured).toBe(false);
  expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
});

test.each([
  ['street', 'light', 'streets-v12'],
  ['street', 'dark', 'dark-v11'],
  ['satellite', 'dark', 'satellite-streets-v12'],
])('the %s style in %s mode is %s', (mapStyle, colorScheme, styleId) => {
  renderMap({ mapStyle, colorScheme });
  expect(getNativeProps('MapView').styleURL).toBe(
    `mapbox://styles/mapbox/${styleId}`,
  );
});

test('consecutive camera events are one move', async () => {
  const { onMoveStart, onMoveEnd } = renderMap();
  await emitMapEvent('onCameraChanged', CAMERA_STATE);
  await emitMapEvent('onCameraChanged', CAMERA_STATE);
  jest.runAllTimers();
  expect(onMoveStart).toHaveBeenCalledTimes(1);
  expect(onMoveEnd.mock.calls).toEqual([[EXPECTED_VIEWPORT]]);
});

test('an unmounted map reports no move', async () => {
  const { onMoveEnd } = renderMap();
  await emitMapEvent('onCameraChanged', CAMERA_STATE);
  screen.unmount();
  jest.runAllTimers();
  expect(onMoveEnd).not.toHaveBeenCalled();
});

test('the initial viewport is reported once when nothing loads', async () => {
  const { onMoveEnd } = renderMap();
  await emitMapEvent('onMapLoadingError');
  await emitMapEvent('onMapLoadingError');
  expect(onMoveEnd.mock.calls).toEqual([[EXPECTED_VIEWPORT]]);
});

test('an idle map is loaded only if no request failed since it was last idle', async () => {
  const { onLoad } = renderMap();
  await emitMapEvent('onMapLoadingError');
  await emitMapEvent('onMapIdle');
  expect(onLoad).not.toHaveBeenCalled();
  await emitMapEvent('onMapIdle');
  expect(onLoad).toHaveBeenCalledTimes(1);
});

test('moveCamera passes longitude before latitude', () => {
  renderMap().ref.current.moveCamera(EXPECTED_VIEWPORT, 300);
  expect(nativeHandle.setCamera).toHaveBeenCalledWith({
    centerCoordinate: [11, 51],
    zoomLevel: 5,
    animationDuration: 300,
    animationMode: 'flyTo',
  });
});

test('moveCamera before the first layout replaces the initial camera', () => {
  const { ref } = renderMap({}, null);
  act(() => ref.current.moveCamera(EXPECTED_VIEWPORT, 300));
  expect(getNativeProps('Camera').defaultSettings).toEqual({
    centerCoordinate: [11, 51],
    zoomLevel: 5,
  });
});

test('a marker stands on its coordinate and may overlap others', () => {
  const { Marker } = createMap('pk.token');
  render(
    <Marker coordinate={{ lat: 51, lng: 11 }} anchor="bottom">
      <View />
    </Marker>,
  );
  expect(getNativeProps('MarkerView')).toMatchObject({
    allowOverlap: true,
    anchor: { x: 0.5, y: 1 },
    coordinate: [11, 51],
  });
});
