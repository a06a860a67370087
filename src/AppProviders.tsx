import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaInsetsContext,
  SafeAreaProvider,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import { StoredStateProvider } from './StoredStateProvider';
import { CrashScreen } from './components/CrashScreen';
import { ToastProvider } from './components/Toast';
import { ConfigContext } from './config/ConfigContext';
import type { AppConfig } from './config/appConfig';
import { DeviceContext } from './device/DeviceContext';
import type { DeviceServices } from './device/services';
import { SpotLinkProvider } from './navigation/SpotLinkProvider';
import { useTheme } from './styles/useTheme';

export interface AppProps {
  config: AppConfig;
  device: DeviceServices;
  /** Replaces the measured insets. */
  safeAreaInsets?: EdgeInsets;
}

export function AppProviders({
  config,
  device,
  safeAreaInsets,
  children,
}: AppProps & { children: ReactNode }): ReactElement {
  const { tw, colorScheme } = useTheme();

  const content = (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={error =>
        device.crashReporting.recordError(
          error instanceof Error ? error : new Error(String(error)),
        )
      }
    >
      <ToastProvider>
        <SpotLinkProvider>
          <StoredStateProvider>{children}</StoredStateProvider>
        </SpotLinkProvider>
      </ToastProvider>
    </ErrorBoundary>
  );

  return (
    <GestureHandlerRootView style={tw`flex-1 bg-surface`}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ConfigContext value={config}>
        <DeviceContext value={device}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            {safeAreaInsets ? (
              <SafeAreaInsetsContext value={safeAreaInsets}>
                {content}
              </SafeAreaInsetsContext>
            ) : (
              content
            )}
          </SafeAreaProvider>
        </DeviceContext>
      </ConfigContext>
    </GestureHandlerRootView>
  );
}
