import type { Page } from '@playwright/test';

import { submitMessage } from './chat';

/** Opens the "…" menu of the visible screen and selects the action named `name`. */
export async function selectMenuAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'More options', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Completes the open report form and leaves its confirmation. */
export async function submitReportForm(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'It looks like a scam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
}

/** Opens a seeker's chat about a job and sends `text`. */
export async function startChatInApp(page: Page, jobId: string, text: string): Promise<void> {
  await page.goto(`/j/${jobId}`);
  await page.getByRole('button', { name: 'Message' }).click();
  await submitMessage(page, text);
}
