import { fireEvent, screen } from '@testing-library/react-native';
import { buildPageReply } from '../../fakes/server';
import { buildUser } from '../../support/builders';
import { findButton, openTab, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const SEARCH_ROUTE = 'GET /users/search';

async function renderSearch(device = undefined) {
  const app = await renderApp({
    device,
    routes: { [SEARCH_ROUTE]: buildPageReply([buildUser()]) },
  });
  await openTab('Search');
  return app;
}

function typeSearchText(text) {
  fireEvent.changeText(screen.getByLabelText('Search people'), text);
}

beforeEach(() => jest.useFakeTimers());

test('fast typing sends one request, with trimmed text', async () => {
  const { server } = await renderSearch();

  ['bi', 'bir', 'bird '].forEach(typeSearchText);

  await findButton('Follow @birdlines');
  expect(
    server.getRequests(SEARCH_ROUTE).map(({ params }) => params.q),
  ).toEqual(['bird']);
});

test('a submitted search can be repeated after a restart', async () => {
  const { device } = await renderSearch();
  typeSearchText('bird');
  fireEvent(screen.getByLabelText('Search people'), 'submitEditing');
  await findButton('Follow @birdlines');
  screen.unmount();

  await renderSearch(device);
  await pressButton('bird');

  expect(await findButton('Follow @birdlines')).toBeVisible();
});
