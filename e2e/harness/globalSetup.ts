import { exec } from 'node:child_process';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';

import { PREVIEW_BUILD_DIRECTORY, PREVIEW_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { listenOnFreePort } from './ports';
import { createPreviewServer } from './previewServer';

const runCommand = promisify(exec);

async function buildPreview(): Promise<void> {
  if (process.env.SKIP_PREVIEW_BUILD && existsSync(PREVIEW_BUILD_DIRECTORY)) {
    return;
  }
  // Metro's default is a single worker on 2 cores.
  await runCommand(`npm run build -- --no-minify --max-workers ${availableParallelism()}`, {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}

async function buildServer(): Promise<void> {
  await runCommand('go build -o bin/ ./dev', { cwd: SERVER_DIRECTORY });
}

/** Builds what all workers share and serves the preview. Returns the teardown. */
export default async function setUpRun(): Promise<() => void> {
  await Promise.all([buildPreview(), buildServer()]);

  const previewServer = createPreviewServer();
  process.env.PREVIEW_URL = `http://${await listenOnFreePort(previewServer)}`;
  return () => previewServer.close();
}
