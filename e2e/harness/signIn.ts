import type { Page } from '@playwright/test';

import { getSmsCode } from './control';
import type { ServerProcess } from './serverProcess';

/** Submits the E.164 number `phone` on the sign-in screen, and returns the code of the SMS. */
export async function requestCodeInApp(
  page: Page,
  server: ServerProcess,
  phone: string,
): Promise<string> {
  await page.getByLabel('Phone number').fill(phone.replace('+355', '0'));
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  return getSmsCode(server, phone);
}

export async function completeSignIn(
  page: Page,
  server: ServerProcess,
  phone: string,
): Promise<void> {
  const code = await requestCodeInApp(page, server, phone);
  await page.getByLabel('6-digit code').fill(code);
}
