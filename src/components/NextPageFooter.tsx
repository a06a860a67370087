import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PagedQuery } from '../api/pagination';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Spinner } from './Spinner';

const FAILURE_MESSAGE = "Couldn't load more.";

export function NextPageFooter({
  query,
}: {
  query: PagedQuery<unknown>;
}): ReactElement | null {
  const { tw } = useTheme();
  const hasFailed = query.isFetchNextPageError && !query.isFetching;
  useAnnouncement(hasFailed ? FAILURE_MESSAGE : null);

  if (!query.hasNextPage) {
    return null;
  }
  return (
    <View
      style={tw`flex-row flex-wrap items-center justify-center gap-3 min-h-17 py-3`}
    >
      {hasFailed ? (
        <>
          <AppText color="foreground-muted">{FAILURE_MESSAGE}</AppText>
          <Button
            label="Retry"
            variant="secondary"
            size="pill"
            onPress={() => query.fetchNextPage()}
          />
        </>
      ) : (
        <Spinner />
      )}
    </View>
  );
}
