import type { Page } from '@playwright/test';

import {
  CITY_IDS,
  completeSignIn,
  createSeeker,
  expect,
  generatePhoneNumber,
  readData,
  selectOption,
  signInUser,
  test,
  TRADE_IDS,
} from '../harness';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function saveEditor(page: Page): Promise<void> {
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'CV as PDF' }).waitFor();
}

test('a new number ends with a saved CV', async ({ server, openSignedOutApp }) => {
  const phone = generatePhoneNumber();
  const page = await openSignedOutApp(server);

  await test.step('sign in and set up the profile', async () => {
    await completeSignIn(page, server, phone);
    await pressButton(page, 'Continue');
    await page.getByLabel('Full name').fill('Elira Çela');
    await selectOption(page, 'City', 'Durres');
    await page.getByRole('checkbox', { name: 'Barista' }).click();
    await pressButton(page, 'See jobs');
    await page.getByRole('tab', { name: 'Profile' }).click();
  });
  await test.step('add the birth year', async () => {
    await pressButton(page, 'Edit');
    await page.getByLabel('Year of birth').fill('2002');
    await saveEditor(page);
  });
  await test.step('add a current job', async () => {
    await pressButton(page, 'Add experience');
    await page.getByLabel('Job title').fill('Bariste');
    await page.getByLabel('Employer').fill('Kafe Era');
    await page.getByRole('switch', { name: 'I work here now' }).click();
    await pressButton(page, /^From/);
    await pressButton(page, /choose another year/);
    await page.getByRole('radio', { name: '2024' }).click();
    await page.getByRole('radio', { name: 'May' }).click();
    await saveEditor(page);
  });
  await test.step('add a suggested and a typed skill', async () => {
    await pressButton(page, 'Edit skills');
    await pressButton(page, 'Latte art');
    await page.getByLabel('Add a skill').fill('Arkë');
    await saveEditor(page);
  });
  await test.step('add a language', async () => {
    await pressButton(page, 'Edit languages');
    await pressButton(page, 'Italian');
    await page.getByRole('radio', { name: 'Fluent' }).click();
    await saveEditor(page);
  });
  await test.step('set the type of work and the minimum pay', async () => {
    await pressButton(page, 'Edit the work I want');
    await page.getByRole('checkbox', { name: 'Seasonal' }).click();
    await page.getByLabel('Minimum monthly pay').fill('60.000');
    await saveEditor(page);
  });

  const { api } = await signInUser(server, phone);
  expect(await readData(api.GET('/me/profile'))).toEqual({
    full_name: 'Elira Çela',
    birth_year: 2002,
    city_id: CITY_IDS.durres,
    experiences: [{ title: 'Bariste', employer: 'Kafe Era', start_month: '2024-05-01' }],
    skills: ['Latte art', 'Arkë'],
    languages: [{ code: 'it', level: 'fluent' }],
    desired_trades: [TRADE_IDS.barista],
    desired_types: ['seasonal'],
    min_pay_all: 60_000,
  });
});

test('profile setup can be skipped', async ({ server, openSignedOutApp }) => {
  const page = await openSignedOutApp(server);
  await completeSignIn(page, server, generatePhoneNumber());
  await pressButton(page, 'Continue');

  await pressButton(page, 'Later');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: 'Create my CV' })).toBeVisible();
});

test('markup in a name stays text in the exported CV', async ({ server, openApp }) => {
  const fullName = 'Ana <b>Çela</b> & Co';
  const page = await openApp(await createSeeker(server, { full_name: fullName }));
  await page.getByRole('tab', { name: 'Profile' }).click();

  await pressButton(page, 'CV as PDF');

  await expect(page.frameLocator('#pdf-document').locator('h1')).toHaveText(fullName);
});
