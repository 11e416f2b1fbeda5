import type { Locator, Page } from '@playwright/test';

/** The pressable card or row that contains `text`. */
export function getCard(page: Page, text: string): Locator {
  return page.getByRole('button').filter({ hasText: text });
}

/** Ignores the same text on a screen that is hidden below the visible one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
