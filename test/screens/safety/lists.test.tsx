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

async function renderReport(overrides) {
  const report = {
    id: 'report-1',
    subjectType: 'comment',
    subjectHandle: 'birdlines',
    subjectText: 'See you tonight.',
    reasonCode: 'harassment',
    note: '',
    outcome: 'pending',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
  await renderSettings({
    routes: { 'GET /me/reports': buildPageReply([report]) },
  });
  await pressButton('My reports');
}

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

test.each([
  ['pending', 'Waiting for review'],
  ['content_removed', 'We removed it'],
  ['user_suspended', 'We suspended the account'],
  ['no_violation', "We found that it doesn't break the rules"],
])('outcome %s reads "%s"', async (outcome, expectedText) => {
  await renderReport({ outcome });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a report whose subject is deleted still names its type', async () => {
  await renderReport({ subjectHandle: null, subjectText: null });

  expect(screen.getByText('Comment')).toBeVisible();
});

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
