import { act, render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { saveSession } from '../../src/auth/session';
import { createFakeDevice } from '../fakes/device';
import { installFakeServer } from '../fakes/server';
import { API_BASE_URL, OWN_USER_ID } from './builders';

const MEMBER_SESSION = { token: 'member-token', userId: OWN_USER_ID };

/** Renders the whole app on fake device services and a fake server, as a member by default. */
export async function renderApp({
  device = createFakeDevice(),
  routes = {},
  session = MEMBER_SESSION,
} = {}) {
  const server = installFakeServer(routes);
  await saveSession(device.secureStorage, session);
  render(<App config={{ apiBaseUrl: API_BASE_URL }} device={device} />);
  // Lets the stored state load.
  await act(async () => {});
  return { device, server };
}
