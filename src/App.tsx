import type { ReactElement } from 'react';
import { AppProviders, type AppProps } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

export type { AppProps };

export function App(props: AppProps): ReactElement {
  return (
    <AppProviders {...props}>
      <RootNavigator />
    </AppProviders>
  );
}
