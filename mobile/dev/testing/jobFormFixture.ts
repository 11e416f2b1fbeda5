import { screen } from '@testing-library/react-native';

import type { Job } from '../../src/api/schema';
import type { JobFormParams } from '../../src/navigation/routes';
import { JobFormScreen } from '../../src/screens/jobForm/JobFormScreen';
import { startFakeApiServer } from './fakeApiServer';
import { createFakeDependencies } from './fakeDependencies';
import { buildCompany, buildJob, buildUser } from './fixtures';
import { typeText } from './interactions';
import { renderScreen, type RenderedScreen } from './renderScreen';

export const SAVE_JOB = 'PUT /jobs/{job_id}';
export const PUBLISH_JOB = 'POST /jobs/{job_id}/publish';

/** An employer with a company, one device, and a server that accepts every job. */
export class JobFormFixture {
  readonly user = buildUser({ roles: ['employer'] });
  readonly company = buildCompany();
  readonly dependencies = createFakeDependencies();
  readonly apiServer = startFakeApiServer();

  constructor() {
    this.apiServer.respondWith('GET /me/company', this.company);
    this.apiServer.respondWith(SAVE_JOB, buildJob({ state: 'draft' }));
    this.apiServer.respondWith(PUBLISH_JOB);
  }

  async renderForm(params: JobFormParams = { mode: 'new' }): Promise<RenderedScreen> {
    const { user, dependencies } = this;
    const renderedScreen = await renderScreen(JobFormScreen, { params, user, dependencies });
    await screen.findByLabelText('Job title');
    return renderedScreen;
  }

  async renderStoredJob(mode: 'edit' | 'duplicate', job: Job): Promise<void> {
    this.apiServer.respondWith('GET /jobs/{job_id}', job);
    await this.renderForm({ mode, jobId: job.id });
  }
}

export async function fillForm({ payMin = '60000', payMax = '80000' } = {}): Promise<void> {
  await typeText('Job title', 'Animator për fëmijë');
  await typeText('Minimum pay', payMin);
  await typeText('Maximum pay', payMax);
  await typeText('Description', 'Lojëra dhe aktivitete në pishinë, gjashtë ditë në javë.');
}
