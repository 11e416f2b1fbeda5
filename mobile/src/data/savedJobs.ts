import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { readData } from '../api/client';
import type { JobCard, JobCardPage } from '../api/schema';
import { useApiClient } from '../context/SessionContext';
import { getPositionParams } from '../stores/locationStore';
import { showErrorToast } from '../stores/toastStore';
import { updateCachedJob } from './jobCache';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';
import { restartQueries } from './queryClient';
import { queryKeys } from './queryKeys';

export function useSavedJobs(): PaginatedQuery<JobCardPage> {
  const api = useApiClient();
  return usePaginatedQuery({
    queryKey: queryKeys.savedJobs,
    fetchPage: (cursor) =>
      readData(
        api.GET('/me/saved-jobs', { params: { query: { ...getPositionParams(), cursor } } }),
      ),
  });
}

/** The unanswered toggles of one job. */
interface PendingToggles {
  count: number;
  /** The last value that the server confirmed. */
  isSaved: boolean;
}

/**
 * Returns a stable function that inverts `job.is_saved` at once in every cached list. When the
 * job's last request has settled, the lists get the value that the server confirmed.
 */
export function useToggleSavedJob(): (job: JobCard) => void {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const togglesByJobIdRef = useRef(new Map<string, PendingToggles>());

  const { mutate } = useMutation({
    // A scope runs its mutations in order, so the server ends at the last tap's value.
    scope: { id: 'savedJobs' },
    mutationFn: async (job: JobCard) => {
      const options = { params: { path: { job_id: job.id } } };
      await (job.is_saved
        ? api.DELETE('/me/saved-jobs/{job_id}', options)
        : api.PUT('/me/saved-jobs/{job_id}', options));
    },
    onMutate: (job) => {
      const toggles = togglesByJobIdRef.current.get(job.id) ?? { count: 0, isSaved: job.is_saved };
      toggles.count += 1;
      togglesByJobIdRef.current.set(job.id, toggles);
      updateCachedJob(queryClient, job.id, { is_saved: !job.is_saved });
      return toggles;
    },
    onSuccess: (_data, job, toggles) => {
      toggles.isSaved = !job.is_saved;
      void restartQueries(queryClient, [queryKeys.savedJobs]);
    },
    onError: showErrorToast,
    onSettled: (_data, _error, job, toggles) => {
      if (!toggles) {
        return;
      }
      toggles.count -= 1;
      if (toggles.count === 0) {
        togglesByJobIdRef.current.delete(job.id);
        updateCachedJob(queryClient, job.id, { is_saved: toggles.isSaved });
      }
    },
  });
  return mutate;
}
