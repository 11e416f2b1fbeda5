import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { readData } from '../api/client';
import type { Application, InterviewAnswer, InterviewInput } from '../api/schema';
import { useApiClient } from '../context/SessionContext';
import { refetchEmployerJob } from './employerJobCache';
import { removeCachedItems, updateCachedItem } from './listCache';
import { restartQueries } from './queryClient';
import { APPLICANT_LIST_KEYS, queryKeys } from './queryKeys';

/** The resources that show an interview to either participant. */
const INTERVIEW_KEYS = [queryKeys.application, queryKeys.conversation, queryKeys.inbox];

export function useScheduleInterview(
  application: Application,
): UseMutationResult<Application, Error, InterviewInput> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const params = { path: { application_id: application.id } };

  return useMutation({
    mutationFn: (body) =>
      readData(api.PUT('/applications/{application_id}/interview', { params, body })),
    onSuccess: (updated) => {
      queryClient.setQueryData([...queryKeys.application, updated.id], updated);
      for (const queryKey of APPLICANT_LIST_KEYS) {
        if (updated.status === application.status) {
          updateCachedItem(queryClient, queryKey, updated.id, updated);
        } else {
          removeCachedItems(queryClient, queryKey, [updated.id]);
        }
      }
    },
    onSettled: () => {
      void restartQueries(queryClient, [...INTERVIEW_KEYS, ...APPLICANT_LIST_KEYS]);
      void refetchEmployerJob(queryClient, application.job_id);
    },
  });
}

/** Stays pending until the screens have the new status. A refusal means that theirs was outdated. */
export function useAnswerInterview(
  interviewId: string,
): UseMutationResult<void, Error, InterviewAnswer> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const params = { path: { interview_id: interviewId } };

  function refetchInterview(): Promise<void> {
    return restartQueries(queryClient, [...INTERVIEW_KEYS, queryKeys.ownApplications]);
  }

  return useMutation({
    mutationFn: async (answer) => {
      await api.PUT('/interviews/{interview_id}/answer', { params, body: { answer } });
    },
    onSuccess: refetchInterview,
    onError: () => void refetchInterview(),
  });
}
