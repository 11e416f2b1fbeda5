import type { Page } from '@playwright/test';

/** Opens the "…" menu of the visible screen and selects the action named `name`. */
export async function selectMenuAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'More options', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Submits the open report form. Its confirmation stays open. */
export async function submitReportForm(page: Page, reason = 'It looks like a scam'): Promise<void> {
  await page.getByRole('radio', { name: reason }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
}
