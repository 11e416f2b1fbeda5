import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { startFakeApiServer, type FakeApiServer } from '../../../dev/testing/fakeApiServer';
import { createFakeDependencies } from '../../../dev/testing/fakeDependencies';
import { buildCompany, buildJob, buildUser } from '../../../dev/testing/fixtures';
import { pressButton, typeText } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { setOnline } from '../../../dev/testing/renderSetup';
import { getUserServices } from '../../../dev/testing/sessionFixture';
import type { Job } from '../../api/schema';
import type { Dependencies } from '../../dependencies';
import type { JobFormParams } from '../../navigation/routes';
import { JobFormScreen } from './JobFormScreen';

const SAVE_JOB = 'PUT /jobs/{job_id}';
const PUBLISH_JOB = 'POST /jobs/{job_id}/publish';
const REVERSED_PAY_ERROR = 'The minimum can’t be higher than the maximum.';

const user = buildUser({ roles: ['employer'] });
const company = buildCompany();
let apiServer: FakeApiServer;
let dependencies: Dependencies;

beforeEach(() => {
  dependencies = createFakeDependencies();
  apiServer = startFakeApiServer();
  apiServer.respondWith('GET /me/company', company);
  apiServer.respondWith(SAVE_JOB, buildJob({ state: 'draft' }));
  apiServer.respondWith(PUBLISH_JOB);
});

async function renderForm(params: JobFormParams = { mode: 'new' }) {
  const renderedScreen = await renderScreen(JobFormScreen, { params, user, dependencies });
  await screen.findByLabelText('Job title');
  return renderedScreen;
}

async function renderStoredJob(mode: 'edit' | 'duplicate', job: Job) {
  apiServer.respondWith('GET /jobs/{job_id}', job);
  await renderForm({ mode, jobId: job.id });
}

async function restartApp(params?: JobFormParams) {
  await screen.unmountAsync();
  await renderForm(params);
}

async function fillForm({ payMin = '60000', payMax = '80000' } = {}) {
  await typeText('Job title', 'Animator për fëmijë');
  await typeText('Minimum pay', payMin);
  await typeText('Maximum pay', payMax);
  await typeText('Description', 'Lojëra dhe aktivitete në pishinë, gjashtë ditë në javë.');
}

async function waitForSavedInput() {
  await waitFor(() => expect(apiServer.listRequests(SAVE_JOB)).toHaveLength(1));
  return apiServer.listRequests(SAVE_JOB)[0]?.body;
}

