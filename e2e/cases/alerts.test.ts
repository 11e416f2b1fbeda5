import type { Page } from '@playwright/test';

import {
  CITY_IDS,
  createEmployer,
  createSeeker,
  expect,
  getNotification,
  publishJob,
  setNotificationPermission,
  test,
  TRADE_IDS,
} from '../harness';

async function saveSearchWithCityFilter(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('barista');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Tirana' }).click();
  await page.getByRole('button', { name: 'No jobs match these filters' }).click();
  await page.getByText('Save as alert').click();
}

async function createAlertWithCityInText(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Create an alert' }).click();
  await page.getByLabel('Keywords').fill('barista, Tirana');
  await page.getByRole('button', { name: 'Save alert' }).click();
}

for (const [variant, createAlert] of [
  ['"barista" with the city filter', saveSearchWithCityFilter],
  ['"barista, Tirana"', createAlertWithCityInText],
] as const) {
  test(`acceptance check 6: an alert for ${variant} sends a push that opens the job`, async ({
    startServer,
    openApp,
  }) => {
    const server = await startServer();
    const page = await openApp(await createSeeker(server));
    await setNotificationPermission(page, 'requestable');
    await createAlert(page);
    await page.getByRole('button', { name: 'Turn on notifications' }).click();

    const job = await publishJob(await createEmployer(server), {
      title: 'Bariste për mëngjesin',
      trade_id: TRADE_IDS.barista,
      city_id: CITY_IDS.tirana,
    });
    await getNotification(page, job.title).click();

    await expect(page.getByRole('heading', { name: job.title })).toBeVisible();
    await expect(page.getByText(job.description)).toBeVisible();
  });
}
