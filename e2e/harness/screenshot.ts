import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from './paths';

/** Writes `screenshots/output/<name>.png` once two consecutive captures are equal. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const filePath = path.join(SCREENSHOT_DIRECTORY, `${name}.png`);
  let previous = await page.screenshot({ animations: 'disabled' });

  async function isUnchanged(): Promise<boolean> {
    const current = await page.screenshot({ path: filePath, animations: 'disabled' });
    const isEqual = current.equals(previous);
    previous = current;
    return isEqual;
  }

  await expect.poll(isUnchanged, { message: `"${name}" stops changing` }).toBe(true);
}
