import { buildCompany, buildJobInput } from '../../dev/testing/fixtures';
import { i18n } from '../i18n';
import { createJobFormSchema } from './jobFormSchema';
import { convertInputToValues, type JobFormValues } from './jobFormValues';

function listInvalidFields(changes: Partial<JobFormValues>) {
  const source = { jobId: 'job', input: buildJobInput(), company: buildCompany() };
  const values = { ...convertInputToValues(source, i18n.t), ...changes };
  const result = createJobFormSchema(i18n.t).safeParse(values);
  return result.error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

const NO_PAY = { payMin: '', payMax: '' };

it.each<[string, Partial<JobFormValues>]>([
  ['two amounts', { payMin: '60 mijë', payMax: '80.000 lekë' }],
  ['equal amounts', { payMin: '60000', payMax: '60000' }],
  ['negotiable pay without amounts', { ...NO_PAY, isNegotiable: true }],
  ['negotiable pay with amounts', { isNegotiable: true }],
  ['a title of 80 emoji', { title: '🍕'.repeat(80) }],
  ['an empty draft', { ...NO_PAY, title: '', description: '', isDraft: true }],
  ['a draft with one amount', { payMax: '', isDraft: true }],
])('accepts %s', (_name, changes) => {
  expect(listInvalidFields(changes)).toEqual([]);
});

it.each<[string, Partial<JobFormValues>, string[]]>([
  ['a minimum above the maximum', { payMin: '90000', payMax: '50000' }, ['payMin', 'payMax']],
  ['neither amounts nor negotiable pay', NO_PAY, ['payMin', 'payMax']],
  ['one amount, even if negotiable', { payMax: '', isNegotiable: true }, ['payMax']],
  ['an amount below 10,000', { payMin: '9999' }, ['payMin']],
  ['an amount in euros, even in a draft', { payMax: '800 €', isDraft: true }, ['payMax']],
  ['a title of 2 characters', { title: ' ab ' }, ['title']],
  ['a title of 81 characters', { title: 'a'.repeat(81) }, ['title']],
  ['a description of 29 characters', { description: 'ë'.repeat(29) }, ['description']],
  ['a description of 5,001 characters', { description: 'a'.repeat(5001) }, ['description']],
  ['an area of 61 characters', { area: 'a'.repeat(61) }, ['area']],
  ['requirements of 5,001 characters', { requirements: 'a'.repeat(5001) }, ['requirements']],
])('refuses %s', (_name, changes, expected) => {
  expect(listInvalidFields(changes)).toEqual(expected);
});
