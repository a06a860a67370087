import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import { apiClient } from './api/client';
import { AuthProvider } from './auth/AuthProvider';
import { loadSession, type Session } from './auth/session';
import { useConfig } from './config/ConfigContext';
import { useDevice } from './device/DeviceContext';
import { loadStore, type AppStore } from './store/store';

/** Renders its children once the store and the session are read. This needs no network. */
export function StoredStateProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const { apiBaseUrl } = useConfig();
  const { crashReporting, secureStorage, storage } = useDevice();
  const { showBoundary } = useErrorBoundary();
  const [storedState, setStoredState] = useState<[AppStore, Session | null]>();

  useEffect(() => {
    apiClient.defaults.baseURL = apiBaseUrl;
    Promise.all([
      loadStore(storage, crashReporting.recordError),
      loadSession(secureStorage),
    ]).then(setStoredState, showBoundary);
  }, [apiBaseUrl, crashReporting, secureStorage, showBoundary, storage]);

  if (!storedState) {
    return null;
  }
  const [store, session] = storedState;
  return (
    <Provider store={store}>
      <AuthProvider initialSession={session}>{children}</AuthProvider>
    </Provider>
  );
}
