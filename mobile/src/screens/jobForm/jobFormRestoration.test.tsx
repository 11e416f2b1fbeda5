import { screen } from '@testing-library/react-native';

import { buildJob } from '../../../dev/testing/fixtures';
import { pressButton, typeText } from '../../../dev/testing/interactions';
import { fillForm, JobFormFixture, SAVE_JOB } from '../../../dev/testing/jobFormFixture';
import type { JobFormParams } from '../../navigation/routes';

let fixture: JobFormFixture;

beforeEach(() => {
  fixture = new JobFormFixture();
});

async function restartApp(params?: JobFormParams) {
  await screen.unmountAsync();
  await fixture.renderForm(params);
}

describe('after a restart', () => {
  async function restartWithTypedTitle() {
    await fixture.renderForm();
    await typeText('Job title', 'Shofer');
    await restartApp();
  }

  it('restores what was typed', async () => {
    await restartWithTypedTitle();

    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Shofer');
  });

  it('restores it again after a second restart', async () => {
    await restartWithTypedTitle();

    await restartApp();

    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Shofer');
  });

  it('asks before leaving the restored form', async () => {
    await restartWithTypedTitle();

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('can start over', async () => {
    await restartWithTypedTitle();

    await pressButton('Start over');

    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('');
  });

  it('does not restore a discarded form', async () => {
    await fixture.renderForm();
    await fillForm();
    await pressButton('Close');
    await pressButton('Discard');

    await restartApp();

    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('');
  });

  it('does not restore a published form', async () => {
    await fixture.renderForm();
    await fillForm();
    await pressButton('Publish');
    await screen.findByText('Your job is live');

    await restartApp();

    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('');
  });

  it('opens a stored job with its refused edit', async () => {
    const job = buildJob();
    fixture.apiServer.respondWithProblem(SAVE_JOB, 422, 'validation_failed');
    await fixture.renderStoredJob('edit', job);
    await typeText('Job title', 'Kamarier mëngjesi');
    await pressButton('Save changes');
    await screen.findByText(/Some details aren’t valid/);
    await pressButton('Close');
    await pressButton('Discard');

    await restartApp({ mode: 'edit', jobId: job.id });

    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Kamarier mëngjesi');
  });
});
