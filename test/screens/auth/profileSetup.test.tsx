import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorReply, NETWORK_FAILURE } from '../../fakes/server';
import { buildOwnUser } from '../../support/builders';
import { renderApp } from '../../support/renderApp';

const EMOJI = '\u{1F3D4}';

function renderSetup(routes = {}) {
  return renderApp({
    session: { token: 'new-token', userId: null },
    routes: {
      'GET /handles/trail_ana': { data: { isAvailable: true } },
      'POST /me': { status: 201, data: buildOwnUser() },
      ...routes,
    },
  });
}

function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function submitProfile({ bio = '', acceptsTerms = true } = {}) {
  typeInto('Handle', '@Trail_Ana ');
  typeInto('Display name', 'Ana');
  typeInto('Bio', bio);
  if (acceptsTerms) {
    fireEvent.press(
      screen.getByRole('checkbox', {
        name: 'I am 13 or older and accept the Terms.',
      }),
    );
  }
  fireEvent.press(screen.getByRole('button', { name: 'Open the map' }));
}

beforeEach(() => jest.useFakeTimers());

test('the handle is checked while it is typed', async () => {
  await renderSetup();

  typeInto('Handle', 'Trail_Ana');

  expect(await screen.findByText('@trail_ana is available')).toBeVisible();
});

test('a forbidden character in the handle is explained', async () => {
  await renderSetup();

  typeInto('Handle', 'trail ana');

  expect(await screen.findByText(/Use only letters/)).toBeVisible();
});

test('saving sends the normalised profile', async () => {
  const { server } = await renderSetup();

  submitProfile();

  await screen.findByRole('tab', { name: 'Map' });
  expect(server.getRequests('POST /me')[0].body).toEqual({
    handle: 'trail_ana',
    displayName: 'Ana',
    bio: '',
    acceptedTerms: true,
  });
});

test('nothing is sent until the terms are accepted', async () => {
  const { server } = await renderSetup();

  submitProfile({ acceptsTerms: false });

  await screen.findByText('Confirm this to join Hereabouts.');
  expect(server.getRequests('POST /me')).toEqual([]);
});

test('a bio of 160 emoji is accepted', async () => {
  await renderSetup();

  submitProfile({ bio: EMOJI.repeat(160) });

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});

test('a bio of 161 emoji is refused', async () => {
  await renderSetup();

  submitProfile({ bio: EMOJI.repeat(161) });

  expect(await screen.findByText("That's 1 character too long.")).toBeVisible();
});

test('a handle taken after the live check is reported beside the field', async () => {
  await renderSetup({
    'POST /me': buildErrorReply(409, 'handle_taken', {
      handle: 'handle_taken',
    }),
  });

  submitProfile();

  expect(await screen.findByText('That handle is taken.')).toBeVisible();
});

test('a retry after a lost response opens the map', async () => {
  const { server } = await renderSetup({ 'POST /me': NETWORK_FAILURE });
  submitProfile();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.routes['POST /me'] = buildErrorReply(409, 'profile_exists');

  fireEvent.press(retryButton);

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});
