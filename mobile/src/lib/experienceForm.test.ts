import { i18n } from '../i18n';
import {
  createExperienceFormSchema,
  createExperienceFormValues,
  type ExperienceFormValues,
} from './experienceForm';

const CURRENT_JOB = { title: 'Bariste', employer: 'Kafe Era', start_month: '2025-05-01' };

function parseForm(changes: Partial<ExperienceFormValues>) {
  const values = createExperienceFormValues({ ...CURRENT_JOB, end_month: '2026-10-01' });
  return createExperienceFormSchema(i18n.t).safeParse({ ...values, ...changes });
}

describe('the experience form', () => {
  it('requires a title and both months', () => {
    const { error } = parseForm(createExperienceFormValues());

    const actual = error?.issues.flatMap((issue) => issue.path);

    expect(actual).toEqual(['title', 'start_month', 'end_month']);
  });

  it('refuses an end before the start', () => {
    const { error } = parseForm({ end_month: '2025-04-01' });

    expect(error?.issues).toMatchObject([{ message: 'The end can’t be before the start.' }]);
  });

  it('accepts a job that started and ended in the same month', () => {
    expect(parseForm({ end_month: '2025-05-01' }).success).toBe(true);
  });

  it('drops the end month of a current job', () => {
    expect(parseForm({ isCurrent: true }).data).toStrictEqual(CURRENT_JOB);
  });

  it('shows an entry without an end month as current', () => {
    expect(createExperienceFormValues(CURRENT_JOB).isCurrent).toBe(true);
  });
});
