import { fireEvent, screen } from '@testing-library/react-native';
import { loadSession } from '../../../src/auth/session';
import { buildErrorReply, TIMEOUT } from '../../fakes/server';
import { buildOwnUser, OWN_USER_ID } from '../../support/builders';
import { advanceTime } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

function renderSignedOut(routes = {}) {
  return renderApp({
    session: null,
    routes: {
      'POST /auth/code': { status: 204 },
      'POST /auth/verify': { data: { token: 'new-token', user: null } },
      ...routes,
    },
  });
}

async function submitEmail(email = 'ana@example.com') {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

async function enterCode(text) {
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), text);
}

beforeEach(() => jest.useFakeTimers());

test('a malformed address is explained beside the field and not sent', async () => {
  const { server } = await renderSignedOut();

  await submitEmail('ana@example');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeVisible();
  expect(server.getRequests('POST /auth/code')).toEqual([]);
});

test('the address is trimmed and lowercased', async () => {
  await renderSignedOut();

  await submitEmail(' Ana@Example.com ');

  expect(await screen.findByText('ana@example.com')).toBeVisible();
});

test('a timeout offers Retry and keeps the address', async () => {
  await renderSignedOut({ 'POST /auth/code': TIMEOUT });

  await submitEmail();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.getByDisplayValue('ana@example.com')).toBeVisible();
});

test('a rate limit names its cause and the delay', async () => {
  await renderSignedOut({
    'POST /auth/code': {
      ...buildErrorReply(429, 'rate_limited', { limit: 'codes_per_address' }),
      headers: { 'retry-after': '1500' },
    },
  });

  await submitEmail();

  expect(
    await screen.findByText(
      'Too many codes were sent to this address. Try again in 25 minutes.',
    ),
  ).toBeVisible();
});

test('a new code can be requested after the 30-second countdown', async () => {
  const { server } = await renderSignedOut();
  await submitEmail();
  await screen.findByText('Resend code in 0:30');

  await advanceTime(30_000);
  fireEvent.press(screen.getByRole('button', { name: 'Resend code' }));

  await screen.findByText('We sent you a new code.');
  expect(server.getRequests('POST /auth/code')).toHaveLength(2);
});

test.each(['123456', '123 456', '123456 is your Hereabouts code', '99123456'])(
  'pasting "%s" submits the code',
  async text => {
    const { server } = await renderSignedOut();
    await submitEmail();

    await enterCode(text);

    await screen.findByText('Set up your profile');
    expect(server.getRequests('POST /auth/verify')[0].body.code).toBe('123456');
  },
);

test('a returning user goes to the map, with the token in secure storage', async () => {
  const { device } = await renderSignedOut({
    'POST /auth/verify': { data: { token: 'new-token', user: buildOwnUser() } },
  });
  await submitEmail();

  await enterCode('123456');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  expect(await loadSession(device.secureStorage)).toEqual({
    token: 'new-token',
    userId: OWN_USER_ID,
  });
});

test('a wrong code is explained and cleared', async () => {
  await renderSignedOut({
    'POST /auth/verify': buildErrorReply(422, 'code_incorrect'),
  });
  await submitEmail();

  await enterCode('000000');

  expect(await screen.findByText(/That code isn't right/)).toBeVisible();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('a suspended account is told so, with a way to the contact page', async () => {
  await renderSignedOut({
    'POST /auth/verify': buildErrorReply(403, 'account_suspended'),
  });
  await submitEmail();

  await enterCode('123456');

  expect(await screen.findByText(/This account is suspended/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Contact us' })).toBeVisible();
});
