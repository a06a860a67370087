import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { unblockUser, useBlockedUsers } from '../../api/blocks';
import type { User } from '../../api/users';
import { AppText } from '../../components/AppText';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { RowsSkeleton } from '../../components/RowsSkeleton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTheme } from '../../styles/useTheme';
import { BlockedUserRow } from './components/BlockedUserRow';

export function BlockListScreen(): ReactElement {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const query = useBlockedUsers();
  const [selectedUser, setSelectedUser] = useState<User | null>(null);

  return (
    <Screen>
      <ScreenHeader title="Blocked people" />
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <BlockedUserRow user={item} onUnblock={() => setSelectedUser(item)} />
        )}
        ListHeaderComponent={
          query.data?.pages.some(page => page.items.length > 0) ? (
            <AppText
              variant="caption"
              color="foreground-muted"
              style={tw`px-5 pt-1 pb-2`}
            >
              You and these people can't see each other. Tap a name to report
              the account.
            </AppText>
          ) : null
        }
        skeleton={<RowsSkeleton rowCount={3} />}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title="You haven't blocked anyone."
            description="To block someone, open the menu on their profile, spot or comment."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        }
      />
      {selectedUser && (
        <ConfirmDialog
          title={`Unblock @${selectedUser.handle}?`}
          description="They'll see your spots again, and can follow you and comment. We won't tell them."
          confirmLabel="Unblock"
          onConfirm={() => unblockUser(queryClient, selectedUser.id)}
          onClosed={() => setSelectedUser(null)}
        />
      )}
    </Screen>
  );
}
