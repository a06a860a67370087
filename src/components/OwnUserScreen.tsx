import type { ReactElement } from 'react';
import { useOwnUser, type OwnUser } from '../api/me';
import { useTheme } from '../styles/useTheme';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollableState } from './ScrollableState';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { StaleDataBanner } from './StaleDataBanner';

interface OwnUserScreenProps {
  title: string;
  skeleton?: ReactElement;
  renderContent(user: OwnUser): ReactElement;
}

function TextSkeleton(): ReactElement {
  const { tw } = useTheme();
  return (
    <Skeleton>
      <SkeletonBlock style={tw`h-16 mx-5 mt-2 rounded-control`} />
      <SkeletonBlock style={tw`h-48 mx-5 mt-4 rounded-media`} />
    </Skeleton>
  );
}

/** A screen whose content needs the viewer's account, with its loading and error states. */
export function OwnUserScreen({
  title,
  skeleton = <TextSkeleton />,
  renderContent,
}: OwnUserScreenProps): ReactElement {
  const {
    data: user,
    error,
    isFetching,
    isRefetchError,
    refetch,
  } = useOwnUser();
  return (
    <Screen>
      <ScreenHeader title={title} />
      {user ? (
        <>
          <StaleDataBanner
            hasRefreshFailed={isRefetchError}
            onRetry={refetch}
          />
          {renderContent(user)}
        </>
      ) : (
        <ScrollableState>
          {isFetching ? (
            skeleton
          ) : (
            <ErrorState error={error} onRetry={refetch} />
          )}
        </ScrollableState>
      )}
    </Screen>
  );
}
