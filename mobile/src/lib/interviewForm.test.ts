import { buildApplication, buildInterview, buildJobCard } from '../../dev/testing/fixtures';
import { i18n } from '../i18n';
import { createInterviewFormSchema, createInterviewFormValues } from './interviewForm';

const schema = createInterviewFormSchema(i18n.getFixedT('en'));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-20T23:30:00Z') }));
afterEach(() => jest.useRealTimers());

describe('createInterviewFormSchema', () => {
  it.each([
    ['2027-03-27', '10:30', '2027-03-27T09:30:00.000Z'],
    ['2027-03-28', '01:59', '2027-03-28T00:59:00.000Z'],
    ['2027-03-28', '03:00', '2027-03-28T01:00:00.000Z'],
    ['2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
    ['2027-10-31', '10:30', '2027-10-31T09:30:00.000Z'],
  ])('reads %s %s in Albania as %s', (date, time, expected) => {
    expect(schema.parse({ date, time, location: 'Plazh' }).starts_at).toBe(expected);
  });

  it.each([
    ['in the past', '2027-03-21', '00:15', /has passed/],
    ['that summer time skips', '2027-03-28', '02:30', /clocks jump/],
    ['more than a year away', '2028-04-01', '10:00', /within a year/],
  ])('refuses a time %s', (_description, date, time, expected) => {
    const actual = schema.safeParse({ date, time, location: 'Plazh' });

    expect(actual.error?.issues[0]?.message).toMatch(expected);
  });
});

describe('createInterviewFormValues', () => {
  it('proposes tomorrow in Albania, at the area and city of the job', () => {
    const job = buildJobCard({ area: 'Blloku', city_id: 1 });

    const actual = createInterviewFormValues(buildApplication({ job }));

    expect(actual).toEqual({ date: '2027-03-22', time: '10:00', location: 'Blloku, Tiranë' });
  });

  it('starts from the upcoming invitation', () => {
    const interview = buildInterview({ starts_at: '2027-03-29T08:30:00Z' });

    const actual = createInterviewFormValues(buildApplication({ interview }));

    expect(actual).toEqual({ date: '2027-03-29', time: '10:30', location: interview.location });
  });
});
