import { CITY_IDS, createUser, readData, setNotificationPermission } from '../harness';
import { test } from './support/fixtures';
import { publishTourJob, signInWithNewNumber } from './support/steps';
import type { Variant } from './support/variants';

/** The variants share a server, and each must find its own job in the feed. */
const JOB_TITLE_BY_VARIANT: Record<Variant['name'], string> = {
  'sq-light': 'Korrier në qendër',
  'en-dark': 'Courier in the centre',
  'sq-small': 'Korrier në periferi',
};

test('a seeker goes from a new number to a hire', async ({ server, startTour, t, variant }) => {
  // The seeker’s own city ranks this job above those of the other tours.
  const { employer, job } = await publishTourJob(
    server,
    JOB_TITLE_BY_VARIANT[variant.name],
    CITY_IDS.shkoder,
  );
  const tour = await startTour();
  await tour.openUrl('/');
  await setNotificationPermission(tour.page, 'requestable');
  await signInWithNewNumber(tour, t, server);
  await tour.captureScreen('role-choice');

  await tour.tapButton(t('common.continue'));
  await tour.tapButton(t('profile.setup.submit'));
  await tour.captureScreen('profile-setup-invalid');
  await tour.tapButton(t('media.cvPhoto.add'));
  await tour.captureSheet('profile-setup-photo');
  await tour.fillField(t('profile.details.fullName'), 'Ardit Leka');
  await tour.tapItem(t('profile.details.city'));
  await tour.captureScreen('city-picker');
  await tour.fillField(t('common.cityPicker.search'), 'Milano');
  await tour.captureScreen('city-picker-empty');
  await tour.fillField(t('common.cityPicker.search'), 'Shkod');
  await tour.tapItem('Shkod', 'radio');
  await tour.tapControl('checkbox', /^(Shofer|Driver)/);
  await tour.tapControl('checkbox', t('terms.jobType.full'));
  await tour.captureScreen('profile-setup');
  await tour.tapButton(t('profile.setup.submit'));

  // Applying takes these three taps from the feed.
  await tour.tapItem(job.title);
  await tour.tapButton(t('apply.title'));
  await tour.network.setMode('held');
  await tour.tapButton(t('apply.submit'));
  await tour.captureScreen('apply-submitting');
  await tour.network.setMode('online');
  await tour.captureSheet('notification-prompt');
  await tour.captureScreen('apply-sent');

  const params = { path: { job_id: job.id } };
  const { items } = await readData(employer.api.GET('/jobs/{job_id}/applications', { params }));
  for (const { id } of items) {
    await employer.api.PUT('/applications/{application_id}/stage', {
      params: { path: { application_id: id } },
      body: { stage: 'hired' },
    });
  }
  await tour.tapButton(t('apply.viewApplications'));
  await tour.tapItem(job.title);
  await tour.waitForText(t('application.statusMessage.hired'));
  await tour.captureScreen('application-hired');
});

test('a seeker without a CV or any activity', async ({ server, startTour, t }) => {
  const { job } = await publishTourJob(server, 'Shofer për pakot');
  const tour = await startTour(await createUser(server, 'seeker'));
  await tour.page.route(`${server.apiUrl}/feed*`, (route) =>
    route.fulfill({ json: { items: [], next_cursor: null } }),
  );
  await tour.openUrl(`/j/${job.id}`);
  await tour.tapButton(t('apply.title'));
  await tour.captureScreen('apply-without-cv');
  await tour.goBack();
  await tour.tapItem(t('chat.messageRecipient', { name: job.company.name }));
  await tour.captureScreen('chat-empty');
  await tour.goBack();
  await tour.goBack();

  await tour.captureScreen('feed-empty');
  await tour.openTab(t('tabs.myJobs'));
  await tour.captureScreen('applications-empty');
  await tour.openTab(t('myJobs.segments.saved'));
  await tour.captureScreen('saved-empty');
  await tour.openTab(t('myJobs.segments.alerts'));
  await tour.captureScreen('alerts-empty');
  await tour.openTab(t('chat.inbox.title'));
  await tour.captureScreen('inbox-empty');
  await tour.openTab(t('tabs.profile'));
  await tour.captureScreen('profile-empty');
});
