import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { readData, readOptionalData } from '../api/client';
import type { SeekerProfile } from '../api/schema';
import { useApiClient, useUserServices } from '../context/SessionContext';
import { restartQueries } from './queryClient';
import { JOB_KEYS, queryKeys } from './queryKeys';

/** The user's CV, or null before its first save. A saved CV is complete enough to apply with. */
export function useProfile(): UseQueryResult<SeekerProfile | null> {
  const api = useApiClient();
  return useQuery({
    queryKey: queryKeys.profile,
    queryFn: () => readOptionalData(api.GET('/me/profile')),
  });
}

/**
 * The CV as it was when the screen opened, for an editor that only a saved CV leads to. A refetch
 * therefore cannot change the entry that an index refers to.
 */
export function useInitialProfile(): SeekerProfile {
  const queryClient = useQueryClient();
  const [profile] = useState(() =>
    queryClient.getQueryData<SeekerProfile | null>(queryKeys.profile),
  );
  if (!profile) {
    throw new Error('useInitialProfile requires a cached profile');
  }
  return profile;
}

export function useSaveProfile(): UseMutationResult<SeekerProfile, Error, SeekerProfile> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { mediaUploader } = useUserServices();

  return useMutation({
    mutationFn: async (profile) => {
      const photoKey = await mediaUploader.resolveOptionalKey(profile.photo_key);
      return readData(api.PUT('/me/profile', { body: { ...profile, photo_key: photoKey } }));
    },
    onSuccess: async (profile) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.profile });
      queryClient.setQueryData(queryKeys.profile, profile);
      // The city, desired trades and minimum pay determine each job's distance and rank.
      void restartQueries(queryClient, JOB_KEYS);
    },
  });
}
