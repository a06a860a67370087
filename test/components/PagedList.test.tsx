import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, Platform, ScrollView } from 'react-native';
import {
  buildPageReply,
  createDeferredRoute,
  NETWORK_FAILURE,
} from '../fakes/server';
import { buildComment, SPOT_ID } from '../support/builders';
import { advanceTime, pressButton } from '../support/interactions';
import { renderSpotDetail } from '../support/social';

const HEADER_ROUTE = `GET /spots/${SPOT_ID}`;
const LIST_ROUTE = `GET /spots/${SPOT_ID}/comments`;
const FIRST_PAGE = buildPageReply([buildComment({ text: 'Newer' })], {
  nextCursor: 'page-2',
});
const SECOND_PAGE = buildPageReply([
  buildComment({ id: 'older', text: 'Older' }),
]);

/** A spot's comments stand for every paged list. */
async function renderList() {
  const app = await renderSpotDetail({ routes: { [LIST_ROUTE]: FIRST_PAGE } });
  await screen.findByText('Newer');
  return app;
}

async function pullToRefresh() {
  const { refreshControl } = screen.UNSAFE_getByType(FlatList).props;
  act(() => {
    refreshControl.props.onRefresh();
  });
  await advanceTime();
}

async function scrollToEnd() {
  fireEvent(screen.getByText('Newer'), 'endReached');
  await advanceTime();
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.restoreAllMocks());

describe('refresh', () => {
  test.each([HEADER_ROUTE, LIST_ROUTE])('a pull repeats %s', async route => {
    const { server } = await renderList();

    await pullToRefresh();

    expect(server.getRequests(route)).toHaveLength(2);
  });

  test.each([HEADER_ROUTE, LIST_ROUTE])(
    'a failure of %s keeps the rows under a banner',
    async route => {
      const { server } = await renderList();
      server.routes[route] = NETWORK_FAILURE;

      await pullToRefresh();

      expect(screen.getByText("Couldn't refresh")).toBeVisible();
      expect(screen.getByText('Newer')).toBeVisible();
    },
  );

  test('offline, the rows stay under a banner', async () => {
    const { device } = await renderList();

    act(() => device.network.setOnline(false));

    expect(screen.getByText("You're offline")).toBeVisible();
    expect(screen.getByText('Newer')).toBeVisible();
  });
});

describe('next page', () => {
  test('a failure is not repeated without the user', async () => {
    const { server } = await renderList();
    server.routes[LIST_ROUTE] = NETWORK_FAILURE;

    await scrollToEnd();
    await scrollToEnd();

    expect(screen.getByText("Couldn't load more.")).toBeVisible();
    expect(server.getRequests(LIST_ROUTE)).toHaveLength(2);
  });

  test('Retry loads it after a failure', async () => {
    const { server } = await renderList();
    server.routes[LIST_ROUTE] = NETWORK_FAILURE;
    await scrollToEnd();
    server.routes[LIST_ROUTE] = SECOND_PAGE;

    await pressButton('Retry');

    expect(await screen.findByText('Older')).toBeVisible();
  });

  test('reaching the end loads one page', async () => {
    const { server } = await renderList();
    server.routes[LIST_ROUTE] = {
      data: { ...SECOND_PAGE.data, nextCursor: 'page-3' },
    };

    await scrollToEnd();
    await advanceTime(1000);

    expect(server.getRequests(LIST_ROUTE)).toHaveLength(2);
  });

  test('it loads if the end is reached during a refresh', async () => {
    const { server } = await renderList();
    const refresh = createDeferredRoute();
    server.routes[LIST_ROUTE] = refresh.handler;
    await pullToRefresh();
    server.routes[LIST_ROUTE] = SECOND_PAGE;

    await scrollToEnd();
    await refresh.sendReply(FIRST_PAGE);

    expect(await screen.findByText('Older')).toBeVisible();
  });

  test('it loads if a refresh cancels its request', async () => {
    const { server } = await renderList();
    server.routes[LIST_ROUTE] = createDeferredRoute().handler;
    await scrollToEnd();
    server.routes[LIST_ROUTE] = ({ params }) =>
      params.cursor ? SECOND_PAGE : FIRST_PAGE;

    await pullToRefresh();

    expect(await screen.findByText('Older')).toBeVisible();
  });
});

test('on Android, rows stay attached outside the viewport, so their modals stay open', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderList();

  const scrollView = screen.UNSAFE_getByType(FlatList).findByType(ScrollView);

  expect(scrollView.props.removeClippedSubviews).toBe(false);
});
