import { readFile } from 'node:fs/promises';

import {
  applyToJob,
  createJobFixture,
  createSeeker,
  expect,
  getCard,
  openSetting,
  test,
} from '../harness';

test('the employer sees "Deleted user" after an applicant deletes their account', async ({
  server,
  openApp,
}) => {
  const { employer, seeker, job } = await createJobFixture(server);
  await applyToJob(seeker, job.id);
  const seekerPage = await openApp(seeker);
  await openSetting(seekerPage, 'Delete account');

  await seekerPage.getByRole('button', { name: 'Delete my account' }).click();
  await seekerPage.getByRole('button', { name: 'Delete permanently' }).click();

  await expect(seekerPage.getByLabel('Phone number')).toBeVisible();
  const employerPage = await openApp(employer);
  await getCard(employerPage, job.title).click();
  await expect(employerPage.getByText('Deleted user')).toBeVisible();
});

test('the data export is a JSON file with the user’s CV', async ({ server, openApp }) => {
  const expected = { full_name: 'Drita Çela' };
  const page = await openApp(await createSeeker(server, expected));
  const download = page.waitForEvent('download');

  await openSetting(page, 'Download my data');

  const actual: unknown = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(actual).toMatchObject({ profile: expected });
});
