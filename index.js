// Must be first: uuid reads crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { readBuildSettings } from './src/native/buildSettings';
import { createDeviceServices } from './src/native/createDeviceServices';

const settings = readBuildSettings();
const config = { apiBaseUrl: settings.apiBaseUrl };
const device = createDeviceServices(settings);

function PhoneApp() {
  return <App config={config} device={device} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
