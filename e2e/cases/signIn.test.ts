import type { Page } from '@playwright/test';

import { MINUTE_MS } from '../../mobile/src/lib/timeZone';
import {
  completeSignIn,
  createSeeker,
  expect,
  generatePhoneNumber,
  requestCodeInApp,
  test,
  type ServerProcess,
} from '../harness';

const LOCK_MESSAGE = /wrong code 5 times\.\s+Try again in (9|10)\smin/;

async function enterFiveWrongCodes(page: Page, server: ServerProcess): Promise<void> {
  const code = await requestCodeInApp(page, server, generatePhoneNumber());
  const wrongCode = code === '000000' ? '111111' : '000000';
  const codeInput = page.getByLabel('6-digit code');
  for (let attempt = 1; attempt <= 5; attempt += 1) {
    await expect(codeInput).toBeEmpty();
    await codeInput.fill(wrongCode);
  }
}

test('acceptance check 1: a new number with the correct code reaches Role choice', async ({
  server,
  openSignedOutApp,
}) => {
  const page = await openSignedOutApp(server);

  await completeSignIn(page, server, generatePhoneNumber());

  await expect(page.getByRole('heading', { name: 'What are you looking for?' })).toBeVisible();
});

test('acceptance check 2: five wrong codes lock the input for 10 minutes', async ({
  server,
  openSignedOutApp,
}) => {
  const page = await openSignedOutApp(server);
  const codeInput = page.getByLabel('6-digit code');
  const lockTimeMs = Date.now();
  await page.clock.setFixedTime(lockTimeMs);

  await enterFiveWrongCodes(page, server);

  await expect(page.getByRole('alert')).toHaveText(LOCK_MESSAGE);
  await expect(codeInput).not.toBeEditable();

  await page.clock.setFixedTime(lockTimeMs + 9 * MINUTE_MS);
  await expect(page.getByRole('alert')).toHaveText(/Try again in (1\smin|\d+\ss)/);
  await expect(codeInput).not.toBeEditable();

  await page.clock.setFixedTime(lockTimeMs + 10 * MINUTE_MS);
  await expect(codeInput).toBeEditable();
});

test('the lock survives a restart', async ({ server, openSignedOutApp }) => {
  const page = await openSignedOutApp(server);
  await enterFiveWrongCodes(page, server);
  await page.getByText(LOCK_MESSAGE).waitFor();

  await page.reload();

  await expect(page.getByRole('alert')).toHaveText(LOCK_MESSAGE);
});

test('the first code works after going back and submitting the same number', async ({
  server,
  openSignedOutApp,
}) => {
  const phone = generatePhoneNumber();
  const page = await openSignedOutApp(server);
  const firstCode = await requestCodeInApp(page, server, phone);
  await page.getByRole('button', { name: 'Change number' }).click();

  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill(firstCode);

  await expect(page.getByRole('heading', { name: 'What are you looking for?' })).toBeVisible();
});

test('a returning seeker goes straight to the tabs', async ({ server, openSignedOutApp }) => {
  const seeker = await createSeeker(server);
  const page = await openSignedOutApp(server);

  await completeSignIn(page, server, seeker.session.user.phone);

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('the language chip translates the sign-in screen', async ({ server, openSignedOutApp }) => {
  const page = await openSignedOutApp(server);

  await page.getByRole('button', { name: 'English' }).click();
  await page.getByRole('radio', { name: 'Shqip' }).click();

  await expect(page.getByRole('heading', { name: 'Gjej punë afër teje' })).toBeVisible();
});
