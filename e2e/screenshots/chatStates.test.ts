import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { ClientFrame, Job, ServerEvent } from '../../mobile/src/api/schema';
import {
  applyConsoleAction,
  closeJob,
  createSeeker,
  readData,
  sendMessages,
  type TestUser,
} from '../harness';
import { test } from './support/fixtures';
import { RATE_LIMIT_PROBLEM } from './support/problems';
import { publishTourJob } from './support/steps';
import type { Tour } from './support/Tour';
import type { Translator } from './support/translations';

const QUESTION = 'Përshëndetje! A është ende i lirë vendi?';
/** More than the 50 that a chat opens with, and fewer than the limit of 60 a minute. */
const LONG_CHAT_MESSAGE_COUNT = 55;

async function openJobChat(tour: Tour, t: Translator, job: Job): Promise<void> {
  await tour.openUrl(`/j/${job.id}`);
  await tour.tapItem(t('chat.messageRecipient', { name: job.company.name }));
}

async function submitMessage(tour: Tour, t: Translator, text: string): Promise<void> {
  await tour.fillField(t('chat.placeholder'), text);
  await tour.tapButton(t('chat.send'));
}

/** Returns the id of the reported message. */
async function reportLastMessage(seeker: TestUser, jobId: string): Promise<string> {
  const params = { path: { job_id: jobId, seeker_id: seeker.id } };
  const { last_message: message } = await readData(
    seeker.api.GET('/jobs/{job_id}/conversations/{seeker_id}', { params }),
  );
  if (!message) {
    throw new Error(`the conversation about job ${jobId} has no last_message`);
  }
  await seeker.api.POST('/reports', {
    body: { id: randomUUID(), target_kind: 'message', target_id: message.id, reason: 'scam' },
  });
  return message.id;
}

/** Answers each `message:send` frame with `rate_limited`, and forwards the other frames. */
async function simulateMessageRateLimit(page: Page): Promise<void> {
  await page.routeWebSocket(/\/ws$/, (socket) => {
    const serverSocket = socket.connectToServer();
    socket.onMessage((data) => {
      const frame = JSON.parse(data.toString()) as ClientFrame;
      if (frame.type === 'message:send') {
        const event: ServerEvent = {
          type: 'error',
          message_id: frame.id,
          problem: RATE_LIMIT_PROBLEM,
        };
        socket.send(JSON.stringify(event));
      } else {
        serverSocket.send(data);
      }
    });
  });
}

test('a chat while loading and after an error', async ({ server, startTour, t }) => {
  const { job } = await publishTourJob(server, 'Shofer taksie');
  const tour = await startTour(await createSeeker(server));
  await tour.openUrl(`/j/${job.id}`);
  await tour.captureLoadingAndError('chat', () =>
    tour.tapItem(t('chat.messageRecipient', { name: job.company.name })),
  );
});

test('a failed page of older messages', async ({ server, startTour, t }) => {
  const { job } = await publishTourJob(server, 'Shofer për aeroportin');
  const seeker = await createSeeker(server);
  const tour = await startTour(seeker);
  await tour.page.route(`${server.apiUrl}/conversations/*/messages*before*`, (route) =>
    route.abort(),
  );
  const bodies = Array.from({ length: LONG_CHAT_MESSAGE_COUNT }, () => QUESTION);
  await sendMessages(tour.page, { sender: seeker, jobId: job.id, seekerId: seeker.id, bodies });
  await openJobChat(tour, t, job);
  await tour.scrollChatToText(t('chat.olderFailed'));
  await tour.captureScreen('chat-older-error');
});

test('a chat that cannot be started', async ({ server, startTour, t }) => {
  const { employer, job } = await publishTourJob(server, 'Shofer për shkollën');
  const tour = await startTour(await createSeeker(server));
  await tour.openUrl(`/j/${job.id}`);
  await closeJob(employer, job.id);
  await tour.tapItem(t('chat.messageRecipient', { name: job.company.name }));
  await tour.waitForText(t('chat.unavailable'));
  await tour.captureScreen('chat-unavailable');
});

test('a rate-limited message', async ({ server, startTour, t }) => {
  const { job } = await publishTourJob(server, 'Shofer autobusi');
  const tour = await startTour(await createSeeker(server));
  await simulateMessageRateLimit(tour.page);
  await openJobChat(tour, t, job);
  await submitMessage(tour, t, QUESTION);
  await tour.waitForText(t('outbox.rateLimit.message'));
  await tour.captureScreen('chat-rate-limited');
});

test('a blocked chat and a refused message', async ({ server, startTour, t }) => {
  const { employer, job } = await publishTourJob(server, 'Korrier në fundjavë');
  const seeker = await createSeeker(server);
  const seekerTour = await startTour(seeker);
  await openJobChat(seekerTour, t, job);
  await submitMessage(seekerTour, t, QUESTION);
  await seekerTour.page.getByRole('img', { name: t('chat.status.sent') }).waitFor();

  await seekerTour.network.setMode('offline');
  await submitMessage(seekerTour, t, 'Mund të filloj që nesër.');
  await employer.api.PUT('/me/blocks/{user_id}', { params: { path: { user_id: seeker.id } } });
  await seekerTour.network.setMode('online');
  await seekerTour.waitForText(t('chat.refusedTitle'));
  await seekerTour.captureScreen('chat-refused');
  await seekerTour.tapButton(t('common.dismiss'));
  await seekerTour.waitForText(t('chat.state.blocked_by_counterpart'));
  await seekerTour.captureScreen('chat-blocked-by-counterpart');

  const tour = await startTour(employer);
  await tour.openUrl('/');
  await tour.openTab(t('chat.inbox.title'));
  await tour.tapItem('Elira Hoxha');
  await tour.waitForText(t('chat.state.blocked_by_caller'));
  await tour.captureScreen('chat-blocked-by-caller');
});

test('a hidden message and a closed chat', async ({ server, openConsolePage, startTour, t }) => {
  const { employer, job } = await publishTourJob(server, 'Shofer në Itali');
  const seeker = await createSeeker(server);
  const address = { jobId: job.id, seekerId: seeker.id };
  const tour = await startTour(seeker);
  await openJobChat(tour, t, job);
  await sendMessages(tour.page, { ...address, sender: seeker, bodies: [QUESTION] });
  await sendMessages(tour.page, {
    ...address,
    sender: employer,
    bodies: ['Po, është i lirë.', 'Duhen 200 euro për dokumentet.'],
  });
  const consolePage = await openConsolePage(`messages/${await reportLastMessage(seeker, job.id)}`);

  await applyConsoleAction(consolePage, 'Hide message');
  await tour.waitForText(t('chat.hiddenMessage'));
  await tour.captureScreen('chat-hidden-message');
  await applyConsoleAction(consolePage, 'Close conversation');
  await tour.waitForText(t('chat.state.closed'));
  await tour.captureScreen('chat-closed');
});
