import { screen } from '@testing-library/react-native';
import { buildPageReply, NETWORK_FAILURE } from '../../fakes/server';
import { buildUser, OTHER_USER_ID } from '../../support/builders';
import {
  answerDialog,
  pressButton,
  selectMenuItem,
} from '../../support/interactions';
import { renderSettings } from '../../support/settings';

beforeEach(() => jest.useFakeTimers());

async function unblockListedUser(reply) {
  const { server } = await renderSettings({
    routes: {
      'GET /me/blocks': buildPageReply([buildUser()]),
      [`DELETE /users/${OTHER_USER_ID}/block`]: reply,
    },
  });
  await pressButton('Blocked people');
  // A failing reload shows that the row's removal does not depend on it.
  server.routes['GET /me/blocks'] = NETWORK_FAILURE;
  await pressButton('Unblock @birdlines');
  await answerDialog('Unblock');
}

test('Unblock removes the row', async () => {
  await unblockListedUser({ status: 204 });

  expect(screen.getByText("You haven't blocked anyone.")).toBeVisible();
});

test('a failed Unblock shows the error and keeps the row', async () => {
  await unblockListedUser(NETWORK_FAILURE);

  expect(screen.getByText(/Can't reach Hereabouts/)).toBeOnTheScreen();
  expect(screen.getByText('Theo Marsh')).toBeOnTheScreen();
});

test('a blocked account can still be reported, without a second offer to block', async () => {
  await renderSettings({
    routes: {
      'GET /me/blocks': buildPageReply([buildUser()]),
      'POST /reports': { status: 201 },
    },
  });
  await pressButton('Blocked people');

  await selectMenuItem(/Theo Marsh/, 'Report account');
  await pressButton('Bullying or harassment');
  await pressButton('Send report');

  expect(screen.getByText('Thanks for telling us')).toBeOnTheScreen();
  expect(screen.queryByText(/Also block/)).toBeNull();
});
