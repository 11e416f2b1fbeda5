import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { EmployerJob, Job, JobState } from '../api/schema';
import {
  listCachedItems,
  prependCachedItem,
  removeCachedItems,
  updateCachedItem,
} from './listCache';
import { restartQueries } from './queryClient';
import { queryKeys } from './queryKeys';

const NEW_JOB_STATISTICS = {
  is_expiring: false,
  applicant_count: 0,
  new_applicant_count: 0,
  hired_count: 0,
  view_count: 0,
};

/** An undefined `state` is the unfiltered list. */
export function getEmployerJobsKey(state: JobState | undefined): QueryKey {
  return [...queryKeys.employerJobs, state ?? 'all'];
}

/** Shows a job that the server has stored in the employer's lists, even if their refetch fails. */
export function cacheEmployerJob(queryClient: QueryClient, job: Job): void {
  const cachedJobs = listCachedItems<EmployerJob>(queryClient, queryKeys.employerJobs);
  const cachedJob = cachedJobs.find(({ id }) => id === job.id);
  const employerJob: EmployerJob = {
    ...NEW_JOB_STATISTICS,
    ...cachedJob,
    ...job,
    updated_at: new Date().toISOString(),
  };

  queryClient.setQueryData([...queryKeys.job, job.id], job);
  if (cachedJob?.state === job.state) {
    updateCachedItem(queryClient, queryKeys.employerJobs, job.id, employerJob);
    return;
  }
  removeCachedItems(queryClient, queryKeys.employerJobs, [job.id]);
  prependCachedItem(queryClient, getEmployerJobsKey(undefined), employerJob);
  prependCachedItem(queryClient, getEmployerJobsKey(job.state), employerJob);
}

/** Refetches everything that shows the content or the state of one of the employer's jobs. */
export async function refetchEmployerJob(queryClient: QueryClient, jobId: string): Promise<void> {
  await restartQueries(queryClient, [
    [...queryKeys.job, jobId],
    queryKeys.employerJobs,
    queryKeys.hiringSummary,
    queryKeys.companyJobs,
  ]);
}
