// `npm run dev`: starts the dev server, then Metro for a phone and the browser preview.
import { spawn, spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { concurrently } from 'concurrently';

const API_PORT = (process.env.HTTP_ADDRESS ?? ':8080').split(':').at(-1);
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const POLL_INTERVAL_MS = 250;

const LOCAL_API_URL = `http://localhost:${API_PORT}`;
const PHONE_API_URL = process.env.EXPO_PUBLIC_API_URL ?? `http://${getLanAddress()}:${API_PORT}`;
const PHONE_HOSTNAME = new URL(PHONE_API_URL).hostname;

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? 'localhost';
}

async function waitUntilReady(url) {
  while (!(await fetch(url).catch(() => undefined))?.ok) {
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Runs a built binary, since `go run` does not pass signals on to the program. */
function startServer() {
  const options = { cwd: 'server', stdio: ['ignore', 'inherit', 'inherit'] };
  const build = spawnSync('go', ['build', '-o', 'bin/', './dev'], options);
  if (build.error) {
    console.error(`Cannot run "go". Install Go and add it to PATH. (${build.error.message})`);
  }
  if (build.status !== 0) {
    process.exit(1);
  }
  const env = { PUBLIC_URL: PHONE_API_URL, ...process.env };
  return spawn(resolve('server/bin/dev'), { ...options, env });
}

function startBundlers() {
  const metro = {
    name: 'metro',
    command: `expo start --port ${METRO_PORT}`,
    cwd: resolve('mobile'),
    env: {
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: PHONE_API_URL,
      REACT_NATIVE_PACKAGER_HOSTNAME: PHONE_HOSTNAME,
    },
    // Expo prints its QR code and reads its shortcut keys only when it has the terminal.
    raw: true,
  };
  const preview = {
    name: 'preview',
    command: `expo start --localhost --port ${PREVIEW_PORT}`,
    cwd: resolve('dev/preview'),
    env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: LOCAL_API_URL },
  };
  return concurrently([metro, preview], {
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  });
}

function printSummary() {
  console.log(`
Zanat is running. Ctrl-C stops it.

  Browser   http://localhost:${PREVIEW_PORT}/phone.html
  Phone     exp://${PHONE_HOSTNAME}:${METRO_PORT} in Expo Go, or scan the QR code
  API       ${PHONE_API_URL}
  Console   ${LOCAL_API_URL}/console
  Logins    seeker 069 000 0001, employer 069 000 0002, moderator 069 000 0003; code 123456
`);
}

const server = startServer();
let bundlers;

// Every shutdown goes through the server's exit, so that no child outlives this process.
server.on('exit', async (exitCode) => {
  bundlers?.commands.forEach((command) => command.kill());
  await Promise.allSettled([bundlers?.result]);
  process.exit(exitCode || process.exitCode);
});
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => server.kill());
}

await waitUntilReady(`${LOCAL_API_URL}/readyz`);
bundlers = startBundlers();
bundlers.result
  .catch(() => {
    process.exitCode = 1;
  })
  .finally(() => server.kill());

await waitUntilReady(`http://localhost:${METRO_PORT}/status`);
await waitUntilReady(`http://localhost:${PREVIEW_PORT}/status`);
printSummary();
