import { createEmployer, createSeeker, expect, openSetting, readData, test } from '../harness';

test('the chosen language survives a restart', async ({ server, openApp }) => {
  const page = await openApp(await createSeeker(server));
  await openSetting(page, 'Language');
  await page.getByRole('radio', { name: 'Shqip' }).click();
  await page.getByRole('heading', { name: 'Cilësimet' }).waitFor();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Profili' })).toBeVisible();
});

test('the account takes the language of the device', async ({ server, openApp }) => {
  const seeker = await createSeeker(server);

  await openApp(seeker, { locale: 'sq' });

  await expect.poll(() => readData(seeker.api.GET('/me'))).toMatchObject({ locale: 'sq' });
});

test('signing out returns to the sign-in screen', async ({ server, openApp }) => {
  const page = await openApp(await createSeeker(server));
  await openSetting(page, 'Sign out');

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Phone number')).toBeVisible();
});

test('the role switch replaces the tabs', async ({ server, openApp }) => {
  const page = await openApp(await createEmployer(server));
  await page.getByRole('tab', { name: 'Company' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Switch to job seeker' }).click();

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Company' })).toBeHidden();
});
