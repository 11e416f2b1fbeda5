import {
  notifyManager,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { readData } from '../api/client';
import type { Job, JobCard } from '../api/schema';
import { useApiClient } from '../context/SessionContext';
import { getPositionParams } from '../stores/locationStore';
import { findCachedJobCard } from './jobCache';
import { queryKeys } from './queryKeys';

export function useJob(jobId: string): UseQueryResult<Job> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...queryKeys.job, jobId],
    queryFn: () =>
      readData(
        api.GET('/jobs/{job_id}', {
          params: { path: { job_id: jobId }, query: getPositionParams() },
        }),
      ),
  });
}

/** The job as a cached list knows it, for use while its detail is loading or unreachable. */
export function useCachedJobCard(jobId: string): JobCard | undefined {
  const queryClient = useQueryClient();
  const subscribeToCache = useCallback(
    // The cache also notifies during another component's render, so the call is deferred.
    (onChange: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
    [queryClient],
  );
  return useSyncExternalStore(subscribeToCache, () => findCachedJobCard(queryClient, jobId));
}

/** Records one view. A failure is not shown, since it costs the user only a ranking signal. */
export function useRecordJobView(jobId: string): void {
  const api = useApiClient();
  const { mutate: recordView } = useMutation({
    mutationFn: (viewedJobId: string) =>
      api.POST('/jobs/{job_id}/views', { params: { path: { job_id: viewedJobId } } }),
  });

  useEffect(() => {
    recordView(jobId);
  }, [recordView, jobId]);
}
