import type { Page } from '@playwright/test';

interface JobFormText {
  title: string;
  payMin?: string;
  payMax?: string;
}

/** Opens the form from the Post tab and fills in the fields that publishing requires. */
export async function fillJobForm(
  page: Page,
  { title, payMin = '60000', payMax = '80000' }: JobFormText,
): Promise<void> {
  await page.getByRole('tab', { name: 'Post' }).click();
  await page.getByLabel('Job title').fill(title);
  await page.getByLabel('Minimum pay').fill(payMin);
  await page.getByLabel('Maximum pay').fill(payMax);
  await page.getByLabel('Description').fill('Turni i pasdites, gjashtë ditë në javë, me një vakt.');
}

/** Selects `option` in the sheet that the field labelled `label` opens. */
export async function selectOption(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: option, exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
