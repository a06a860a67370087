import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { createSocialSignIn } from '../../src/native/socialSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  isErrorWithCode: error => 'code' in error,
}));

const SETTINGS = {
  googleWebClientId: 'web',
  googleIosClientId: 'ios',
  googleIosUrlScheme: 'com.googleusercontent.apps.ios',
  isAppleSignInEnabled: true,
};
const { signIn } = createSocialSignIn(SETTINGS);

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', {}, []],
  ['ios', SETTINGS, ['apple', 'google']],
  ['ios', { ...SETTINGS, googleIosUrlScheme: undefined }, ['apple']],
  ['android', {}, []],
  ['android', SETTINGS, ['google']],
])('on %s, settings %j offer %j', (platform, settings, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(createSocialSignIn(settings).providers).toEqual(expected);
});

describe('a successful Google sign-in', () => {
  beforeEach(() => {
    GoogleSignin.signOut.mockClear();
    GoogleSignin.signIn.mockResolvedValue({
      type: 'success',
      data: { idToken: 'token' },
    });
  });

  test('returns the ID token', async () => {
    expect(await signIn('google')).toEqual({
      provider: 'google',
      idToken: 'token',
    });
  });

  test('keeps no Google session', async () => {
    await signIn('google');

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });
});

test('a cancelled Google sign-in resolves to null', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
  expect(await signIn('google')).toBeNull();
});

test('Apple returns its token, raw nonce and authorization code', async () => {
  jest.spyOn(appleAuth, 'performRequest').mockResolvedValue({
    identityToken: 'token',
    nonce: 'nonce',
    authorizationCode: 'code',
  });
  expect(await signIn('apple')).toEqual({
    provider: 'apple',
    idToken: 'token',
    nonce: 'nonce',
    authorizationCode: 'code',
  });
});

test('a cancelled Apple sign-in resolves to null', async () => {
  jest.spyOn(appleAuth, 'performRequest').mockRejectedValue({ code: '1001' });
  expect(await signIn('apple')).toBeNull();
});

test('a failed Apple sign-in is a device error', async () => {
  jest.spyOn(appleAuth, 'performRequest').mockRejectedValue({ code: '1004' });
  await expect(signIn('apple')).rejects.toMatchObject({ name: 'DeviceError' });
});
