import { focusManager, onlineManager } from '@tanstack/react-query';

import { startFakeSocketServer, type FakeSocketServer } from '../../dev/testing/fakeSocketServer';
import { SocketClient, UNAUTHENTICATED_CLOSE_CODE } from './SocketClient';
import { HEARTBEAT_INTERVAL_MS, REPLY_TIMEOUT_MS } from './SocketConnection';

const FIRST_RETRY_MS = 1000;
const onUnauthenticated = jest.fn();
let server: FakeSocketServer;
let client: SocketClient;

beforeEach(async () => {
  jest.useFakeTimers();
  server = startFakeSocketServer();
  client = new SocketClient({
    apiUrl: 'https://api.zanat.test',
    token: 'secret',
    onEvent: jest.fn(),
    onUnauthenticated,
  });
  client.start();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  client.stop();
  jest.useRealTimers();
});

it('sends the token in the handshake', () => {
  expect(server.listFrames('session:authenticate')).toMatchObject([{ token: 'secret' }]);
});

it('keeps a connection whose pings are answered', async () => {
  await jest.advanceTimersByTimeAsync(10 * HEARTBEAT_INTERVAL_MS);

  expect(server.connectionCount).toBe(1);
});

it('replaces a half-open connection', async () => {
  server.isResponsive = false;

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + REPLY_TIMEOUT_MS + FIRST_RETRY_MS);

  expect(server.connectionCount).toBe(2);
});

it('rejects a message as transient when its acknowledgement times out', async () => {
  const sending = client
    .sendMessage({ type: 'message:send', id: 'id', job_id: 'job', seeker_id: 'seeker', body: 'Hi' })
    .catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS);

  expect(await sending).toHaveProperty('isTransient', true);
});

it('increases the delay between failed connections', async () => {
  server.refusalCode = 1013;
  server.closeSocket();

  await jest.advanceTimersByTimeAsync(15 * FIRST_RETRY_MS);

  expect(server.connectionCount).toBe(5);
});

it('makes no attempt while offline', async () => {
  onlineManager.setOnline(false);

  await jest.advanceTimersByTimeAsync(10 * HEARTBEAT_INTERVAL_MS);

  expect(server.connectionCount).toBe(1);
});

it('reconnects at once when the app returns to the foreground', async () => {
  focusManager.setFocused(false);

  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.connectionCount).toBe(2);
});

it('ends the session when the handshake after a revocation is refused', async () => {
  server.refusalCode = UNAUTHENTICATED_CLOSE_CODE;

  server.closeSocket(UNAUTHENTICATED_CLOSE_CODE);
  await jest.advanceTimersByTimeAsync(10 * FIRST_RETRY_MS);

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
});

it('stays disconnected after stop', async () => {
  server.closeSocket();

  client.stop();
  await jest.advanceTimersByTimeAsync(10 * HEARTBEAT_INTERVAL_MS);

  expect(server.connectionCount).toBe(1);
});
