import {
  advanceClock,
  applyToJob,
  createJobFixture,
  expect,
  getVisibleText,
  listPushes,
  openChat,
  openChatFromJob,
  runDueTasks,
  sendMessages,
  submitMessage,
  test,
} from '../harness';

const QUESTION = 'Kur mund të filloj?';
const REPLY = 'Që të hënën.';

test('acceptance check 10: an offline message waits and is delivered on reconnect', async ({
  server,
  openApp,
}) => {
  const { employer, seeker, job } = await createJobFixture(server);
  const page = await openApp(seeker, { path: `/j/${job.id}` });
  await openChatFromJob(page);

  await page.context().setOffline(true);
  await submitMessage(page, QUESTION);
  await expect(page.getByText('Waiting for connection')).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  const employerPage = await openApp(employer);
  await openChat(employerPage, 'Elira Hoxha');
  await expect(getVisibleText(employerPage, QUESTION)).toBeVisible();
});

test('an employer writes to an applicant, who reads and replies', async ({ server, openApp }) => {
  const { employer, seeker, job } = await createJobFixture(server);
  await applyToJob(seeker, job.id);
  const [employerPage, seekerPage] = await Promise.all([openApp(employer), openApp(seeker)]);

  await test.step('the message from the board raises the badge', async () => {
    await employerPage.getByText(job.title).click();
    await employerPage.getByRole('button', { name: 'Message Elira Hoxha' }).click();
    await submitMessage(employerPage, QUESTION);
    await expect(seekerPage.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
  });

  await test.step('opening the chat shows the read tick', async () => {
    await openChat(seekerPage, 'Kafe Era');
    await expect(employerPage.getByRole('img', { name: 'Read' })).toBeVisible();
  });

  await test.step('the reply appears in the open chat', async () => {
    await submitMessage(seekerPage, REPLY);
    await expect(getVisibleText(employerPage, REPLY)).toBeVisible();
  });

  await test.step('the badge is gone', async () => {
    await seekerPage.getByRole('button', { name: 'Back' }).click();
    await expect(seekerPage.getByRole('tab', { name: 'Inbox' })).not.toHaveAccessibleName(/unread/);
  });
});

test('a lost acknowledgement gives one bubble and one notification', async ({
  server,
  openApp,
}) => {
  const { employer, seeker, job } = await createJobFixture(server);
  const page = await openApp(seeker);
  let acknowledgementCount = 0;
  await page.routeWebSocket(/\/ws$/, (socket) => {
    socket.connectToServer().onMessage((frame) => {
      const isAcknowledgement = frame.includes('message:ack');
      acknowledgementCount += Number(isAcknowledgement);
      if (isAcknowledgement && acknowledgementCount === 1) {
        void socket.close();
      } else {
        socket.send(frame);
      }
    });
  });
  await page.goto(`/j/${job.id}`);
  await openChatFromJob(page);

  await submitMessage(page, QUESTION);
  await expect.poll(() => acknowledgementCount).toBe(2);
  await runDueTasks(server);

  await expect(getVisibleText(page, QUESTION)).toHaveCount(1);
  await expect.poll(() => listPushes(server, employer.id)).toHaveLength(1);
});

test('120 messages that arrived while away scroll back without a gap', async ({
  startServer,
  openApp,
  page: senderPage,
}) => {
  const server = await startServer();
  const { employer, seeker, job } = await createJobFixture(server);
  const page = await openApp(employer);
  const expected = Array.from({ length: 121 }, (_, index) => `Mesazhi ${index + 1}`);
  const sendRange = (start: number, end: number) =>
    sendMessages(senderPage, {
      jobId: job.id,
      seekerId: seeker.id,
      sender: seeker,
      bodies: expected.slice(start, end),
    });
  await sendRange(0, 1);
  await openChat(page, 'Elira Hoxha');
  await expect(getVisibleText(page, 'Mesazhi 1')).toBeVisible();

  await page.context().setOffline(true);
  for (const start of [1, 61]) {
    // The server accepts 60 messages a minute from one user.
    await advanceClock(server, 60);
    await sendRange(start, start + 60);
  }
  await page.context().setOffline(false);
  await getVisibleText(page, 'Mesazhi 121').hover();

  const actual = new Set<string>();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    const bodies = await getVisibleText(page, /^Mesazhi \d+$/).allTextContents();
    bodies.forEach((body) => actual.add(body));
    expect(actual).toEqual(new Set(expected));
  }).toPass({ intervals: [100] });
});
