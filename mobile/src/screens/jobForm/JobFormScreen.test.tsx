import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { buildJob } from '../../../dev/testing/fixtures';
import { pressButton, typeText } from '../../../dev/testing/interactions';
import {
  fillForm,
  JobFormFixture,
  PUBLISH_JOB,
  SAVE_JOB,
} from '../../../dev/testing/jobFormFixture';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { setOnline } from '../../../dev/testing/renderSetup';
import { getUserServices } from '../../../dev/testing/sessionFixture';
import { usePromptStore } from '../../notifications/permission';
import { JobFormScreen } from './JobFormScreen';

jest.mock('expo-haptics');

const REVERSED_PAY_ERROR = 'The minimum can’t be higher than the maximum.';

let fixture: JobFormFixture;

beforeEach(() => {
  fixture = new JobFormFixture();
});

async function waitForSavedInput() {
  await waitFor(() => expect(fixture.apiServer.listRequests(SAVE_JOB)).toHaveLength(1));
  return fixture.apiServer.listRequests(SAVE_JOB)[0]?.body;
}

describe('publishing', () => {
  it('needs only a title, pay and a description', async () => {
    await fixture.renderForm();
    await fillForm({ payMin: '60 mijë' });

    await pressButton('Publish');

    expect(await screen.findByText('Your job is live')).toBeOnTheScreen();
    expect(await waitForSavedInput()).toMatchObject({
      trade_id: fixture.company.trade_id,
      city_id: fixture.company.city_id,
      type: 'full',
      openings: 1,
      pay_min: 60_000,
    });
  });

  it('plays a haptic', async () => {
    await fixture.renderForm();
    await fillForm();

    await pressButton('Publish');

    await waitFor(() => expect(notificationAsync).toHaveBeenCalledTimes(1));
  });

  it('opens the explanation of notifications', async () => {
    jest.spyOn(fixture.dependencies.notifier, 'getPermission').mockResolvedValue('requestable');
    await fixture.renderForm();
    await fillForm();

    await pressButton('Publish');

    await waitFor(() =>
      expect(usePromptStore.getState()).toEqual({ isOpen: true, reason: 'post' }),
    );
  });

  it('queues the job while offline', async () => {
    const { store } = await fixture.renderForm();
    await fillForm();
    setOnline(fixture.apiServer, false);

    await pressButton('Publish');

    expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
    expect(getUserServices(store).outbox.listItems()).toHaveLength(1);
  });

  it('shows a refusal and keeps the form', async () => {
    fixture.apiServer.respondWithProblem(PUBLISH_JOB, 409, 'open_job_limit_reached');
    await fixture.renderForm();
    await fillForm();

    await pressButton('Publish');

    expect(await screen.findByText(/50 open jobs/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Animator për fëmijë');
  });

  it('saves an incomplete draft without publishing it', async () => {
    await fixture.renderForm();
    await typeText('Job title', 'Sh');

    await pressButton('Save draft');

    await screen.findByText('Draft saved');
    expect(fixture.apiServer.listRequests(PUBLISH_JOB)).toEqual([]);
  });

  it('asks for a company first', async () => {
    fixture.apiServer.respondWithProblem('GET /me/company', 404, 'not_found');

    await renderScreen(JobFormScreen, { params: { mode: 'new' }, user: fixture.user });

    expect(await screen.findByText('Set up your company first')).toBeOnTheScreen();
  });
});

describe('pay', () => {
  it('clears the range error when the other amount is corrected', async () => {
    await fixture.renderForm();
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
    await fixture.renderForm();
    await fillForm({ payMin: '600000', payMax: '800000' });
    await pressButton('Publish');

    await pressButton(answer);

    expect(await waitForSavedInput()).toMatchObject(expected);
  });

  it('does not ask about old lek again for the pay of a stored job', async () => {
    await fixture.renderStoredJob('edit', buildJob({ pay_max: 400_000 }));

    await pressButton('Save changes');

    expect(await waitForSavedInput()).toMatchObject({ pay_max: 400_000 });
  });
});

describe('trade', () => {
  it('follows the title', async () => {
    await fixture.renderForm();

    await typeText('Job title', 'Bariste');

    expect(screen.getByRole('button', { name: 'Trade: Barista' })).toBeOnTheScreen();
  });

  it('stops following the title once it is chosen', async () => {
    await fixture.renderForm();
    await pressButton(/^Trade:/);
    await fireEventAsync.press(screen.getByRole('radio', { name: 'Shop and retail' }));

    await typeText('Job title', 'Bariste');

    expect(screen.getByRole('button', { name: 'Trade: Shop and retail' })).toBeOnTheScreen();
  });
});

describe('map point', () => {
  it('comes from the device position when the device has no map', async () => {
    fixture.dependencies.PinMap = null;
    await fixture.renderStoredJob('edit', buildJob({ city_id: 1 }));

    await pressButton('Use my location');
    await pressButton('Save changes');

    expect(await waitForSavedInput()).toMatchObject({ lat: 41.321, lng: 19.818 });
  });

  it('is refused more than 50 km from the city', async () => {
    await fixture.renderStoredJob('edit', buildJob({ city_id: 8 }));

    await pressButton('Use my location');
    await pressButton('Save changes');

    expect(await screen.findByText(/Choose a point within 50 km/)).toBeOnTheScreen();
  });

  it('can be removed from a stored job', async () => {
    await fixture.renderStoredJob('edit', buildJob({ lat: 41.31, lng: 19.45 }));

    await pressButton('Remove the map point');
    await pressButton('Save changes');

    expect(await waitForSavedInput()).not.toHaveProperty('lat');
  });
});

describe('a stored job', () => {
  it('keeps its map point and media through an edit', async () => {
    const media = [{ key: 'photo-key', kind: 'photo' as const }];
    await fixture.renderStoredJob('edit', buildJob({ lat: 41.31, lng: 19.45, media }));
    await typeText('Job title', 'Kamarier mëngjesi');

    await pressButton('Save changes');

    const expected = { lat: 41.31, lng: 19.45, media_keys: ['photo-key'] };
    expect(await waitForSavedInput()).toMatchObject(expected);
  });

  it('must stay publishable while it is open', async () => {
    await fixture.renderStoredJob('edit', buildJob());
    await typeText('Description', '');

    await pressButton('Save changes');

    expect(await screen.findByText(/Describe the job in at least 30/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save draft' })).toBeNull();
  });

  it('is duplicated under a new id', async () => {
    const job = buildJob();
    await fixture.renderStoredJob('duplicate', job);

    await pressButton('Publish');

    expect(await waitForSavedInput()).toMatchObject({ title: job.title });
    expect(fixture.apiServer.listRequests(SAVE_JOB)[0]?.path).not.toContain(job.id);
  });
});

it.each([
  ['One opening fewer', 1],
  ['One more opening', 99],
])('disables "%s" at %d openings', async (name, openings) => {
  await fixture.renderStoredJob('edit', buildJob({ openings }));

  expect(screen.getByLabelText(name)).toBeDisabled();
});
