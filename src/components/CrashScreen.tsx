import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollableState } from './ScrollableState';

export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <Screen>
      <ScrollableState>
        <EmptyState
          icon="map-marker-alert-outline"
          title="Something went wrong"
          description="Spots that are waiting to post are still on this phone."
          action={{ label: 'Restart', onPress: () => resetErrorBoundary() }}
        />
      </ScrollableState>
    </Screen>
  );
}
