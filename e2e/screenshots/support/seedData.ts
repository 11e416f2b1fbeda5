import { readData, type TestUser } from '../../harness';

/** The employer test login's company and jobs. */
export const HOTEL_NAME = 'Hotel Vala';
export const JOB_TITLES = {
  withGallery: 'Recepsionist/e për sezonin',
  draft: 'Barist për pishinën',
};

export async function findJobId(employer: TestUser, title: string): Promise<string> {
  const { items } = await readData(employer.api.GET('/me/jobs'));
  const job = items.find((item) => item.title === title);
  if (!job) {
    throw new Error(`the employer has no job with the title "${title}"`);
  }
  return job.id;
}
