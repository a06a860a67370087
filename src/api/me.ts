import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { apiClient } from './client';
import { getApiErrorCode } from './errors';
import type { Schemas } from './types';

export type OwnUser = Schemas['OwnUser'];

export const OWN_USER_KEY = ['me'];

async function fetchOwnUser(): Promise<OwnUser> {
  const response = await apiClient.get('/me');
  return response.data;
}

export function useOwnUser(): UseQueryResult<OwnUser> {
  return useQuery({
    queryKey: OWN_USER_KEY,
    queryFn: fetchOwnUser,
    meta: { isPersistent: true },
    // No event reports a new follower, so each visit to the profile reloads the counts.
    staleTime: 0,
  });
}

export async function createProfile(
  request: Schemas['ProfileSetupRequest'],
): Promise<OwnUser> {
  try {
    const response = await apiClient.post('/me', request);
    return response.data;
  } catch (error) {
    // An earlier attempt succeeded, but its response was lost.
    if (getApiErrorCode(error) === 'profile_exists') {
      return fetchOwnUser();
    }
    throw error;
  }
}

export function useUpdateProfile(): UseMutationResult<
  OwnUser,
  Error,
  Schemas['ProfileUpdateRequest']
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async request => {
      const response = await apiClient.patch<OwnUser>('/me', request);
      return response.data;
    },
    onSuccess: user => {
      queryClient.setQueryData(OWN_USER_KEY, user);
      // The handle and the photo also appear in spots, comments and lists.
      queryClient.invalidateQueries();
    },
  });
}

/** Pass null to skip the check. */
export function useHandleAvailability(
  handle: string | null,
): UseQueryResult<Schemas['HandleAvailability']> {
  return useQuery({
    queryKey: ['handles', handle],
    queryFn: async ({ signal }) => {
      const response = await apiClient.get(`/handles/${handle}`, { signal });
      return response.data;
    },
    enabled: handle !== null,
    staleTime: 0,
  });
}
