import type { Page } from '@playwright/test';

import {
  applyToJob,
  createJobFixture,
  expect,
  getCard,
  getVisibleText,
  openChat,
  readData,
  sendMessages,
  submitMessage,
  test,
  type ServerProcess,
} from '../harness';

/** The preview's own files need the network, so only the API is unreachable while it loads. */
async function restartOffline(page: Page, server: ServerProcess): Promise<void> {
  let isRestarting = true;
  await page.route(`${server.apiUrl}/**`, (route) =>
    isRestarting ? route.abort() : route.continue(),
  );
  await page.routeWebSocket(/\/ws$/, (socket) =>
    isRestarting ? socket.close() : socket.connectToServer(),
  );
  await page.goto('');
  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  await page.context().setOffline(true);
  isRestarting = false;
}

test('what the seeker has seen is readable after a restart without a connection', async ({
  startServer,
  openApp,
}) => {
  const server = await startServer();
  const { employer, seeker, job } = await createJobFixture(server);
  await applyToJob(seeker, job.id);
  await seeker.api.PUT('/me/saved-jobs/{job_id}', { params: { path: { job_id: job.id } } });
  const page = await openApp(seeker);
  const bodies = Array.from({ length: 50 }, (_, index) => `Mesazhi ${index + 1}`);
  await sendMessages(page, { sender: employer, jobId: job.id, seekerId: seeker.id, bodies });
  const jobCard = getCard(page, job.title);

  async function expectScreenContents(): Promise<void> {
    await jobCard.click();
    await expect(page.getByText(job.description)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();

    await page.getByRole('tab', { name: 'My jobs' }).click();
    await expect(jobCard).toContainText('Applied');
    await page.getByRole('tab', { name: 'Saved' }).click();
    await expect(jobCard).toContainText('60,000');

    await page.getByRole('tab', { name: 'Profile' }).click();
    await expect(page.getByText('Elira Hoxha')).toBeVisible();

    await openChat(page, 'Kafe Era');
    await expect(getVisibleText(page, 'Mesazhi 50')).toBeVisible();
    await expect(getVisibleText(page, 'Mesazhi 1')).toBeAttached();
  }

  await test.step('online', expectScreenContents);
  await restartOffline(page, server);
  await test.step('offline', expectScreenContents);
});

test('a first message queued offline survives a restart and is sent later', async ({
  server,
  openApp,
}) => {
  const { employer, seeker, job } = await createJobFixture(server);
  const page = await openApp(seeker, { path: `/j/${job.id}` });
  const inboxRow = page.getByRole('button', { name: 'You: Mirëdita!' });
  await expect(page.getByText(job.description)).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Message Kafe Era' }).click();
  await submitMessage(page, 'Mirëdita!');
  await expect(page.getByText('Waiting for connection')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Message Kafe Era' }).click();
  // The composer waits for a read of the local database, which follows the outbox's write.
  await expect(page.getByRole('textbox', { name: 'Write a message' })).toBeVisible();

  await page.goto('about:blank');
  await page.context().setOffline(false);
  await restartOffline(page, server);
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await expect(inboxRow).toContainText('Waiting for connection');
  await page.context().setOffline(false);

  await expect(inboxRow).not.toContainText('Waiting for connection');
  await expect
    .poll(() =>
      readData(employer.api.GET('/conversations', { params: { query: { role: 'employer' } } })),
    )
    .toMatchObject({ items: [{ last_message: { body: 'Mirëdita!' } }] });
});
