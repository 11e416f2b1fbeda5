import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { ClientFrame, ServerEvent } from '../../mobile/src/api/schema';
import type { OpenApp } from './fixtures';
import { createJobFixture } from './jobs';
import type { ServerProcess } from './serverProcess';
import type { TestUser } from './users';

interface MessageOptions {
  sender: TestUser;
  jobId: string;
  seekerId: string;
  bodies: string[];
}

/** Sends messages on a socket of their own. `page` only supplies the WebSocket that Node 20 lacks. */
export async function sendMessages(page: Page, options: MessageOptions): Promise<void> {
  const { sender, jobId, seekerId, bodies } = options;
  const url = `${sender.server.apiUrl.replace('http', 'ws')}/ws`;
  const frames: ClientFrame[] = [{ type: 'session:authenticate', token: sender.session.token }];
  for (const body of bodies) {
    frames.push({
      type: 'message:send',
      id: randomUUID(),
      job_id: jobId,
      seeker_id: seekerId,
      body,
    });
  }
  await page.evaluate(exchangeFrames, { url, frames });
}

/** Runs in the browser. Sends each frame after the reply to the previous one. */
function exchangeFrames({ url, frames }: { url: string; frames: ClientFrame[] }): Promise<void> {
  return new Promise((resolve, reject) => {
    const socket = new WebSocket(url);
    const sendNextFrame = (): void => {
      if (frames.length > 0) {
        socket.send(JSON.stringify(frames.shift()));
      } else {
        resolve();
        socket.close();
      }
    };
    socket.onopen = sendNextFrame;
    socket.onclose = ({ code }) => reject(new Error(`the socket closed with code ${code}`));
    socket.onmessage = ({ data }) => {
      const { type } = JSON.parse(data) as ServerEvent;
      if (type === 'error') {
        reject(new Error(data));
      } else if (type === 'session:ready' || type === 'message:ack') {
        sendNextFrame();
      }
    };
  });
}

/** Opens the conversation with `name` from the Inbox tab. */
export async function openChat(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await page.getByRole('button', { name }).click();
}

/** Opens a seeker's new conversation about the job whose details are visible. */
export async function openChatFromJob(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Message / }).click();
  await page.getByText('Start the conversation').waitFor();
}

export async function submitMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Write a message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Opens both sides of a new conversation, in which a new seeker has sent `text`. */
export async function openChatPages(
  openApp: OpenApp,
  server: ServerProcess,
  text: string,
): Promise<{ seekerPage: Page; employerPage: Page }> {
  const { employer, seeker, job } = await createJobFixture(server);
  const seekerPage = await openApp(seeker, { path: `/j/${job.id}` });
  const employerPage = await openApp(employer);
  await openChatFromJob(seekerPage);
  await submitMessage(seekerPage, text);
  await openChat(employerPage, 'Elira Hoxha');
  await employerPage.getByRole('textbox', { name: 'Write a message' }).waitFor();
  return { seekerPage, employerPage };
}
