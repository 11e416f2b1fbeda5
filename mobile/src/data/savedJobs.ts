import { useQueryClient } from '@tanstack/react-query';

import { readData } from '../api/client';
import type { JobCard, JobCardPage } from '../api/schema';
import { useApiClient } from '../context/SessionContext';
import { getPositionParams } from '../stores/locationStore';
import { updateCachedJob } from './jobCache';
import { useOptimisticToggle } from './optimisticToggle';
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

/** Returns a stable function that inverts `job.is_saved` at once in every cached list. */
export function useToggleSavedJob(): (job: JobCard) => void {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useOptimisticToggle<JobCard>({
    name: 'savedJob',
    getValue: (job) => job.is_saved,
    setCachedValue: (job, isSaved) => updateCachedJob(queryClient, job.id, { is_saved: isSaved }),
    sendValue: async (job, isSaved) => {
      const options = { params: { path: { job_id: job.id } } };
      await (isSaved
        ? api.PUT('/me/saved-jobs/{job_id}', options)
        : api.DELETE('/me/saved-jobs/{job_id}', options));
      void restartQueries(queryClient, [queryKeys.savedJobs]);
    },
  });
}
