import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AppConfig } from './config/appConfig';
import { DeviceContext } from './device/DeviceContext';
import type { DeviceServices } from './device/services';

export interface AppProps {
  config: AppConfig;
  device: DeviceServices;
}

export function App({ device }: AppProps): ReactElement {
  return (
    <DeviceContext value={device}>
      <View />
    </DeviceContext>
  );
}
