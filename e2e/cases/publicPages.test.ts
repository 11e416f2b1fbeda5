import { createEmployer, createSeeker, expect, fillCodeForm, publishJob, test } from '../harness';

test('a shared job links to the app without JavaScript', async ({ server, openPage }) => {
  const job = await publishJob(await createEmployer(server));

  const page = await openPage({
    baseURL: `${server.apiUrl}/j/${job.id}`,
    javaScriptEnabled: false,
  });

  await expect(page.getByRole('heading', { name: job.title })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Apply in the app' })).toHaveAttribute(
    'href',
    `zanat://j/${job.id}`,
  );
});

test('the content security policy allows the stylesheet', async ({ server, openPage }) => {
  const page = await openPage({ baseURL: `${server.apiUrl}/terms` });

  await expect(page.locator('body')).toHaveCSS('font-family', /^Inter/);
});

test('the longest title fits a 320 px screen', async ({ server, openPage }) => {
  const viewport = { width: 320, height: 568 };
  const job = await publishJob(await createEmployer(server), { title: 'W'.repeat(80) });

  const page = await openPage({ baseURL: `${server.apiUrl}/j/${job.id}`, viewport });

  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', viewport.width);
});

test('the chosen language carries over to the next page', async ({ server, openPage }) => {
  const page = await openPage({ baseURL: `${server.apiUrl}/privacy`, locale: 'sq' });

  await page.getByRole('link', { name: 'English' }).click();
  await page.getByRole('link', { name: 'Terms of use' }).click();

  await expect(page.getByRole('heading', { name: 'Terms of use' })).toBeVisible();
});

test('a user deletes their account on the web', async ({ server, openPage }) => {
  const seeker = await createSeeker(server);
  const page = await openPage({ baseURL: `${server.apiUrl}/delete-account` });

  await fillCodeForm(page, server, seeker.session.user.phone);
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(seeker.api.GET('/me')).rejects.toThrow('responded with 401');
});
