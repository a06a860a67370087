import { advanceTime } from '../../support/interactions';
import {
  buildPin,
  buildPinReply,
  panMap,
  queryPins,
  renderMap,
} from '../../support/map';

jest.useFakeTimers();

const PINS = [0, 1, 2].map(index => buildPin(index));

test('panning re-renders no pin', async () => {
  const { device, server } = await renderMap(buildPinReply(PINS));
  device.map.Marker.mockClear();

  panMap(0.001);
  await advanceTime(400);
  await advanceTime(10);

  expect(server.getRequests('GET /spots')).toHaveLength(2);
  expect(queryPins()).toHaveLength(3);
  expect(device.map.Marker).not.toHaveBeenCalled();
});

test('a reload that adds a pin renders only that pin', async () => {
  const { device, server } = await renderMap(buildPinReply(PINS));
  const copies = PINS.map(pin => ({ ...pin }));
  server.routes['GET /spots'] = buildPinReply([buildPin(3), ...copies]);
  device.map.Marker.mockClear();

  await advanceTime(30_000);

  expect(queryPins()).toHaveLength(4);
  expect(device.map.Marker).toHaveBeenCalledTimes(1);
});
