import { QueryClient } from '@tanstack/react-query';
import { removeUserFromCache } from '../../src/api/blocks';
import { listItems } from '../../src/api/cacheUpdates';
import { removeReportedComment } from '../../src/api/reports';
import {
  buildComment,
  buildNotification,
  buildSpot,
  buildUser,
  OTHER_USER_ID,
  OWN_USER_ID,
  SPOT_ID,
} from '../support/builders';

let queryClient;

beforeEach(() => {
  queryClient = new QueryClient();
});

afterEach(() => queryClient.clear());

function cacheItems(queryKey, items) {
  queryClient.setQueryData(queryKey, {
    pages: [{ items }],
    pageParams: [null],
  });
}

test.each([
  [['feed'], buildSpot, 'authorId'],
  [['spots', SPOT_ID, 'comments'], buildComment, 'authorId'],
  [['search', 'bi'], buildUser, 'id'],
  [['users', OWN_USER_ID, 'followers'], buildUser, 'id'],
  [['users', OWN_USER_ID, 'following'], buildUser, 'id'],
  [['notifications'], buildNotification, 'actorId'],
])(
  "a block removes only the user's items from %j",
  (queryKey, buildItem, userField) => {
    const otherItem = buildItem({ [userField]: 'third-user' });
    cacheItems(queryKey, [buildItem(), otherItem]);

    removeUserFromCache(queryClient, OTHER_USER_ID);

    expect(listItems(queryClient.getQueryData(queryKey))).toEqual([otherItem]);
  },
);

test("a block hides the user's profile and spots, and no other spot", () => {
  const ownSpot = buildSpot({ id: 'own', authorId: OWN_USER_ID });
  queryClient.setQueryData(['users', OTHER_USER_ID], buildUser());
  queryClient.setQueryData(['spots', SPOT_ID], buildSpot());
  queryClient.setQueryData(['spots', 'own'], ownSpot);

  removeUserFromCache(queryClient, OTHER_USER_ID);

  expect(queryClient.getQueriesData({}).map(([, data]) => data)).toEqual([
    null,
    null,
    ownSpot,
  ]);
});

test('removing a reported comment removes its notification', () => {
  const comment = buildComment();
  const like = buildNotification({ id: 'like' });
  cacheItems(
    ['notifications'],
    [buildNotification({ type: 'comment', commentText: comment.text }), like],
  );

  removeReportedComment(queryClient, comment);

  expect(listItems(queryClient.getQueryData(['notifications']))).toEqual([
    like,
  ]);
});
