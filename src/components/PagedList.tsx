import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { FlatList, RefreshControl, type FlatListProps } from 'react-native';
import type { PagedQuery } from '../api/pagination';
import type { Page } from '../api/types';
import { useBottomInset } from '../hooks/useBottomInset';
import { useNextPageLoader } from '../hooks/useNextPageLoader';
import { useTheme } from '../styles/useTheme';
import { ErrorState } from './ErrorState';
import { NextPageFooter } from './NextPageFooter';
import { StaleDataBanner } from './StaleDataBanner';

export interface PagedListProps<Item> extends Omit<
  FlatListProps<Item>,
  'data' | 'onRefresh'
> {
  ref?: Ref<FlatList<Item>>;
  query: PagedQuery<Page<Item>>;
  skeleton: ReactElement;
  empty: ReactElement;
  /** The query of the list's header. It shares the pull to refresh and the failure banner. */
  headerQuery?: UseQueryResult;
}

/** A virtualised list with every state of a paged query. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton,
  empty,
  headerQuery,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { tw, colors } = useTheme();
  const bottomInset = useBottomInset();
  const loadNextPage = useNextPageLoader(query);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items),
    [query.data],
  );

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([query.refetch(), headerQuery?.refetch()]);
    setIsRefreshing(false);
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
          hasRefreshFailed={
            query.isRefetchError || Boolean(headerQuery?.isRefetchError)
          }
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
        // In screens. By default the next page starts to load only at the last 2 pt.
        onEndReachedThreshold={1}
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