describe('publishing', () => {
  it('needs only a title, pay and a description', async () => {
    await renderForm();
    await fillForm({ payMin: '60 mijë' });

    await pressButton('Publish');

    expect(await screen.findByText('Your job is live')).toBeOnTheScreen();
    expect(await waitForSavedInput()).toMatchObject({
      trade_id: company.trade_id,
      city_id: company.city_id,
      type: 'full',
      openings: 1,
      pay_min: 60_000,
    });
  });

  it('queues the job while offline', async () => {
    const { store } = await renderForm();
    await fillForm();
    setOnline(apiServer, false);

    await pressButton('Publish');

    expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
    expect(getUserServices(store).outbox.listItems()).toHaveLength(1);
  });

  it('shows a refusal and keeps the form', async () => {
    apiServer.respondWithProblem(PUBLISH_JOB, 409, 'open_job_limit_reached');
    await renderForm();
    await fillForm();

    await pressButton('Publish');

    expect(await screen.findByText(/50 open jobs/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Animator për fëmijë');
  });

  it('saves an incomplete draft without publishing it', async () => {
    await renderForm();
    await typeText('Job title', 'Sh');

    await pressButton('Save draft');

    await screen.findByText('Draft saved');
    expect(apiServer.listRequests(PUBLISH_JOB)).toEqual([]);
  });

  it('asks for a company first', async () => {
    apiServer.respondWithProblem('GET /me/company', 404, 'not_found');

    await renderScreen(JobFormScreen, { params: { mode: 'new' }, user });

    expect(await screen.findByText('Set up your company first')).toBeOnTheScreen();
  });
});

describe('pay', () => {
  it('clears the range error when the other amount is corrected', async () => {
    await renderForm();
    await fillForm({ payMin: '90000', payMax: '50000' });
    await pressButton('Publish');
    await screen.findByText(REVERSED_PAY_ERROR);

    await typeText('Maximum pay', '95000');

    await waitFor(() => expect(screen.queryByText(REVERSED_PAY_ERROR)).toBeNull());
  });

  it.each([
    [/in old lek/, { pay_min: 60_000, pay_max: 80_000 }],
    [/in new lek/, { pay_min: 600_000, pay_max: 800_000 }],
  ])('sends the amounts of the answer %s', async (answer, expected) => {
    await renderForm();
    await fillForm({ payMin: '600000', payMax: '800000' });
    await pressButton('Publish');

    await pressButton(answer);

    expect(await waitForSavedInput()).toMatchObject(expected);
  });

  it('does not ask about old lek again for the pay of a stored job', async () => {
    await renderStoredJob('edit', buildJob({ pay_max: 400_000 }));

    await pressButton('Save changes');

    expect(await waitForSavedInput()).toMatchObject({ pay_max: 400_000 });
  });
});

describe('trade', () => {
  it('follows the title', async () => {
    await renderForm();

    await typeText('Job title', 'Bariste');

    expect(screen.getByRole('button', { name: 'Trade: Barista' })).toBeOnTheScreen();
  });

  it('stops following the title once it is chosen', async () => {
    await renderForm();
    await pressButton(/^Trade:/);
    await fireEventAsync.press(screen.getByRole('radio', { name: 'Shop and retail' }));

    await typeText('Job title', 'Bariste');

    expect(screen.getByRole('button', { name: 'Trade: Shop and retail' })).toBeOnTheScreen();
  });
});

describe('map point', () => {
  it('comes from the device position when the device has no map', async () => {
    dependencies.PinMap = null;
    await renderStoredJob('edit', buildJob({ city_id: 1 }));

    await pressButton('Use my location');
    await pressButton('Save changes');

    expect(await waitForSavedInput()).toMatchObject({ lat: 41.321, lng: 19.818 });
  });

  it('is refused more than 50 km from the city', async () => {
    await renderStoredJob('edit', buildJob({ city_id: 8 }));

    await pressButton('Use my location');
    await pressButton('Save changes');

    expect(await screen.findByText(/Choose a point within 50 km/)).toBeOnTheScreen();
  });

  it('can be removed from a stored job', async () => {
    await renderStoredJob('edit', buildJob({ lat: 41.31, lng: 19.45 }));

    await pressButton('Remove the map point');
    await pressButton('Save changes');

    expect(await waitForSavedInput()).not.toHaveProperty('lat');
  });
});

describe('a stored job', () => {
  it('keeps its map point and media through an edit', async () => {
    const media = [{ key: 'photo-key', kind: 'photo' as const }];
    await renderStoredJob('edit', buildJob({ lat: 41.31, lng: 19.45, media }));
    await typeText('Job title', 'Kamarier mëngjesi');

    await pressButton('Save changes');

    const expected = { lat: 41.31, lng: 19.45, media_keys: ['photo-key'] };
    expect(await waitForSavedInput()).toMatchObject(expected);
  });

  it('must stay publishable while it is open', async () => {
    await renderStoredJob('edit', buildJob());
    await typeText('Description', '');

    await pressButton('Save changes');

    expect(await screen.findByText(/Describe the job in at least 30/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save draft' })).toBeNull();
  });

  it('is duplicated under a new id', async () => {
    const job = buildJob();
    await renderStoredJob('duplicate', job);

    await pressButton('Publish');

    expect(await waitForSavedInput()).toMatchObject({ title: job.title });
    expect(apiServer.listRequests(SAVE_JOB)[0]?.path).not.toContain(job.id);
  });

  it('opens with its refused edit', async () => {
    const job = buildJob();
    apiServer.respondWithProblem(SAVE_JOB, 422, 'validation_failed');
    await renderStoredJob('edit', job);
    await typeText('Job title', 'Kamarier mëngjesi');
    await pressButton('Save changes');
    await screen.findByText(/Some details aren’t valid/);
    await pressButton('Close');
    await pressButton('Discard');

    await restartApp({ mode: 'edit', jobId: job.id });

    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Kamarier mëngjesi');
  });
});

describe('after a restart', () => {
  async function restartWithTypedTitle() {
    await renderForm();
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
    await renderForm();
    await fillForm();
    await pressButton('Close');
    await pressButton('Discard');

    await restartApp();

    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('');
  });

  it('does not restore a published form', async () => {
    await renderForm();
    await fillForm();
    await pressButton('Publish');
    await screen.findByText('Your job is live');

    await restartApp();

    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('');
  });
});
