import { randomUUID } from 'node:crypto';

import type { ReportTargetKind } from '../../mobile/src/api/schema';
import {
  applyConsoleAction,
  createEmployer,
  createSeeker,
  expect,
  openConsole,
  publishJob,
  readData,
  test,
  type TestUser,
} from '../harness';

async function sendReport(user: TestUser, kind: ReportTargetKind, targetId: string): Promise<void> {
  await user.api.POST('/reports', {
    body: { id: randomUUID(), target_kind: kind, target_id: targetId, reason: 'scam' },
  });
}

async function reportLastMessages(employer: TestUser): Promise<void> {
  const params = { query: { role: 'employer' } } as const;
  const inbox = await readData(employer.api.GET('/conversations', { params }));
  for (const message of inbox.items.flatMap((conversation) => conversation.last_message ?? [])) {
    await sendReport(employer, 'message', message.id);
  }
}

test('a hidden job leaves the feed until it is restored', async ({
  startServer,
  openApp,
  openPage,
}) => {
  const server = await startServer();
  const [employer, seeker] = await Promise.all([createEmployer(server), createSeeker(server)]);
  const otherJob = await publishJob(employer);
  const job = await publishJob(employer, { title: 'Paketues në Gjermani' });
  await sendReport(seeker, 'job', job.id);
  const consolePage = await openConsole(openPage, server);
  await consolePage.getByRole('link', { name: job.title }).click();

  await applyConsoleAction(consolePage, 'Hide job', 'Scam');

  const feedAfterHiding = await openApp(seeker);
  await expect(feedAfterHiding.getByText(otherJob.title)).toBeVisible();
  await expect(feedAfterHiding.getByText(job.title)).toBeHidden();

  await applyConsoleAction(consolePage, 'Restore job');

  const feedAfterRestoring = await openApp(seeker);
  await expect(feedAfterRestoring.getByText(job.title)).toBeVisible();
});

test('both sides see that a reported conversation is closed', async ({
  server,
  openApp,
  openPage,
}) => {
  const text = 'Më dërgo numrin e kartës.';
  const [employer, seeker] = await Promise.all([createEmployer(server), createSeeker(server)]);
  const job = await publishJob(employer);
  const [seekerPage, employerPage] = await Promise.all([openApp(seeker), openApp(employer)]);
  await seekerPage.goto(`/j/${job.id}`);
  await seekerPage.getByRole('button', { name: 'Message' }).click();
  await seekerPage.getByPlaceholder('Write a message').fill(text);
  await seekerPage.getByRole('button', { name: 'Send', exact: true }).click();
  await employerPage.getByText('Inbox', { exact: true }).click();
  await employerPage.getByText(text).last().click();
  await reportLastMessages(employer);
  const consolePage = await openConsole(openPage, server);
  await consolePage.getByRole('link', { name: text }).click();

  await applyConsoleAction(consolePage, 'Close conversation');

  const expected = 'A moderator closed this conversation.';
  await expect(seekerPage.getByText(expected)).toBeVisible();
  await expect(employerPage.getByText(expected)).toBeVisible();
});

test('markup in a title appears as text', async ({ server, openPage }) => {
  const job = await publishJob(await createEmployer(server), { title: '<b>Barist</b> & kamarier' });
  await sendReport(await createSeeker(server), 'job', job.id);

  const page = await openConsole(openPage, server);

  await expect(page.getByRole('heading', { name: job.title })).toBeVisible();
});
