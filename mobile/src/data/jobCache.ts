import type { QueryClient } from '@tanstack/react-query';

import type { Application, Job, JobCard } from '../api/schema';
import { listCachedItems, updateCachedItem } from './listCache';
import { JOB_CARD_LIST_KEYS, queryKeys } from './queryKeys';

/** Applies `changes` to a job's cached detail and to its card in every cached list. */
export function updateCachedJob(
  queryClient: QueryClient,
  jobId: string,
  changes: Partial<JobCard>,
): void {
  const jobKey = [...queryKeys.job, jobId];
  const updatedAt = queryClient.getQueryState(jobKey)?.dataUpdatedAt;
  queryClient.setQueryData<Job>(jobKey, (job) => job && { ...job, ...changes }, { updatedAt });
  for (const queryKey of JOB_CARD_LIST_KEYS) {
    updateCachedItem<JobCard>(queryClient, queryKey, jobId, changes);
  }
}

/** Returns the job's card from any cached list of jobs or of the user's applications. */
export function findCachedJobCard(queryClient: QueryClient, jobId: string): JobCard | undefined {
  const cards = listCachedJobCards(queryClient);
  const applications = listCachedItems<Application>(queryClient, queryKeys.ownApplications);
  return [...cards, ...applications.map(({ job }) => job)].find(({ id }) => id === jobId);
}

/** Copies each application's status to its job's cached cards, where it differs. */
export function updateCachedJobStatuses(
  queryClient: QueryClient,
  applications: Application[],
): void {
  const cards = listCachedJobCards(queryClient);
  for (const { id, status, job_id: jobId } of applications) {
    if (cards.some((card) => card.id === jobId && card.application?.status !== status)) {
      updateCachedJob(queryClient, jobId, { application: { id, status } });
    }
  }
}

function listCachedJobCards(queryClient: QueryClient): JobCard[] {
  return JOB_CARD_LIST_KEYS.flatMap((queryKey) => listCachedItems<JobCard>(queryClient, queryKey));
}
