import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import {
  addPin,
  removePin,
  resetPins,
  useLastPins,
  useViewportPins,
} from '../../src/api/pins';
import { WORLD_BOUNDS } from '../../src/utils/bounds';
import { createDeferredRoute, installFakeServer } from '../fakes/server';
import { advanceTime } from '../support/interactions';
import { buildPin, buildPinReply } from '../support/map';

jest.useFakeTimers();

const REQUEST = {
  bounds: WORLD_BOUNDS,
  timeFilter: { name: 'all', customRange: null },
  ownSpotsOnly: false,
};
const INITIAL_REPLY = buildPinReply([buildPin(0), buildPin(1)]);

/** Loads two pins. Later requests stay pending until the test calls `sendReply`. */
async function renderPins() {
  const server = installFakeServer({ 'GET /spots': INITIAL_REPLY });
  const queryClient = new QueryClient();
  const { result } = renderHook(
    () => {
      useViewportPins(REQUEST, true);
      return useLastPins(false)?.items.map(pin => pin.id);
    },
    {
      wrapper: props => <QueryClientProvider client={queryClient} {...props} />,
    },
  );
  await advanceTime(10);
  const { handler, sendReply } = createDeferredRoute();
  server.routes['GET /spots'] = handler;
  return { queryClient, sendReply, result };
}

test('addPin shows the new spot first, before any response', async () => {
  const { queryClient, result } = await renderPins();

  act(() => addPin(queryClient, buildPin(2)));
  await advanceTime(10);

  expect(result.current).toEqual(['spot-2', 'spot-0', 'spot-1']);
});

test('removePin removes the spot before any response', async () => {
  const { queryClient, result } = await renderPins();

  act(() => removePin(queryClient, 'spot-0'));
  await advanceTime(10);

  expect(result.current).toEqual(['spot-1']);
});

test('the response to an earlier request does not restore a removed pin', async () => {
  const { queryClient, sendReply, result } = await renderPins();
  await advanceTime(30_000);

  act(() => removePin(queryClient, 'spot-0'));
  await sendReply(INITIAL_REPLY);
  await advanceTime(10);

  expect(result.current).toEqual(['spot-1']);
});

test('resetPins shows no pin until the reload answers', async () => {
  const { queryClient, sendReply, result } = await renderPins();

  act(() => resetPins(queryClient));
  await advanceTime(10);
  expect(result.current).toEqual([]);

  await sendReply(buildPinReply([buildPin(1)]));
  await advanceTime(10);
  expect(result.current).toEqual(['spot-1']);
});
