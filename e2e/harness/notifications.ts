import type { Locator, Page } from '@playwright/test';

import type { PermissionState } from '../../mobile/src/dependencies';

/** A page starts with `blocked`, so that neither a banner nor the app's explanation covers it. */
export async function setNotificationPermission(
  page: Page,
  permission: PermissionState,
): Promise<void> {
  await page.evaluate(
    (value) => localStorage.setItem('preview.notificationPermission', value),
    permission,
  );
}

/** The system banner whose title or body contains `text`. A click on it is a notification tap. */
export function getNotification(page: Page, text: string | RegExp): Locator {
  return page.getByRole('log', { name: 'System banners' }).getByRole('button', { name: text });
}
