import {
  skipToken,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { readData } from '../api/client';
import type {
  ApplicantPage,
  Application,
  ApplicationPage,
  ApplicationStatus,
  StatusCounts,
} from '../api/schema';
import { useApiClient } from '../context/SessionContext';
import type { TargetStage } from '../lib/stageChanges';
import { refetchEmployerJob } from './employerJobCache';
import { removeCachedItems, updateCachedItem } from './listCache';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';
import { restartQueries } from './queryClient';
import { APPLICANT_LIST_KEYS, queryKeys } from './queryKeys';

const STAGE_CHANGE_KEY = ['stageChange'];

export function useJobApplications(
  jobId: string,
  status: ApplicationStatus,
): PaginatedQuery<ApplicantPage> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return usePaginatedQuery({
    queryKey: [...queryKeys.jobApplications, jobId, status],
    // Other people change this list, and it must agree with the counts that led to it.
    staleTime: 0,
    fetchPage: async (cursor) => {
      const page = await readData(
        api.GET('/jobs/{job_id}/applications', {
          params: { path: { job_id: jobId }, query: { status, cursor } },
        }),
      );
      queryClient.setQueryData([...queryKeys.statusCounts, jobId], page.status_counts);
      return page;
    },
  });
}

/** The counts from the latest page that `useJobApplications` fetched, for any status. */
export function useStatusCounts(jobId: string): StatusCounts | undefined {
  const queryKey = [...queryKeys.statusCounts, jobId];
  return useQuery<StatusCounts>({ queryKey, queryFn: skipToken }).data;
}

export function useReceivedApplications(
  status: ApplicationStatus,
): PaginatedQuery<ApplicationPage> {
  const api = useApiClient();
  return usePaginatedQuery({
    queryKey: [...queryKeys.receivedApplications, status],
    staleTime: 0,
    fetchPage: (cursor) =>
      readData(api.GET('/me/applicants', { params: { query: { status, cursor } } })),
  });
}

export function useRecordApplicationView(): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (applicationId) => {
      await api.POST('/applications/{application_id}/views', {
        params: { path: { application_id: applicationId } },
      });
      const changes = { viewed_at: new Date().toISOString() };
      for (const queryKey of APPLICANT_LIST_KEYS) {
        updateCachedItem<Application>(queryClient, queryKey, applicationId, changes);
      }
      void restartQueries(queryClient, [queryKeys.employerJobs]);
    },
  });
}

export interface StageChangeRequest {
  /** Applications to one job. Either all of them move or none does. */
  applications: [Application, ...Application[]];
  stage: TargetStage;
}

export function useChangeStage(): UseMutationResult<void, Error, StageChangeRequest> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey: STAGE_CHANGE_KEY,
    mutationFn: async ({ applications, stage }) => {
      const [firstApplication] = applications;
      if (applications.length === 1) {
        await api.PUT('/applications/{application_id}/stage', {
          params: { path: { application_id: firstApplication.id } },
          body: { stage },
        });
      } else {
        await api.PUT('/jobs/{job_id}/applications/stage', {
          params: { path: { job_id: firstApplication.job_id } },
          body: { stage, application_ids: applications.map(({ id }) => id) },
        });
      }
    },
    onSuccess: (_result, request) => cacheStageChange(queryClient, request),
    // A refusal refetches too, since it means that an applicant withdrew or has moved already.
    onSettled: (_result, _error, { applications }) => {
      void restartQueries(queryClient, [
        ...APPLICANT_LIST_KEYS,
        queryKeys.application,
        queryKeys.ownCompany,
      ]);
      void refetchEmployerJob(queryClient, applications[0].job_id);
    },
  });
}

/** The stage changes in flight. An employer can start one for each card without waiting. */
export function usePendingStageChanges(): StageChangeRequest[] {
  return useMutationState({
    filters: { mutationKey: STAGE_CHANGE_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as StageChangeRequest,
  });
}

function cacheStageChange(
  queryClient: QueryClient,
  { applications, stage }: StageChangeRequest,
): void {
  const applicationIds = applications.map(({ id }) => id);
  for (const queryKey of APPLICANT_LIST_KEYS) {
    removeCachedItems(queryClient, queryKey, applicationIds);
  }
  for (const applicationId of applicationIds) {
    queryClient.setQueryData<Application>(
      [...queryKeys.application, applicationId],
      (application) => application && { ...application, stage, status: stage },
    );
  }
}
