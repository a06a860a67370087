import { screen } from '@testing-library/react-native';
import { buildPageReply } from '../../fakes/server';
import { pressButton } from '../../support/interactions';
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
