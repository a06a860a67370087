import { act, fireEvent, screen } from '@testing-library/react-native';
import { NETWORK_FAILURE } from '../../fakes/server';
import { advanceTime, pressButton } from '../../support/interactions';
import {
  buildPin,
  buildPinReply,
  panMap,
  pressChip,
  queryPins,
  renderMap,
} from '../../support/map';

jest.useFakeTimers();

const EMPTY_MESSAGE = 'No spots here in this time range.';
const ONE_PIN = buildPinReply([buildPin()]);
const leaveRequestPending = () => new Promise(() => {});

test('the request carries the cover and the box', async () => {
  const { server } = await renderMap();

  const [{ params }] = server.getRequests('GET /spots');

  expect(params.geohashes.split(',')).toContain('dp3wmu');
  expect(params.bbox.split(',').map(Number)).toEqual(
    [-87.65, 41.9, -87.63, 41.94].map(degrees => expect.closeTo(degrees)),
  );
});

test('pins reload 400 ms after the gesture ends', async () => {
  const { server } = await renderMap();

  panMap(0.001);
  await advanceTime(399);
  expect(server.getRequests('GET /spots')).toHaveLength(1);

  await advanceTime(1);
  expect(server.getRequests('GET /spots')).toHaveLength(2);
});

test('a new gesture within 400 ms postpones the reload', async () => {
  const { server } = await renderMap();
  panMap(0.001);
  await advanceTime(300);

  fireEvent(screen.getByTestId('map'), 'moveStart');
  await advanceTime(2000);

  expect(server.getRequests('GET /spots')).toHaveLength(1);
});

test('a newer viewport cancels the pending request', async () => {
  const { server } = await renderMap(leaveRequestPending);

  panMap(0.001);
  await advanceTime(400);

  const requests = server.getRequests('GET /spots');
  expect(requests.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('the pins stay while the next viewport loads', async () => {
  const { server } = await renderMap(ONE_PIN);
  server.routes['GET /spots'] = leaveRequestPending;

  panMap(0.001);
  await advanceTime(1000);

  expect(queryPins()).toHaveLength(1);
});

test("another user's new spot appears within 30 s", async () => {
  const { server } = await renderMap();
  server.routes['GET /spots'] = ONE_PIN;

  await advanceTime(29_000);

  expect(queryPins()).toHaveLength(1);
});

test('the map does not refresh behind another tab', async () => {
  const { server } = await renderMap();

  fireEvent.press(screen.getByRole('tab', { name: 'Search' }));
  await advanceTime(60_000);

  expect(server.getRequests('GET /spots')).toHaveLength(1);
});

test('the map refreshes on return from another tab', async () => {
  const { server } = await renderMap();
  fireEvent.press(screen.getByRole('tab', { name: 'Search' }));
  await advanceTime(1000);

  fireEvent.press(screen.getByRole('tab', { name: 'Map' }));
  await advanceTime(10);

  expect(server.getRequests('GET /spots')).toHaveLength(2);
});

test('a capped response asks the user to zoom in', async () => {
  await renderMap(buildPinReply([buildPin()], true));

  expect(screen.getByText('Zoom in to see more.')).toBeVisible();
});

test('an empty filtered view offers all time', async () => {
  await renderMap();
  pressChip('Today');
  await advanceTime(500);
  expect(screen.getByText(EMPTY_MESSAGE)).toBeVisible();

  await pressButton('Show all time');

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

test('a failed request is not shown as an empty view', async () => {
  await renderMap(NETWORK_FAILURE);

  await advanceTime(500);

  expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
});

test('Retry loads the pins after a failed request', async () => {
  const { server } = await renderMap(NETWORK_FAILURE);
  server.routes['GET /spots'] = ONE_PIN;

  await pressButton('Retry');
  await advanceTime(10);

  expect(queryPins()).toHaveLength(1);
});

test('offline, the filter applies to the last pins', async () => {
  const oldPin = buildPin(1, { createdAt: '2020-01-01T00:00:00Z' });
  const { device, server } = await renderMap(
    buildPinReply([buildPin(), oldPin]),
  );
  server.routes['GET /spots'] = NETWORK_FAILURE;
  act(() => device.network.setOnline(false));

  pressChip('Week');
  await advanceTime(10);

  expect(screen.getByText("You're offline")).toBeVisible();
  expect(queryPins()).toHaveLength(1);
});

test("offline, Today drops the previous day's pins after midnight", async () => {
  jest.setSystemTime(new Date(2026, 2, 7, 23, 59));
  const { server } = await renderMap(buildPinReply([buildPin()]));
  pressChip('Today');
  await advanceTime(10);
  server.routes['GET /spots'] = NETWORK_FAILURE;

  await advanceTime(90_000);

  expect(queryPins()).toHaveLength(0);
});

test("a slow response for an earlier filter does not replace the current filter's pins", async () => {
  const { server } = await renderMap();
  const resolvers = [];
  server.routes['GET /spots'] = () =>
    new Promise(resolve => resolvers.push(resolve));
  pressChip('Today');
  await advanceTime(10);
  pressChip('Week');
  await advanceTime(10);
  const [resolveToday, resolveWeek] = resolvers;

  resolveWeek(buildPinReply([buildPin()]));
  await advanceTime(10);
  resolveToday(buildPinReply([]));
  await advanceTime(10);

  expect(queryPins()).toHaveLength(1);
});

test('the cap of an earlier filter is not reported for the current one', async () => {
  const oldPin = buildPin(1, { createdAt: '2020-01-01T00:00:00Z' });
  const { server } = await renderMap(buildPinReply([buildPin(), oldPin], true));
  server.routes['GET /spots'] = leaveRequestPending;

  pressChip('Week');
  await advanceTime(10);

  expect(screen.getByRole('button', { name: '1 spot here' })).toBeVisible();
});
