import type { BrowserContextOptions, Page } from '@playwright/test';

import { getSmsCode } from './control';
import type { ServerProcess } from './serverProcess';
import { SEEDED_PHONES } from './users';

/** Requests a code for `phone` in a form of the console or the website, and types it. */
export async function fillCodeForm(
  page: Page,
  server: ServerProcess,
  phone: string,
): Promise<void> {
  await page.getByLabel('Phone number').fill(phone.replace('+355', '0'));
  await page.getByRole('button', { name: 'Send me a code' }).click();
  const codeField = page.getByLabel('Code from the SMS');
  await codeField.waitFor();
  await codeField.fill(await getSmsCode(server, phone));
}

/** Opens the moderator console and signs in with the moderator test login. */
export async function openConsole(
  openPage: (options: BrowserContextOptions) => Promise<Page>,
  server: ServerProcess,
): Promise<Page> {
  const page = await openPage({ baseURL: `${server.apiUrl}/console` });
  await fillCodeForm(page, server, SEEDED_PHONES.moderator);
  await page.getByRole('button', { name: 'Sign in' }).click();
  return page;
}

/** Opens the action labelled `label` on a console page and confirms it. */
export async function applyConsoleAction(
  page: Page,
  label: string,
  reason?: string,
): Promise<void> {
  await page.getByText(label, { exact: true }).click();
  if (reason) {
    await page.getByLabel('Reason').selectOption(reason);
  }
  await page.getByRole('button', { name: 'Confirm' }).click();
  await page.getByText(label, { exact: true }).waitFor({ state: 'detached' });
}
