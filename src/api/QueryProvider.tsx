import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, type Query } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { createQueryClient } from './queryClient';

const CACHE_FORMAT_VERSION = 1;

interface QueryProviderProps {
  /** The stored cache is discarded unless this user wrote it. A change remounts `children`. */
  userId: string | null;
  children: ReactNode;
}

/** Queries with `meta: { isPersistent: true }` survive a restart, also after a failed refresh. */
function shouldDehydrateQuery(query: Query): boolean {
  return query.meta?.isPersistent === true && query.state.data !== undefined;
}

function UserCacheProvider({
  userId,
  persister,
  children,
}: QueryProviderProps & { persister: Persister }): ReactElement {
  const { network } = useDevice();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  useEffect(
    () => network.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        buster: `${CACHE_FORMAT_VERSION}:${userId}`,
        maxAge: Infinity,
        dehydrateOptions: {
          shouldDehydrateQuery,
          shouldDehydrateMutation: () => false,
        },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

export function QueryProvider(props: QueryProviderProps): ReactElement {
  const { storage } = useDevice();
  // Shared by all users: discarding the stored cache then also cancels the previous user's throttled write.
  const [persister] = useState(() => createAsyncStoragePersister({ storage }));
  return (
    <UserCacheProvider key={props.userId} persister={persister} {...props} />
  );
}
