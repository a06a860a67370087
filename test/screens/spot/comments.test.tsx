import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList, KeyboardAvoidingView } from 'react-native';
import { buildSpotLink } from '../../../src/utils/links';
import {
  buildPageReply,
  createDeferredRoute,
  NETWORK_FAILURE,
} from '../../fakes/server';
import {
  buildComment,
  buildSpot,
  OWN_USER_ID,
  SPOT_ID,
} from '../../support/builders';
import {
  findButton,
  pressButton,
  selectMenuItem,
} from '../../support/interactions';
import { renderSpotDetail } from '../../support/social';

const LIST_ROUTE = `GET /spots/${SPOT_ID}/comments`;
const POST_ROUTE = `POST /spots/${SPOT_ID}/comments`;
const POSTED_REPLY = { status: 201, data: buildComment({ text: 'Lovely' }) };

function findCommentField() {
  return screen.findByLabelText('Add a comment');
}

async function sendComment(text) {
  fireEvent.changeText(await findCommentField(), text);
  await pressButton('Send');
}

async function reopenSpot(device) {
  await pressButton('Back');
  await act(async () => device.links.emit(buildSpotLink(SPOT_ID)));
}

beforeEach(() => jest.useFakeTimers());

test('a sent comment is listed and counted, and the field empties', async () => {
  await renderSpotDetail({ routes: { [POST_ROUTE]: POSTED_REPLY } });

  await sendComment(' Lovely ');

  expect(await screen.findByText('Lovely')).toBeVisible();
  expect(await findButton('Comment, 1 comment')).toBeVisible();
  expect(await findCommentField()).toHaveDisplayValue('');
});

test('a failed comment keeps its text and shows the error', async () => {
  await renderSpotDetail({ routes: { [POST_ROUTE]: NETWORK_FAILURE } });

  await sendComment('Lovely');

  expect(await screen.findByText(/Can't reach Hereabouts/)).toBeVisible();
  expect(await findCommentField()).toHaveDisplayValue('Lovely');
});

async function listKeysOfFailedAttempts(texts) {
  const { server } = await renderSpotDetail({
    routes: { [POST_ROUTE]: NETWORK_FAILURE },
  });
  for (const text of texts) {
    await sendComment(text);
    await screen.findByText(/Can't reach Hereabouts/);
  }
  return server.getRequests(POST_ROUTE).map(({ body }) => body.idempotencyKey);
}

test('a retry reuses the idempotency key', async () => {
  const keys = await listKeysOfFailedAttempts(['Lovely', 'Lovely ']);

  expect(keys).toEqual([keys[0], keys[0]]);
});

test('edited text gets a new idempotency key', async () => {
  const keys = await listKeysOfFailedAttempts(['Lovely', 'Lovely light']);

  expect(new Set(keys).size).toBe(2);
});

test('a retry reuses the idempotency key after the spot is reopened', async () => {
  const { device, server } = await renderSpotDetail({
    routes: { [POST_ROUTE]: NETWORK_FAILURE },
  });
  await sendComment('Lovely');
  await reopenSpot(device);

  await pressButton('Send');

  const [firstRequest, retryRequest] = server.getRequests(POST_ROUTE);
  expect(retryRequest.body).toEqual(firstRequest.body);
});

test('a retry of a comment that is already listed does not count it twice', async () => {
  await renderSpotDetail({
    spot: buildSpot({ commentCount: 1 }),
    comments: [POSTED_REPLY.data],
    routes: { [POST_ROUTE]: POSTED_REPLY },
  });
  await screen.findByText('Lovely');

  await sendComment('Lovely');

  await screen.findByRole('button', { name: 'Send', disabled: true });
  expect(await findButton('Comment, 1 comment')).toBeVisible();
});

test('a comment that fails after the spot has closed is reported', async () => {
  const route = createDeferredRoute();
  await renderSpotDetail({ routes: { [POST_ROUTE]: route.handler } });
  await sendComment('Lovely');
  await pressButton('Back');

  await route.sendReply(NETWORK_FAILURE);

  expect(await screen.findByText(/Your comment wasn't sent/)).toBeVisible();
});

test('text that is typed while a comment is being sent is kept', async () => {
  const route = createDeferredRoute();
  await renderSpotDetail({ routes: { [POST_ROUTE]: route.handler } });
  await sendComment('Lovely');

  fireEvent.changeText(await findCommentField(), 'And another thing');
  await route.sendReply(POSTED_REPLY);

  await screen.findByText('Lovely');
  expect(await findCommentField()).toHaveDisplayValue('And another thing');
});

test('an unsent comment is still there when the spot opens again', async () => {
  const { device } = await renderSpotDetail();
  fireEvent.changeText(await findCommentField(), 'Half a thought');

  await reopenSpot(device);

  expect(await findCommentField()).toHaveDisplayValue('Half a thought');
});

test.each([
  ['only spaces', '   ', false],
  ['500 emoji', '🦢'.repeat(500), true],
  ['501 emoji', '🦢'.repeat(501), false],
])('Send with %s', async (_name, text, isEnabled) => {
  await renderSpotDetail();

  fireEvent.changeText(await findCommentField(), text);

  expect(
    screen.getByRole('button', { name: 'Send', disabled: !isEnabled }),
  ).toBeVisible();
});

test('the comment field is inside a view that avoids the keyboard, and outside the list', async () => {
  await renderSpotDetail();
  const ancestorTypes = [];

  for (let node = await findCommentField(); node; node = node.parent) {
    ancestorTypes.push(node.type);
  }

  expect(ancestorTypes).toContain(KeyboardAvoidingView);
  expect(ancestorTypes).not.toContain(FlatList);
});

test('the end of the list loads the next page', async () => {
  await renderSpotDetail({
    routes: {
      [LIST_ROUTE]: ({ params }) =>
        params.cursor
          ? buildPageReply([buildComment({ id: 'older', text: 'Older' })])
          : buildPageReply([buildComment()], { nextCursor: 'page-2' }),
    },
  });

  fireEvent(await screen.findByText('That light!'), 'endReached');

  expect(await screen.findByText('Older')).toBeVisible();
});

test("a visitor cannot delete another user's comment", async () => {
  await renderSpotDetail({ comments: [buildComment()] });

  await pressButton('Options for the comment by @birdlines');

  await findButton('View profile');
  expect(screen.queryByText('Delete comment')).toBeNull();
});

test("the spot's owner deletes another user's comment", async () => {
  await renderSpotDetail({
    spot: buildSpot({ authorId: OWN_USER_ID, commentCount: 1 }),
    comments: [buildComment()],
    routes: { 'DELETE /comments/comment-1': { status: 204 } },
  });
  await selectMenuItem(
    'Options for the comment by @birdlines',
    'Delete comment',
  );

  await pressButton('Delete');

  await waitFor(() =>
    expect(screen.getByText(/No comments yet/)).toBeVisible(),
  );
  expect(await findButton('Comment, 0 comments')).toBeVisible();
});

test('a spot whose comments are all hidden does not claim to have none', async () => {
  await renderSpotDetail({ spot: buildSpot({ commentCount: 3 }) });

  expect(await screen.findByText('No comments to show.')).toBeVisible();
});
