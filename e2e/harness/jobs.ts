import { randomUUID } from 'node:crypto';

import type { Application, Job, JobInput } from '../../mobile/src/api/schema';
import { readData } from './apiClient';
import type { ServerProcess } from './serverProcess';
import { createEmployer, createSeeker, type TestEmployer, type TestUser } from './users';

interface JobFixture {
  employer: TestEmployer;
  seeker: TestUser;
  job: Job;
}

/** Creates a publishable draft. Its trade and city default to the company's. */
function createDraftJob(employer: TestUser, job: Partial<JobInput> = {}): Promise<Job> {
  return readData(
    employer.api.PUT('/jobs/{job_id}', {
      params: { path: { job_id: randomUUID() } },
      body: {
        title: 'Barist, turni i parë',
        area: '',
        pay_min: 60_000,
        pay_max: 80_000,
        negotiable: false,
        description: 'Kërkojmë një koleg të ri për turnin e mëngjesit, gjashtë ditë në javë.',
        requirements: '',
        benefits: [],
        media_keys: [],
        ...job,
      },
    }),
  );
}

export async function publishJob(employer: TestUser, job: Partial<JobInput> = {}): Promise<Job> {
  const draft = await createDraftJob(employer, job);
  const params = { path: { job_id: draft.id } };
  await employer.api.POST('/jobs/{job_id}/publish', { params });
  return readData(employer.api.GET('/jobs/{job_id}', { params }));
}

/** Creates an employer with an open job, and a seeker who has not applied to it. */
export async function createJobFixture(server: ServerProcess): Promise<JobFixture> {
  const [employer, seeker] = await Promise.all([createEmployer(server), createSeeker(server)]);
  return { employer, seeker, job: await publishJob(employer) };
}

export async function closeJob(employer: TestUser, jobId: string): Promise<void> {
  await employer.api.POST('/jobs/{job_id}/close', { params: { path: { job_id: jobId } } });
}

export function applyToJob(seeker: TestUser, jobId: string, note = ''): Promise<Application> {
  return readData(
    seeker.api.POST('/jobs/{job_id}/applications', {
      params: { path: { job_id: jobId } },
      body: { id: randomUUID(), note },
    }),
  );
}
