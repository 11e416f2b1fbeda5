import type { Page } from '@playwright/test';

import { CITY_IDS, createEmployer, createSeeker, expect, publishJob, test } from '../harness';

const VLORE_POSITION = { latitude: 40.46012, longitude: 19.48377 };

/** The list recycles its rows, so their order in the document is not their order on the screen. */
function getCardTop(page: Page, title: string): Promise<number> {
  return page
    .getByRole('button', { name: new RegExp(`${title}.*ALL`) })
    .evaluate((card) => card.getBoundingClientRect().top);
}

test('the device position moves nearby jobs to the top of the feed', async ({
  startServer,
  openApp,
}) => {
  const server = await startServer();
  const employer = await createEmployer(server);
  await publishJob(employer, { title: 'Kamarier', city_id: CITY_IDS.vlore });
  await publishJob(employer, { title: 'Shofer', city_id: CITY_IDS.tirana });
  const page = await openApp(await createSeeker(server), { geolocation: VLORE_POSITION });
  const firstCardTop = await getCardTop(page, 'Shofer');

  await page.getByRole('button', { name: 'Location: Tirana' }).click();
  await page.context().grantPermissions(['geolocation']);
  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByText('Vlore · 1.1 km')).toBeVisible();
  await expect.poll(() => getCardTop(page, 'Kamarier')).toBe(firstCardTop);
});

test('a granted permission is used from launch', async ({ server, openApp }) => {
  const page = await openApp(await createSeeker(server), {
    geolocation: VLORE_POSITION,
    permissions: ['geolocation'],
  });

  await expect(page.getByRole('button', { name: 'Location: Vlore' })).toBeVisible();
});
