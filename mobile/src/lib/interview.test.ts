import { buildInterview, buildTimestamp } from '../../dev/testing/fixtures';
import { i18n } from '../i18n';
import { formatInterviewPreview, formatInterviewTime, listPossibleAnswers } from './interview';

const sq = i18n.getFixedT('sq');
const interview = buildInterview({ starts_at: '2027-01-12T09:30:00Z' });

it('formats the weekday, date and time in Albania', () => {
  expect(formatInterviewTime(interview, sq)).toMatch(/^E martë 12 janar.*, 10:30$/);
});

it.each([
  ['2027-01-11', 'nesër, 10:30'],
  ['2027-01-09', 'e martë, 10:30'],
  ['2027-01-05', '12 janar, 10:30'],
  ['2027-01-15', '12 janar, 10:30'],
])('previews an invitation on %s with "%s"', (today, expected) => {
  const actual = formatInterviewPreview(interview, sq, Date.parse(today));

  expect(actual).toBe(`Intervistë: ${expected}`);
});

it('offers no answer after the interview started', () => {
  expect(listPossibleAnswers(buildInterview({ starts_at: buildTimestamp(-1) }))).toEqual([]);
});
