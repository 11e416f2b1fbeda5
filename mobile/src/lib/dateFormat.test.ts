import { i18n } from '../i18n';
import {
  formatCountdown,
  formatDate,
  formatDayAndTime,
  formatMonthCount,
  formatRelativeTime,
  formatRelativeTimeAfterVerb,
  formatShortMonth,
  formatWeekday,
} from './dateFormat';

const en = i18n.getFixedT('en');
const sq = i18n.getFixedT('sq');
const NOW = '2027-01-12T15:00:00+01:00';

describe('formatRelativeTime', () => {
  it.each([
    ['2027-01-12T14:59:30+01:00', 'just now', 'pak më parë'],
    ['2027-01-12T14:55:00+01:00', '5 min ago', '5 min më parë'],
    ['2027-01-12T00:30:00+01:00', '14 h ago', '14 orë më parë'],
    ['2027-01-11T23:30:00+01:00', 'yesterday', 'dje'],
    ['2027-01-10T23:30:00+01:00', '2 days ago', '2 ditë më parë'],
    ['2026-11-28T12:00:00+01:00', '28 November 2026', '28 nëntor 2026'],
  ])('formats %s as "%s" and "%s"', (instant, ...expected) => {
    const actual = [en, sq].map((t) => formatRelativeTime(instant, t, NOW));

    expect(actual).toEqual(expected);
  });

  it('keeps minutes for an instant just before midnight', () => {
    const actual = formatRelativeTime('2027-01-11T23:55:00+01:00', en, '2027-01-12T00:05:00+01:00');

    expect(actual).toBe('10 min ago');
  });

  it('treats a future instant as now', () => {
    expect(formatRelativeTime('2027-01-13T15:00:00+01:00', en, NOW)).toBe('just now');
  });
});

it('omits the current year from a date', () => {
  expect(formatDate(NOW, sq, NOW)).toBe('12 janar');
});

it('gives the day and the 24-hour time in Tirana', () => {
  expect(formatDayAndTime('2027-01-12T23:05:00Z', en, NOW)).toBe('tomorrow, 00:05');
});

it('names the weekday', () => {
  expect(formatWeekday(NOW, sq)).toBe('e martë');
});

it('keeps the month of a date without a time', () => {
  expect(formatShortMonth('2025-05-01', sq)).toBe('maj 2025');
});

it.each([
  [-3, '0 s'],
  [41.2, '42 s'],
  [582, '9 min 42 s'],
  [600, '10 min'],
  [3630, '1 h'],
  [11_100, '3 h 5 min'],
])('formats a countdown of %d seconds as "%s"', (seconds, expected) => {
  expect(formatCountdown(seconds, en)).toBe(expected);
});

it.each([
  [6, '6 muaj'],
  [18, '1 vit 6 muaj'],
  [36, '3 vjet'],
])('formats %d months as "%s"', (monthCount, expected) => {
  expect(formatMonthCount(monthCount, sq)).toBe(expected);
});

it.each([
  ['2027-01-09T12:00:00Z', '3 ditë më parë'],
  ['2026-12-03T12:00:00Z', 'më 3 dhjetor 2026'],
])('formats %s after a verb as "%s"', (instant, expected) => {
  expect(formatRelativeTimeAfterVerb(instant, sq, NOW)).toBe(expected);
});
