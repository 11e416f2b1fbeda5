import type { Page } from '@playwright/test';

import { DAY_MS, getLocalIsoDate, getUtcOffsetMs } from '../../mobile/src/lib/timeZone';
import {
  advanceClock,
  applyToJob,
  createEmployer,
  createSeeker,
  expect,
  listPushes,
  publishJob,
  runDueTasks,
  test,
  type TestUser,
} from '../harness';

const HOUR_SECONDS = 3600;
const MARGIN_SECONDS = 600;

/** Returns the next day, as `YYYY-MM-DD`, on which summer time starts after tomorrow. */
function findSummerTimeStart(): string {
  let midnightMs = Date.parse(getLocalIsoDate(Date.now() + 2 * DAY_MS));
  while (getUtcOffsetMs(midnightMs + DAY_MS) <= getUtcOffsetMs(midnightMs)) {
    midnightMs += DAY_MS;
  }
  return getLocalIsoDate(midnightMs);
}

async function pickValue(page: Page, label: 'Date' | 'Time', value: string): Promise<void> {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByLabel(label, { exact: true }).fill(value);
}

async function listInterviewEvents(user: TestUser): Promise<string[]> {
  await runDueTasks(user.server);
  const payloads = await listPushes(user.server, user.session.user.id);
  return payloads.flatMap(({ interview }) => interview?.event ?? []);
}

test('an interview on the first day of summer time is confirmed and reminded once', async ({
  startServer,
  openApp,
}) => {
  const server = await startServer();
  const date = findSummerTimeStart();
  // 10:30 in summer time is 08:30 UTC. The invitation is sent 24 hours earlier, in winter time.
  const invitationTimeMs = Date.parse(`${date}T08:30:00Z`) - DAY_MS;
  await advanceClock(server, Math.round((invitationTimeMs - Date.now()) / 1000));
  const employer = await createEmployer(server);
  const seeker = await createSeeker(server, { full_name: 'Elira Hoxha' });
  const job = await publishJob(employer);
  await applyToJob(seeker, job.id);
  const employerPage = await openApp(employer, { timezoneId: 'America/New_York' });
  const seekerPage = await openApp(seeker, { timezoneId: 'Asia/Tokyo' });
  await employerPage.clock.setSystemTime(invitationTimeMs);
  const expectedTime = /Sunday \d+ March.*, 10:30/;

  await test.step('the employer invites the applicant', async () => {
    await employerPage.getByText(job.title).click();
    await employerPage.getByText('Elira Hoxha').click();
    await employerPage.getByRole('button', { name: 'Change stage' }).click();
    await employerPage.getByRole('button', { name: 'Move to interview' }).click();
    await pickValue(employerPage, 'Date', date);
    await pickValue(employerPage, 'Time', '10:30');
    await employerPage.getByRole('button', { name: 'Send invitation' }).click();
    await expect(employerPage.getByText(expectedTime)).toBeVisible();
  });

  await test.step('the seeker confirms in the chat', async () => {
    await seekerPage.getByRole('tab', { name: 'Inbox' }).click();
    await seekerPage.getByText(/Interview invitation: .*10:30/).click();
    await expect(seekerPage.getByText(expectedTime)).toBeVisible();
    await seekerPage.getByRole('button', { name: 'Confirm', exact: true }).click();
    await expect(seekerPage.getByText('Confirmed', { exact: true })).toBeVisible();
    await expect(employerPage.getByText('Confirmed', { exact: true })).toBeVisible();
  });

  await test.step('no reminder is sent early', async () => {
    await advanceClock(server, 22 * HOUR_SECONDS - MARGIN_SECONDS);
    await expect.poll(() => listInterviewEvents(seeker)).toEqual(['invited']);
    await expect.poll(() => listInterviewEvents(employer)).toEqual(['confirmed']);
  });

  await test.step('each gets one reminder 2 hours before', async () => {
    await advanceClock(server, MARGIN_SECONDS);
    await expect.poll(() => listInterviewEvents(seeker)).toEqual(['invited', 'reminder']);
    await expect.poll(() => listInterviewEvents(employer)).toEqual(['confirmed', 'reminder']);
  });
});
