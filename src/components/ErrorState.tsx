import type { ReactElement } from 'react';
import { describeError } from '../api/errorMessages';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsOnline } from '../hooks/useIsOnline';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

/** Shown in place of content that failed to load and is not cached. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const isOnline = useIsOnline();
  const description = describeError(error);
  useAnnouncement(description);
  return (
    <EmptyState
      icon={isOnline ? 'cloud-alert-outline' : 'wifi-off'}
      title={isOnline ? "Couldn't load this" : "You're offline"}
      description={description}
      action={{ label: 'Retry', onPress: () => onRetry() }}
    />
  );
}
