import type { NotificationPayload, Push } from '../../mobile/src/api/schema';
import { checkResponseStatus } from './apiClient';
import type { ServerProcess } from './serverProcess';

async function sendControlRequest(
  server: ServerProcess,
  path: string,
  options?: RequestInit,
): Promise<Response> {
  const response = await fetch(server.controlUrl + path, options);
  await checkResponseStatus(response);
  return response;
}

/** Returns the last sign-in code that was sent to the E.164 number `phone`. */
export async function getSmsCode(server: ServerProcess, phone: string): Promise<string> {
  const response = await sendControlRequest(server, `/sms/${phone}`);
  const { code } = (await response.json()) as { code: string };
  return code;
}

export async function listPushes(
  server: ServerProcess,
  userId: string,
): Promise<NotificationPayload[]> {
  const response = await sendControlRequest(server, `/pushes/${userId}`);
  const { items } = (await response.json()) as { items: Push[] };
  return items.map((push) => push.payload);
}

/** The clock cannot move back, so `server` must come from the `startServer` fixture. */
export async function advanceClock(server: ServerProcess, durationSeconds: number): Promise<void> {
  await sendControlRequest(server, '/clock/advance', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ duration_seconds: durationSeconds }),
  });
}

export async function runDueTasks(server: ServerProcess): Promise<void> {
  await sendControlRequest(server, '/tasks/run', { method: 'POST' });
}
