import type { QueryClient } from '@tanstack/react-query';

import { readData, type ApiClient } from '../api/client';
import { cacheEmployerJob, invalidateEmployerJob } from '../data/employerJobCache';
import type { JobPayload, OutboxSender } from './types';

export function createJobSender(
  api: ApiClient,
  queryClient: QueryClient,
): OutboxSender<JobPayload> {
  return {
    getDeduplicationKey: ({ jobId }) => jobId,
    getOrderingKey: ({ jobId }) => jobId,
    async sendPayload({ jobId, input, shouldPublish }) {
      const params = { path: { job_id: jobId } };
      const job = await readData(api.PUT('/jobs/{job_id}', { params, body: input }));
      // Cached before publishing, because the draft exists even if publishing is refused.
      cacheEmployerJob(queryClient, job);

      // On a replay the job may be published already, and even closed again.
      if (shouldPublish && job.state === 'draft') {
        await api.POST('/jobs/{job_id}/publish', { params });
        cacheEmployerJob(queryClient, { ...job, state: 'open' });
      }
      void invalidateEmployerJob(queryClient, jobId);
    },
  };
}
