import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, type Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { createQueryClient } from './queryClient';

const CACHE_FORMAT_VERSION = 1;

interface QueryProviderProps {
  /** The stored cache is discarded unless this user wrote it. Remount when it changes. */
  userId: string | null;
  children: ReactNode;
}

/** Queries with `meta: { isPersistent: true }` survive a restart, also after a failed refresh. */
function shouldDehydrateQuery(query: Query): boolean {
  return query.meta?.isPersistent === true && query.state.data !== undefined;
}

export function QueryProvider({
  userId,
  children,
}: QueryProviderProps): ReactElement {
  const { network, storage } = useDevice();
  const [queryClient] = useState(createQueryClient);
  const [persister] = useState(() => createAsyncStoragePersister({ storage }));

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
