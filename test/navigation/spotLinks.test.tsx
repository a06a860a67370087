import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../fakes/device';
import { buildPageReply } from '../fakes/server';
import { buildOwnUser, buildSpot, SPOT_ID } from '../support/builders';
import { renderApp } from '../support/renderApp';

const spot = buildSpot();
const routes = {
  [`GET /spots/${SPOT_ID}`]: { data: spot },
  [`GET /spots/${SPOT_ID}/comments`]: buildPageReply([]),
  'POST /auth/code': { status: 204 },
  'POST /auth/verify': { data: { token: 'new-token', user: buildOwnUser() } },
};

function createDeviceLaunchedBy(url) {
  const device = createFakeDevice();
  device.links.getInitialUrl.mockResolvedValue(url);
  return device;
}

beforeEach(() => jest.useFakeTimers());

test('an app link opens the spot in the running app', async () => {
  const { device } = await renderApp({ routes });

  act(() => device.links.emit(`hereabouts://s/${SPOT_ID}`));

  expect(await screen.findByText(spot.caption)).toBeVisible();
});

test('a share link opens the spot from a cold start', async () => {
  await renderApp({ routes, device: createDeviceLaunchedBy(spot.shareUrl) });

  expect(await screen.findByText(spot.caption)).toBeVisible();
});

test('a link opens the spot after sign-in', async () => {
  const device = createDeviceLaunchedBy(spot.shareUrl);
  await renderApp({ routes, device, session: null });

  fireEvent.changeText(
    screen.getByLabelText('E-mail address'),
    'a@example.com',
  );
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '123456');

  expect(await screen.findByText(spot.caption)).toBeVisible();
});
