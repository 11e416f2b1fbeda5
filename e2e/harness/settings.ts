import type { Page } from '@playwright/test';

/** Presses the row named `name` in a seeker's Settings. */
export async function openSetting(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}
