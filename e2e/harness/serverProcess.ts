import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

import { SERVER_DIRECTORY, SERVER_EXECUTABLE } from './paths';
import { findFreeAddress } from './ports';

const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/zanat_dev';
const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

export interface ServerOptions {
  /** Loads the sample data and the test logins. */
  isSeeded?: boolean;
}

export interface ServerProcess {
  apiUrl: string;
  controlUrl: string;
  /** Stops the server and deletes its database and media. */
  stop: () => Promise<void>;
}

function createDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/zanat_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
}

/** The two listeners start independently. The control listener has no route for this check. */
async function isServerReady({ apiUrl, controlUrl }: ServerProcess): Promise<boolean> {
  try {
    await fetch(controlUrl);
    return (await fetch(`${apiUrl}/readyz`)).ok;
  } catch {
    return false;
  }
}

/** Starts the dev server on free ports, with a new database and media directory. */
export async function startServerProcess(options: ServerOptions = {}): Promise<ServerProcess> {
  const [apiAddress, controlAddress] = await Promise.all([findFreeAddress(), findFreeAddress()]);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'zanat-media-'));
  const child = spawn(SERVER_EXECUTABLE, {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: createDatabaseUrl(),
      HTTP_ADDRESS: apiAddress,
      METRICS_ADDRESS: '127.0.0.1:0',
      MEDIA_BUCKET_URL: pathToFileURL(mediaDirectory).href,
      DEV_CONTROL_ADDRESS: controlAddress,
      DEV_SEED: String(options.isSeeded ?? false),
      DEV_DROP_DATABASE: 'true',
    },
  });
  const closed = once(child, 'close');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  async function stop(): Promise<void> {
    child.kill();
    await closed;
    await rm(mediaDirectory, { recursive: true });
  }

  const server = { apiUrl: `http://${apiAddress}`, controlUrl: `http://${controlAddress}`, stop };
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isServerReady(server))) {
    if (child.exitCode !== null || Date.now() > deadlineMs) {
      await stop();
      // Another process can bind a free port while the server migrates its database.
      if (output.includes('address already in use')) {
        return startServerProcess(options);
      }
      throw new Error(`the dev server did not become ready:\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return server;
}
