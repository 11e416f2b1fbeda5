import { CITY_IDS, createEmployer, createSeeker, expect, publishJob, test } from '../harness';

const VLORE_POSITION = { latitude: 40.46012, longitude: 19.48377 };

test('the device position moves nearby jobs to the top of the feed', async ({
  startServer,
  openApp,
}) => {
  const server = await startServer();
  const employer = await createEmployer(server);
  await publishJob(employer, { title: 'Kamarier', city_id: CITY_IDS.vlore });
  await publishJob(employer, { title: 'Shofer', city_id: CITY_IDS.tirana });
  const page = await openApp(await createSeeker(server), { geolocation: VLORE_POSITION });
  const cards = page.getByRole('button', { name: /60,000–80,000/ });
  await expect(cards).toHaveText([/Shofer/, /Kamarier/]);

  await page.getByRole('button', { name: 'Location: Tirana' }).click();
  await page.context().grantPermissions(['geolocation']);
  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(cards).toHaveText([/Kamarier.*1\.1\skm/, /Shofer/]);
});

test('a granted permission is used from launch', async ({ server, openApp }) => {
  const page = await openApp(await createSeeker(server), {
    geolocation: VLORE_POSITION,
    permissions: ['geolocation'],
  });

  await expect(page.getByRole('button', { name: 'Location: Vlore' })).toBeVisible();
});
