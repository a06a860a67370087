import { useMemo, useState, type ReactElement, type Ref } from 'react';
import {
  FlatList,
  RefreshControl,
  View,
  type FlatListProps,
} from 'react-native';
import type { PagedQuery } from '../api/pagination';
import type { Page } from '../api/types';
import { useBottomInset } from '../hooks/useBottomInset';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { Spinner } from './Spinner';
import { StaleDataBanner } from './StaleDataBanner';

export interface PagedListProps<Item> extends Omit<
  FlatListProps<Item>,
  'data' | 'onRefresh'
> {
  ref?: Ref<FlatList<Item>>;
  query: PagedQuery<Page<Item>>;
  skeleton: ReactElement;
  empty: ReactElement;
  /** Refreshes whatever the header shows, when the user pulls down. */
  onRefresh?(): Promise<unknown>;
}

function NextPageFooter({
  query,
}: {
  query: PagedQuery<unknown>;
}): ReactElement | null {
  const { tw } = useTheme();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <View
      style={tw`flex-row flex-wrap items-center justify-center gap-3 min-h-17 py-3`}
    >
      {query.isFetchNextPageError && !query.isFetching ? (
        <>
          <AppText color="foreground-muted">Couldn't load more.</AppText>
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

/** A virtualised list with every state of a paged query. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton,
  empty,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { tw, colors } = useTheme();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items),
    [query.data],
  );

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([query.refetch(), onRefresh?.()]);
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  }

  function renderPlaceholder(): ReactElement {
    if (items) {
      return empty;
    }
    return query.isError && !query.isFetching ? (
      <ErrorState error={query.error} onRetry={refreshList} />
    ) : (
      skeleton
    );
  }

  return (
    <>
      {items && (
        <StaleDataBanner
          hasRefreshFailed={query.isRefetchError}
          onRetry={refreshList}
        />
      )}
      <FlatList
        data={items}
        keyExtractor={item => item.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Android dismisses a row's modal when it detaches the row, such as under the keyboard.
        removeClippedSubviews={false}
        onEndReached={loadNextPage}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={<NextPageFooter query={query} />}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshList}
            tintColor={colors['foreground-muted']}
          />
        }
        contentContainerStyle={[
          tw`grow`,
          { paddingBottom: bottomInset + 12 },
          contentContainerStyle,
        ]}
        {...listProps}
      />
    </>
  );
}
