import type { ReactElement } from 'react';
import { useOwnUser, type OwnUser } from '../../../api/me';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useTheme } from '../../../styles/useTheme';

interface OwnUserScreenProps {
  title: string;
  renderContent(user: OwnUser): ReactElement;
}

/** A screen whose content needs the viewer's account, with its loading and error states. */
export function OwnUserScreen({
  title,
  renderContent,
}: OwnUserScreenProps): ReactElement {
  const { tw } = useTheme();
  const { data: user, error, isFetching, refetch } = useOwnUser();
  return (
    <Screen>
      <ScreenHeader title={title} />
      {user ? (
        renderContent(user)
      ) : isFetching ? (
        <Skeleton>
          <SkeletonBlock style={tw`h-16 mx-5 mt-2 rounded-control`} />
          <SkeletonBlock style={tw`h-48 mx-5 mt-4 rounded-media`} />
        </Skeleton>
      ) : (
        <ErrorState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
