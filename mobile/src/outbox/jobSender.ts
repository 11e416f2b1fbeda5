import type { QueryClient } from '@tanstack/react-query';

import { readData, type ApiClient } from '../api/client';
import { cacheEmployerJob, refetchEmployerJob } from '../data/employerJobCache';
import type { MediaUploader } from './MediaUploader';
import type { JobPayload, OutboxSender } from './types';

export function createJobSender(
  api: ApiClient,
  queryClient: QueryClient,
  mediaUploader: MediaUploader,
): OutboxSender<JobPayload> {
  return {
    getDeduplicationKey: ({ jobId }) => jobId,
    getOrderingKey: ({ jobId }) => jobId,
    isLongRunning: ({ input }) =>
      input.media_keys.some((key) => mediaUploader.getState(key).status !== 'uploaded'),
    async sendPayload({ jobId, input, shouldPublish }) {
      const mediaKeys = await Promise.all(
        input.media_keys.map((key) => mediaUploader.resolveKey(key)),
      );
      const body = { ...input, media_keys: mediaKeys };
      const params = { path: { job_id: jobId } };
      const job = await readData(api.PUT('/jobs/{job_id}', { params, body }));
      // Cached before publishing, because the draft exists even if publishing is refused.
      cacheEmployerJob(queryClient, job);

      // On a replay the job may be published already, and even closed again.
      if (shouldPublish && job.state === 'draft') {
        await api.POST('/jobs/{job_id}/publish', { params });
        cacheEmployerJob(queryClient, { ...job, state: 'open' });
      }
      void refetchEmployerJob(queryClient, jobId);
    },
  };
}
