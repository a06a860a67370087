import Config from 'react-native-config';
import { readBuildSettings } from '../../src/native/buildSettings';

jest.mock('react-native-config', () => ({}));

afterEach(() => Object.keys(Config).forEach(name => delete Config[name]));

test('a build without .env uses the development server', () => {
  expect(readBuildSettings()).toEqual({
    apiBaseUrl: 'http://localhost:8000',
    isAppleSignInEnabled: false,
  });
});

test('an empty variable counts as absent', () => {
  Config.MAPBOX_ACCESS_TOKEN = '';
  expect(readBuildSettings().mapboxAccessToken).toBeUndefined();
});

test('the server address loses its trailing slash and whitespace', () => {
  Config.API_BASE_URL = 'https://hereabouts.example/ ';
  expect(readBuildSettings().apiBaseUrl).toBe('https://hereabouts.example');
});
