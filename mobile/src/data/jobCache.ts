import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Application, Job, JobCard } from '../api/schema';
import { getPageItems, updateCachedItem, type Page } from './pagination';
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
  const cards = JOB_CARD_LIST_KEYS.flatMap((queryKey) =>
    listCachedItems<JobCard>(queryClient, queryKey),
  );
  const applications = listCachedItems<Application>(queryClient, queryKeys.ownApplications);
  return [...cards, ...applications.map(({ job }) => job)].find(({ id }) => id === jobId);
}

function listCachedItems<Item>(queryClient: QueryClient, queryKey: QueryKey): Item[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, data]) => getPageItems(data));
}
