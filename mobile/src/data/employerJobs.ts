import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readData } from '../api/client';
import type { EmployerJob, EmployerJobPage, HiringSummary, JobState } from '../api/schema';
import { useApiClient } from '../context/SessionContext';
import { convertJobToInput } from '../lib/jobFormValues';
import { getEmployerJobsKey, refetchEmployerJob } from './employerJobCache';
import { removeCachedItems } from './listCache';
import { useOutboxItems } from './outbox';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';
import { queryKeys } from './queryKeys';

/** Omits a draft that has a newer version in the outbox, which screens show in its place. */
export function useEmployerJobs(state: JobState | undefined): PaginatedQuery<EmployerJobPage> {
  const api = useApiClient();
  const queuedJobIds = useOutboxItems('job').map(({ payload }) => payload.jobId);
  const isListed = (job: EmployerJob): boolean =>
    job.state !== 'draft' || !queuedJobIds.includes(job.id);

  return usePaginatedQuery({
    queryKey: getEmployerJobsKey(state),
    fetchPage: (cursor) => readData(api.GET('/me/jobs', { params: { query: { state, cursor } } })),
    select: (data) => ({
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: page.items.filter(isListed) })),
    }),
  });
}

export function useHiringSummary(): UseQueryResult<HiringSummary> {
  const api = useApiClient();
  return useQuery({
    queryKey: queryKeys.hiringSummary,
    queryFn: () => readData(api.GET('/me/hiring-summary')),
  });
}

export function useCloseJob(): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (jobId) => {
      await api.POST('/jobs/{job_id}/close', { params: { path: { job_id: jobId } } });
      await refetchEmployerJob(queryClient, jobId);
    },
  });
}

interface ReopenRequest {
  jobId: string;
  /** A higher number of openings to save first, for a job whose openings are all filled. */
  openings?: number;
}

/** Starts a new 30-day period for a closed or expiring job. */
export function useReopenJob(): UseMutationResult<void, Error, ReopenRequest> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async ({ jobId, openings }) => {
      const params = { path: { job_id: jobId } };
      if (openings !== undefined) {
        const job = await readData(api.GET('/jobs/{job_id}', { params }));
        await api.PUT('/jobs/{job_id}', { params, body: { ...convertJobToInput(job), openings } });
      }
      await api.POST('/jobs/{job_id}/reopen', { params });
      await refetchEmployerJob(queryClient, jobId);
    },
  });
}

export function useDeleteDraft(): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (jobId) => {
      await api.DELETE('/jobs/{job_id}', { params: { path: { job_id: jobId } } });
      removeCachedItems(queryClient, queryKeys.employerJobs, [jobId]);
      queryClient.removeQueries({ queryKey: [...queryKeys.job, jobId] });
    },
  });
}
