import { appleAuth } from '@invertase/react-native-apple-authentication';
import {
  GoogleSignin,
  isErrorWithCode,
} from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { DeviceError } from '../device/errors';
import type {
  SocialCredential,
  SocialProvider,
  SocialSignInService,
} from '../device/system';
import type { BuildSettings } from './buildSettings';
import { throwUnknownError } from './deviceErrors';

function requireIdToken(
  provider: SocialProvider,
  idToken: string | null,
): string {
  if (!idToken) {
    throw new DeviceError('unknown', `provider=${provider} sent no ID token`);
  }
  return idToken;
}

async function signInWithApple(): Promise<SocialCredential | null> {
  try {
    // The library generates the nonce, sends its SHA-256 digest to Apple and returns the raw value.
    const response = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    return {
      provider: 'apple',
      idToken: requireIdToken('apple', response.identityToken),
      nonce: response.nonce,
      authorizationCode: response.authorizationCode ?? undefined,
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function signInWithGoogle(): Promise<SocialCredential | null> {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // The app keeps its own session. A Google session would skip the account chooser next time.
  await GoogleSignin.signOut();
  return {
    provider: 'google',
    idToken: requireIdToken('google', response.data.idToken),
  };
}

function isGoogleConfigured(settings: BuildSettings): boolean {
  // Google's iOS SDK raises an exception when its URL scheme is not registered.
  const hasIosClient = Boolean(
    settings.googleIosClientId && settings.googleIosUrlScheme,
  );
  return (
    Boolean(settings.googleWebClientId) &&
    (Platform.OS === 'android' || hasIosClient)
  );
}

export function createSocialSignIn(
  settings: BuildSettings,
): SocialSignInService {
  const providers: SocialProvider[] = [];
  if (settings.isAppleSignInEnabled && Platform.OS === 'ios') {
    providers.push('apple');
  }
  if (isGoogleConfigured(settings)) {
    providers.push('google');
    GoogleSignin.configure({
      webClientId: settings.googleWebClientId,
      iosClientId: settings.googleIosClientId,
    });
  }
  return {
    providers,
    signIn: provider =>
      (provider === 'apple' ? signInWithApple() : signInWithGoogle()).catch(
        throwUnknownError,
      ),
  };
}
