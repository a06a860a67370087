import { screen } from '@testing-library/react-native';
import { buildErrorReply, NETWORK_FAILURE } from '../../fakes/server';
import { OTHER_USER_ID } from '../../support/builders';
import { advanceTime } from '../../support/interactions';
import {
  buildPin,
  buildPinReply,
  pressChip,
  queryPins,
  renderMap,
} from '../../support/map';

const ONE_PIN = buildPinReply([buildPin()]);

beforeEach(() => jest.useFakeTimers());

async function restartApp(device, options = {}) {
  await advanceTime(2000);
  screen.unmount();
  return renderMap(NETWORK_FAILURE, { device, ...options });
}

test('the last pins survive a restart', async () => {
  const { device } = await renderMap(ONE_PIN);

  await restartApp(device);

  expect(queryPins()).toHaveLength(1);
});

test("the last pins are not shown to the phone's next user", async () => {
  const { device } = await renderMap(ONE_PIN);

  await restartApp(device, {
    session: { token: 'other-token', userId: OTHER_USER_ID },
  });

  expect(queryPins()).toHaveLength(0);
});

test('the end of the session erases the stored pins and camera', async () => {
  const { device, server } = await renderMap(ONE_PIN);
  await advanceTime(2000);
  const readStorage = () => [...device.storage.items.values()].join();
  expect(readStorage()).toMatch(/spot-0/);

  server.routes['GET /spots'] = buildErrorReply(401, 'unauthorized');
  pressChip('Week');
  await advanceTime(10);
  await advanceTime(2000);

  expect(readStorage()).not.toMatch(/spot-0|41\.92/);
});
