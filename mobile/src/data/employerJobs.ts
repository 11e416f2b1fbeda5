import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readData } from '../api/client';
import type { EmployerJobPage, HiringSummary, Job, JobState } from '../api/schema';
import { useApiClient } from '../context/SessionContext';
import { convertJobToInput } from '../lib/jobFormValues';
import { getEmployerJobsKey, invalidateEmployerJob } from './employerJobCache';
import { removeCachedItems, usePaginatedQuery, type PaginatedQuery } from './pagination';
import { queryKeys } from './queryKeys';

export function useEmployerJobs(state: JobState | undefined): PaginatedQuery<EmployerJobPage> {
  const api = useApiClient();
  return usePaginatedQuery({
    queryKey: getEmployerJobsKey(state),
    fetchPage: (cursor) => readData(api.GET('/me/jobs', { params: { query: { state, cursor } } })),
  });
}

export function useHiringSummary(): UseQueryResult<HiringSummary> {
  const api = useApiClient();
  return useQuery({
    queryKey: queryKeys.hiringSummary,
    queryFn: () => readData(api.GET('/me/hiring-summary')),
  });
}

/** Refetched on every mount, so that an edit does not start from an outdated copy. */
export function useOwnJob(jobId: string): UseQueryResult<Job> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...queryKeys.job, jobId],
    queryFn: () => readData(api.GET('/jobs/{job_id}', { params: { path: { job_id: jobId } } })),
    refetchOnMount: 'always',
  });
}

export function useCloseJob(): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (jobId) => {
      await api.POST('/jobs/{job_id}/close', { params: { path: { job_id: jobId } } });
      await invalidateEmployerJob(queryClient, jobId);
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
      await invalidateEmployerJob(queryClient, jobId);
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
