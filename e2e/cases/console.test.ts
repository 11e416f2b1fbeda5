import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Job } from '../../mobile/src/api/schema';
import {
  applyConsoleAction,
  createEmployer,
  createSeeker,
  expect,
  getCard,
  openChatPages,
  openConsole,
  publishJob,
  selectMenuAction,
  submitReportForm,
  test,
} from '../harness';

/** Checks the titles in the feed, in search and on the company's page. */
async function expectListedJobs(page: Page, jobs: [Job, ...Job[]]): Promise<void> {
  const jobCards = getCard(page, 'Paketues');
  const expected = jobs.map((job) => new RegExp(job.title));
  await expect(jobCards).toHaveText(expected);

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('paketues');
  await expect(jobCards).toHaveText(expected);

  await jobCards.first().click();
  await getCard(page, jobs[0].company.name).click();
  await expect(jobCards).toHaveText(expected);
}

test('a reported job that is hidden leaves every list until it is restored', async ({
  startServer,
  openApp,
  openPage,
}) => {
  const server = await startServer();
  const [employer, seeker] = await Promise.all([createEmployer(server), createSeeker(server)]);
  const otherJob = await publishJob(employer, { title: 'Paketues në Tiranë' });
  const job = await publishJob(employer, { title: 'Paketues në Gjermani' });
  const seekerPage = await openApp(seeker);
  await seekerPage.getByText(job.title).click();
  await selectMenuAction(seekerPage, 'Report this job');
  await submitReportForm(seekerPage);
  await seekerPage.getByRole('button', { name: 'Done' }).click();
  const consolePage = await openConsole(openPage, server);
  await consolePage.getByRole('link', { name: job.title }).click();

  await applyConsoleAction(consolePage, 'Hide job', 'Scam');

  await expectListedJobs(await openApp(seeker), [otherJob]);

  await applyConsoleAction(consolePage, 'Restore job');

  await expectListedJobs(await openApp(seeker), [job, otherJob]);
});

test('both sides see that a reported conversation is closed', async ({
  startServer,
  openApp,
  openPage,
}) => {
  const server = await startServer();
  const text = 'Më dërgo numrin e kartës.';
  const { seekerPage, employerPage } = await openChatPages(openApp, server, text);
  await selectMenuAction(employerPage, 'Report a message');
  await employerPage.getByRole('dialog').getByText(text).click();
  await submitReportForm(employerPage);
  await employerPage.getByRole('button', { name: 'Done' }).click();
  const consolePage = await openConsole(openPage, server);
  await consolePage.getByRole('link', { name: text }).click();

  await applyConsoleAction(consolePage, 'Close conversation');

  const expected = 'A moderator closed this conversation.';
  await expect(seekerPage.getByText(expected)).toBeVisible();
  await expect(employerPage.getByText(expected)).toBeVisible();
});

test('markup in a title appears as text', async ({ startServer, openPage }) => {
  const server = await startServer();
  const job = await publishJob(await createEmployer(server), { title: '<b>Barist</b> & kamarier' });
  const seeker = await createSeeker(server);
  await seeker.api.POST('/reports', {
    body: { id: randomUUID(), target_kind: 'job', target_id: job.id, reason: 'scam' },
  });

  const page = await openConsole(openPage, server);

  await expect(page.getByRole('heading', { name: job.title })).toBeVisible();
});
