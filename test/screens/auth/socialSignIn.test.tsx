import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { DeviceError } from '../../../src/device/errors';
import { createFakeDevice } from '../../fakes/device';
import { buildErrorReply } from '../../fakes/server';
import { API_BASE_URL } from '../../support/builders';
import { findButton, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const CREDENTIAL = {
  provider: 'apple',
  idToken: 'id-token',
  nonce: 'nonce',
  authorizationCode: 'authorization-code',
};

function renderSignIn({
  providers = ['apple', 'google'],
  signIn = async () => CREDENTIAL,
  reply = { data: { token: 'new-token', user: null } },
} = {}) {
  return renderApp({
    device: createFakeDevice({ socialSignIn: { providers, signIn } }),
    session: null,
    routes: { 'POST /auth/social': reply },
  });
}

beforeEach(() => jest.useFakeTimers());

test('without a configured provider there is no button and no divider', async () => {
  await renderSignIn({ providers: [] });

  await findButton('Send me a code');
  expect(screen.queryByText('or')).toBeNull();
  expect(screen.queryByRole('button', { name: /Continue with/ })).toBeNull();
});

test('only a configured provider gets a button', async () => {
  await renderSignIn({ providers: ['google'] });

  await findButton('Continue with Google');
  expect(screen.queryByRole('button', { name: /Apple/ })).toBeNull();
});

test('the whole credential goes to the server', async () => {
  const { server } = await renderSignIn();

  await pressButton('Continue with Apple');

  expect(server.getRequests('POST /auth/social')[0].body).toEqual(CREDENTIAL);
});

test('a new user goes to setup', async () => {
  await renderSignIn();

  await pressButton('Continue with Apple');

  expect(await screen.findByText('Set up your profile')).toBeVisible();
});

test('cancelling sends nothing and shows no error', async () => {
  const { server } = await renderSignIn({ signIn: async () => null });

  await pressButton('Continue with Apple');

  await screen.findByRole('button', { name: /Apple/, disabled: false });
  expect(server.getRequests('POST /auth/social')).toEqual([]);
  expect(screen.queryByText(/try again/i)).toBeNull();
});

test("a failure of the provider's SDK is shown", async () => {
  await renderSignIn({
    signIn: () =>
      Promise.reject(new DeviceError('unknown', 'no Play services')),
  });

  await pressButton('Continue with Google');

  expect(await screen.findByText(/Something went wrong/)).toBeVisible();
});

test('a suspended account is told so, and can open the contact page', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderSignIn({ reply: buildErrorReply(403, 'account_suspended') });

  await pressButton('Continue with Apple');
  await pressButton('Contact us');

  expect(screen.getByText(/This account is suspended/)).toBeVisible();
  expect(openUrl).toHaveBeenCalledWith(`${API_BASE_URL}/contact`);
});
