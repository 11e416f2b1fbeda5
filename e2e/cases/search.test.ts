import type { Locator, Page } from '@playwright/test';

import {
  CITY_IDS,
  createEmployer,
  createSeeker,
  expect,
  getCard,
  publishJob,
  test,
} from '../harness';

function getResultRows(page: Page): Locator {
  return page.getByRole('button', { name: /60,000–80,000 ALL/ });
}

test('acceptance check 5: the city filter lists only the jobs in Vlore', async ({
  startServer,
  openApp,
}) => {
  const server = await startServer();
  const employer = await createEmployer(server);
  await publishJob(employer, { title: 'Kamarier', city_id: CITY_IDS.vlore });
  await publishJob(employer, { title: 'Shofer', city_id: CITY_IDS.tirana });
  await publishJob(employer, { title: 'Kuzhinier', city_id: CITY_IDS.vlore });
  await publishJob(employer, { title: 'Shitëse', city_id: CITY_IDS.durres });
  const page = await openApp(await createSeeker(server));

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Vlore' }).click();
  await page.getByRole('button', { name: 'Show 2 jobs' }).click();

  await expect(getResultRows(page)).toHaveText([/Vlore/, /Vlore/]);
  await expect(getCard(page, 'Kamarier')).toBeVisible();
  await expect(getCard(page, 'Kuzhinier')).toBeVisible();
});

test('an English role name finds the Albanian job while typing', async ({
  startServer,
  openApp,
}) => {
  const server = await startServer();
  const employer = await createEmployer(server);
  await publishJob(employer, { title: 'Kërkohen kamarierë' });
  await publishJob(employer, { title: 'Kuzhinier' });
  const page = await openApp(await createSeeker(server));

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').pressSequentially('waiter');

  await expect(getResultRows(page)).toHaveText([/Kërkohen kamarierë/]);
});
