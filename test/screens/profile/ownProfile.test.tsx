import { screen } from '@testing-library/react-native';
import { NETWORK_FAILURE } from '../../fakes/server';
import { buildOwnUser } from '../../support/builders';
import { advanceTime, findButton, openTab } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

beforeEach(() => jest.useFakeTimers());

test('the profile opens offline on its first visit', async () => {
  const { server } = await renderApp();
  await advanceTime();
  server.routes['GET /me'] = NETWORK_FAILURE;

  await openTab('Profile');

  expect(screen.getByText('@trail_ana')).toBeVisible();
});

test('a visit shows a follower who arrived just after launch', async () => {
  const { server } = await renderApp();
  await advanceTime();
  server.routes['GET /me'] = { data: buildOwnUser({ followerCount: 1 }) };

  await openTab('Profile');

  expect(await findButton('1 follower')).toBeVisible();
});
