import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { readData } from '../api/client';
import type { Application, ApplicationPage } from '../api/schema';
import { useApiClient } from '../context/SessionContext';
import type { OutboxItem } from '../outbox/types';
import { updateCachedJob, updateCachedJobStatuses } from './jobCache';
import { updateCachedItem } from './listCache';
import { useOutboxItems } from './outbox';
import { getPageItems, usePaginatedQuery, type PaginatedQuery } from './pagination';
import { restartQueries } from './queryClient';
import { APPLICANT_LIST_KEYS, queryKeys } from './queryKeys';

/** The applications that the user sent, newest first. */
export function useOwnApplications(): PaginatedQuery<ApplicationPage> {
  const api = useApiClient();
  return usePaginatedQuery({
    queryKey: queryKeys.ownApplications,
    fetchPage: (cursor) => readData(api.GET('/me/applications', { params: { query: { cursor } } })),
  });
}

/** Keeps the status on job cards current, since a stage change does not refetch the feed. */
export function useApplicationStatusSync(): void {
  const queryClient = useQueryClient();
  const { data } = useOwnApplications();
  useEffect(() => updateCachedJobStatuses(queryClient, getPageItems(data)), [queryClient, data]);
}

/** One application. It starts from the copy in a cached list, so it opens offline too. */
export function useApplication(applicationId: string): UseQueryResult<Application> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const params = { path: { application_id: applicationId } };

  return useQuery({
    queryKey: [...queryKeys.application, applicationId],
    queryFn: () => readData(api.GET('/applications/{application_id}', { params })),
    initialData: () => findListedApplication(queryClient, applicationId)?.application,
    initialDataUpdatedAt: () => findListedApplication(queryClient, applicationId)?.updatedAt,
    // The other party can change it at any moment.
    staleTime: 0,
  });
}

function findListedApplication(
  queryClient: QueryClient,
  applicationId: string,
): { application: Application; updatedAt: number | undefined } | undefined {
  const lists = [queryKeys.ownApplications, ...APPLICANT_LIST_KEYS].flatMap((queryKey) =>
    queryClient.getQueriesData<InfiniteData<ApplicationPage>>({ queryKey }),
  );
  for (const [queryKey, data] of lists) {
    const application = getPageItems(data).find(({ id }) => id === applicationId);
    if (application) {
      return { application, updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt };
    }
  }
  return undefined;
}

/** The waiting or refused application to a job. */
export function useQueuedApplication(jobId: string): OutboxItem<'application'> | undefined {
  return useOutboxItems('application').find(({ payload }) => payload.job.id === jobId);
}

export function useWithdrawApplication(
  applicationId: string,
): UseMutationResult<Application, Error, void> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const queryKey = [...queryKeys.application, applicationId];
  const params = { path: { application_id: applicationId } };

  return useMutation({
    mutationFn: () => readData(api.POST('/applications/{application_id}/withdraw', { params })),
    onSuccess: (application) => {
      const { id, status } = application;
      queryClient.setQueryData(queryKey, application);
      updateCachedItem(queryClient, queryKeys.ownApplications, id, application);
      updateCachedJob(queryClient, application.job_id, { application: { id, status } });
    },
    // The employer may have hired or rejected the user in the meantime.
    onError: () => void restartQueries(queryClient, [queryKey]),
  });
}
