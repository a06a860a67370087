import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildPageReply,
  createDeferredRoute,
  NETWORK_FAILURE,
} from '../../fakes/server';
import {
  buildComment,
  buildSpot,
  buildUser,
  OTHER_USER_ID,
  OWN_USER_ID,
  SPOT_ID,
} from '../../support/builders';
import {
  advanceTime,
  answerDialog,
  finishDismissal,
  listPresentedModals,
  pressButton,
  selectMenuItem,
} from '../../support/interactions';
import {
  buildPin,
  buildPinReply,
  queryPins,
  renderMap,
} from '../../support/map';

const BLOCK_ROUTE = `POST /users/${OTHER_USER_ID}/block`;
const COMMENT_MENU = 'Options for the comment by @birdlines';
const OWN_SPOT = buildSpot({ authorId: OWN_USER_ID });

beforeEach(() => jest.useFakeTimers());

/** Opens a spot's sheet from its pin. Later reads fail, so only the cache can hide anything. */
async function renderSpotSheet({ spot = buildSpot(), routes = {} } = {}) {
  const { server } = await renderMap(
    buildPinReply([buildPin(0, { id: SPOT_ID })]),
    {
      routes: {
        [`GET /spots/${SPOT_ID}`]: { data: spot },
        [`GET /spots/${SPOT_ID}/comments`]: buildPageReply([buildComment()]),
        [`GET /users/${OTHER_USER_ID}`]: { data: buildUser() },
        [`GET /users/${OTHER_USER_ID}/spots`]: buildPageReply([]),
        'POST /reports': { status: 201 },
        [BLOCK_ROUTE]: { status: 204 },
        ...routes,
      },
    },
  );
  fireEvent.press(queryPins()[0].parent);
  await advanceTime();
  await advanceTime();
  for (const path of ['', `/${SPOT_ID}`, `/${SPOT_ID}/comments`]) {
    server.routes[`GET /spots${path}`] = NETWORK_FAILURE;
  }
  return server;
}

async function fillSpotReport(note = '') {
  await selectMenuItem('Spot options', 'Report spot');
  await pressButton('Shows where someone lives');
  fireEvent.changeText(screen.getByLabelText('Note'), note);
}

async function closeReportSheet() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
  await finishDismissal();
}

test("the viewer's own spot offers neither Report nor Block", async () => {
  await renderSpotSheet({ spot: OWN_SPOT });

  await pressButton('Spot options');

  expect(screen.getByText('Delete spot')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Report|Block)/)).toBeNull();
});

test('a report carries its subject, reason and trimmed note', async () => {
  const server = await renderSpotSheet();
  await fillSpotReport(' My front door. ');

  await pressButton('Send report');

  expect(server.getRequests('POST /reports')[0].body).toEqual({
    subjectType: 'spot',
    subjectId: SPOT_ID,
    reasonCode: 'home_location',
    note: 'My front door.',
  });
});

test('a note over the limit is explained and not sent', async () => {
  const server = await renderSpotSheet();
  await fillSpotReport('🏠'.repeat(501));

  await pressButton('Send report');

  expect(screen.getByText("That's 1 character too long.")).toBeOnTheScreen();
  expect(server.getRequests('POST /reports')).toEqual([]);
});

test('a failed report offers Retry and keeps the note', async () => {
  await renderSpotSheet({ routes: { 'POST /reports': NETWORK_FAILURE } });
  await fillSpotReport('My front door.');

  await pressButton('Send report');

  expect(screen.getByText(/Can't reach Hereabouts/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('My front door.')).toBeOnTheScreen();
});

test('a note survives closing the sheet', async () => {
  await renderSpotSheet();
  await fillSpotReport('My front door.');

  await closeReportSheet();
  await selectMenuItem('Spot options', 'Report spot');

  expect(screen.getByDisplayValue('My front door.')).toBeOnTheScreen();
});

test('a report that fails after its sheet has closed says so', async () => {
  const route = createDeferredRoute();
  await renderSpotSheet({ routes: { 'POST /reports': route.handler } });
  await fillSpotReport();
  await pressButton('Send report');
  await closeReportSheet();

  await route.sendReply(NETWORK_FAILURE);
  await advanceTime();

  expect(screen.getByText(/Your report wasn't sent/)).toBeOnTheScreen();
});

test('a reported spot leaves the map', async () => {
  await renderSpotSheet();
  await fillSpotReport();
  await pressButton('Send report');

  await pressButton('Done');
  await finishDismissal();
  await finishDismissal();

  expect(queryPins()).toEqual([]);
});

test('the block dialog, the report sheet and the spot sheet close one after another', async () => {
  await renderSpotSheet();
  await fillSpotReport();
  await pressButton('Send report');
  await pressButton('Also block @birdlines');
  const modalCounts = [listPresentedModals().length];

  await answerDialog('Block');
  await advanceTime(1000);
  modalCounts.push(listPresentedModals().length);
  await finishDismissal();
  await advanceTime(1000);
  modalCounts.push(listPresentedModals().length);

  // The spot sheet stays presented until iOS reports that the report sheet is gone.
  expect(modalCounts).toEqual([3, 1, 0]);
});

test('a reported comment disappears, and its spot stays open', async () => {
  await renderSpotSheet({ spot: OWN_SPOT });
  await selectMenuItem(COMMENT_MENU, 'Report comment');
  await pressButton('Bullying or harassment');
  await pressButton('Send report');

  await pressButton('Done');
  await finishDismissal();

  expect(screen.queryByText('That light!')).toBeNull();
  expect(screen.getByText(OWN_SPOT.caption)).toBeOnTheScreen();
});

test('the block dialog says that shared links stay public', async () => {
  await renderSpotSheet();

  await selectMenuItem('Spot options', 'Block @birdlines');

  expect(screen.getByText(/Shared links stay public/)).toBeOnTheScreen();
});

test('a failed block shows the error and hides nothing', async () => {
  await renderSpotSheet({
    spot: OWN_SPOT,
    routes: { [BLOCK_ROUTE]: NETWORK_FAILURE },
  });
  await selectMenuItem(COMMENT_MENU, 'Block @birdlines');

  await answerDialog('Block');
  expect(screen.getByText(/Can't reach Hereabouts/)).toBeOnTheScreen();
  await answerDialog('Cancel');

  expect(screen.getByText('That light!')).toBeOnTheScreen();
});

test('a block from a profile returns to a map without their pins', async () => {
  await renderSpotSheet();
  await selectMenuItem('Spot options', 'View profile');
  await finishDismissal();
  await selectMenuItem('Profile options', 'Block @birdlines');

  await answerDialog('Block');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  expect(queryPins()).toEqual([]);
});
