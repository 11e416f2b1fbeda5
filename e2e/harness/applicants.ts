import type { Page } from '@playwright/test';

import { getCard } from './locators';

/** Opens the CV of the applicant named `name` from the employer's list of jobs. */
export async function openApplicant(page: Page, jobTitle: string, name: string): Promise<void> {
  await getCard(page, jobTitle).click();
  await page.getByText(name).click();
}

/** Opens the interview form of the applicant whose CV is visible. */
export async function openInterviewForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Change stage' }).click();
  await page.getByRole('button', { name: 'Move to interview' }).click();
}
