import Config from 'react-native-config';

const DEVELOPMENT_API_BASE_URL = 'http://localhost:8000';

/** The values of `.env` at build time. `.env.example` documents each one. */
export interface BuildSettings {
  apiBaseUrl: string;
  mapboxAccessToken?: string;
  googleWebClientId?: string;
  googleIosClientId?: string;
  googleIosUrlScheme?: string;
  isAppleSignInEnabled: boolean;
}

function readVariable(name: string): string | undefined {
  return Config[name]?.trim() || undefined;
}

export function readBuildSettings(): BuildSettings {
  const apiBaseUrl = readVariable('API_BASE_URL') ?? DEVELOPMENT_API_BASE_URL;
  return {
    apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''),
    mapboxAccessToken: readVariable('MAPBOX_ACCESS_TOKEN'),
    googleWebClientId: readVariable('GOOGLE_WEB_CLIENT_ID'),
    googleIosClientId: readVariable('GOOGLE_IOS_CLIENT_ID'),
    googleIosUrlScheme: readVariable('GOOGLE_IOS_URL_SCHEME'),
    isAppleSignInEnabled: readVariable('APPLE_SIGN_IN_ENABLED') === 'true',
  };
}
