import {
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';

interface SerialMutationOptions<Value> {
  /** Identifies the state that is written, such as one spot's reaction. */
  mutationKey: string[];
  /** Sets the state on the server, then in the cache. */
  saveValue(value: Value): Promise<void>;
  onError(error: Error): void;
}

interface SerialMutation<Value> {
  /** The newest value that is not saved yet. Displaying it over cached data makes rollback implicit. */
  pendingValue: Value | undefined;
  setValue(value: Value): void;
}

/** Writes a toggled state one request at a time, and skips values that a later one replaces. */
export function useSerialMutation<Value>({
  mutationKey,
  saveValue,
  onError,
}: SerialMutationOptions<Value>): SerialMutation<Value> {
  const queryClient = useQueryClient();
  const isNewest = (): boolean => queryClient.isMutating({ mutationKey }) === 1;

  const { mutate } = useMutation({
    mutationKey,
    scope: { id: mutationKey.join() },
    mutationFn: async (value: Value) => {
      if (isNewest()) {
        await saveValue(value);
      }
    },
    onError: error => {
      if (isNewest()) {
        onError(error);
      }
    },
  });
  const pendingValues = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: mutation => mutation.state.variables as Value,
  });

  return { pendingValue: pendingValues.at(-1), setValue: mutate };
}
