import type { QueryClient } from '@tanstack/react-query';

import { readData, type ApiClient } from '../api/client';
import { updateCachedJob } from '../data/jobCache';
import { prependCachedItem } from '../data/listCache';
import { restartQueries } from '../data/queryClient';
import { queryKeys } from '../data/queryKeys';
import type { ApplicationPayload, OutboxSender } from './types';

export function createApplicationSender(
  api: ApiClient,
  queryClient: QueryClient,
): OutboxSender<ApplicationPayload> {
  return {
    getDeduplicationKey: ({ job }) => job.id,
    getOrderingKey: ({ job }) => job.id,
    async sendPayload({ applicationId, job, note }) {
      const application = await readData(
        api.POST('/jobs/{job_id}/applications', {
          params: { path: { job_id: job.id } },
          body: { id: applicationId, note },
        }),
      );

      const { id, status } = application;
      updateCachedJob(queryClient, job.id, { application: { id, status } });
      queryClient.setQueryData([...queryKeys.application, id], application);
      prependCachedItem(queryClient, queryKeys.ownApplications, application);
      void restartQueries(queryClient, [queryKeys.ownApplications, [...queryKeys.job, job.id]]);
    },
  };
}
