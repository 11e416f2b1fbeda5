import {
  createEmployer,
  createSeeker,
  expect,
  fillJobForm,
  getCard,
  readData,
  selectOption,
  test,
} from '../harness';

const TITLE = 'Kamarier për verandën';

test('acceptance check 3: a first job appears as open and in a seeker’s feed', async ({
  startServer,
  openApp,
}) => {
  const server = await startServer();
  const employerPage = await openApp(await createEmployer(server));
  await fillJobForm(employerPage, { title: TITLE, payMin: '60,000', payMax: '80,000' });
  await selectOption(employerPage, 'City', 'Durres');

  await employerPage.getByRole('button', { name: 'Publish' }).click();
  await employerPage.getByRole('button', { name: 'Go to your jobs' }).click();

  await expect(getCard(employerPage, TITLE)).toContainText('Open');
  const seekerPage = await openApp(await createSeeker(server));
  const feedCard = getCard(seekerPage, TITLE);
  await expect(feedCard).toContainText('Durres');
  await expect(feedCard).toContainText('60,000–80,000');
});

test('acceptance check 4: a minimum above the maximum blocks publishing', async ({
  server,
  openApp,
}) => {
  const employer = await createEmployer(server);
  const page = await openApp(employer);
  await fillJobForm(page, { title: TITLE, payMin: '90,000', payMax: '50,000' });

  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByText('The minimum can’t be higher than the maximum.')).toBeInViewport();
  expect((await readData(employer.api.GET('/me/jobs'))).items).toEqual([]);
});

test('a job published offline opens when the connection returns', async ({ server, openApp }) => {
  const page = await openApp(await createEmployer(server));
  const jobCard = getCard(page, TITLE);
  await fillJobForm(page, { title: TITLE });
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('button', { name: 'Go to your jobs' }).click();
  await expect(jobCard).toContainText('Waiting for connection');

  await page.context().setOffline(false);

  await expect(jobCard).toContainText('Open');
});
