import type { Page } from '@playwright/test';

import { DAY_MS } from '../../mobile/src/lib/timeZone';
import {
  advanceClock,
  applyToJob,
  createJobFixture,
  expect,
  listPushes,
  openApplicant,
  openInterviewForm,
  runDueTasks,
  test,
  type TestUser,
} from '../harness';

const HOUR_SECONDS = 3600;
const MARGIN_SECONDS = 600;

/** Returns next year's first day of summer time, the last Sunday of March, as `YYYY-MM-DD`. */
function getSummerTimeStartDate(): string {
  const endOfMarch = new Date(`${new Date().getUTCFullYear() + 1}-03-31`);
  const lastSunday = new Date(endOfMarch.getTime() - endOfMarch.getUTCDay() * DAY_MS);
  return lastSunday.toISOString().slice(0, 10);
}

async function pickValue(page: Page, label: 'Date' | 'Time', value: string): Promise<void> {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByLabel(label, { exact: true }).fill(value);
}

async function listInterviewEvents(user: TestUser): Promise<string[]> {
  await runDueTasks(user.server);
  const payloads = await listPushes(user.server, user.id);
  return payloads.flatMap(({ interview }) => interview?.event ?? []);
}

test('an interview on the first day of summer time is confirmed and reminded once', async ({
  startServer,
  openApp,
}) => {
  const server = await startServer();
  const date = getSummerTimeStartDate();
  // 10:30 in summer time is 08:30 UTC. The invitation is sent 24 hours earlier, in winter time.
  const invitationTimeMs = Date.parse(`${date}T08:30:00Z`) - DAY_MS;
  await advanceClock(server, Math.round((invitationTimeMs - Date.now()) / 1000));
  const { employer, seeker, job } = await createJobFixture(server);
  await applyToJob(seeker, job.id);
  const employerPage = await openApp(employer, { timezoneId: 'America/New_York' });
  const seekerPage = await openApp(seeker, { timezoneId: 'Asia/Tokyo' });
  await employerPage.clock.setSystemTime(invitationTimeMs);
  await seekerPage.clock.setSystemTime(invitationTimeMs);
  const expectedTime = /Sunday \d+ March.*, 10:30/;

  await test.step('the employer invites the applicant', async () => {
    await openApplicant(employerPage, job.title, 'Elira Hoxha');
    await openInterviewForm(employerPage);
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

  await test.step('each gets a reminder 2 hours before', async () => {
    await advanceClock(server, MARGIN_SECONDS);
    await expect.poll(() => listInterviewEvents(seeker)).toEqual(['invited', 'reminder']);
    await expect.poll(() => listInterviewEvents(employer)).toEqual(['confirmed', 'reminder']);
  });

  await test.step('no second reminder follows', async () => {
    await advanceClock(server, HOUR_SECONDS);
    expect(await listInterviewEvents(seeker)).toEqual(['invited', 'reminder']);
    expect(await listInterviewEvents(employer)).toEqual(['confirmed', 'reminder']);
  });
});
