import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';
import { useUserSearch, type User } from '../../../api/users';
import { EmptyState } from '../../../components/EmptyState';
import { FollowableUserRow } from '../../../components/FollowableUserRow';
import { PagedList } from '../../../components/PagedList';
import { RowsSkeleton } from '../../../components/RowsSkeleton';
import { isolateDirection } from '../../../utils/text';

interface SearchResultsProps {
  searchText: string;
  onOpenResult(): void;
}

export function SearchResults({
  searchText,
  onOpenResult,
}: SearchResultsProps): ReactElement {
  const query = useUserSearch(searchText);
  const listRef = useRef<FlatList<User>>(null);
  useScrollToTop(listRef);
  return (
    <PagedList
      ref={listRef}
      query={query}
      renderItem={({ item }) => (
        <FollowableUserRow user={item} onOpen={onOpenResult} />
      )}
      skeleton={<RowsSkeleton />}
      empty={
        query.isPlaceholderData ? (
          <RowsSkeleton />
        ) : (
          <EmptyState
            icon="account-question-outline"
            title={`No one found for “${isolateDirection(searchText)}”.`}
            description="Try the start of a name or a handle."
          />
        )
      }
    />
  );
}
