import type { QueryClient } from '@tanstack/react-query';

import type { Job, JobCard } from '../api/schema';
import { updateCachedItem } from './pagination';
import { JOB_CARD_LIST_KEYS, queryKeys } from './queryKeys';

/** Applies `changes` to a job's cached detail and to its card in every cached list. */
export function updateCachedJob(
  queryClient: QueryClient,
  jobId: string,
  changes: Partial<JobCard>,
): void {
  queryClient.setQueryData<Job>([...queryKeys.job, jobId], (job) => job && { ...job, ...changes });
  for (const queryKey of JOB_CARD_LIST_KEYS) {
    updateCachedItem<JobCard>(queryClient, queryKey, jobId, changes);
  }
}
