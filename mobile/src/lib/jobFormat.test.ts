import { buildJobCard } from '../../dev/testing/fixtures';
import { i18n } from '../i18n';
import { formatClosingNotice, formatJobLocation } from './jobFormat';

const en = i18n.getFixedT('en');
const NOW = '2027-01-12T15:00:00+01:00';

it.each([
  ['2027-01-12T23:00:00+01:00', 'Closes today'],
  ['2027-01-13T00:30:00+01:00', 'Closes tomorrow'],
  ['2027-01-15T23:00:00+01:00', 'Closes in 3 days'],
  ['2027-01-16T00:30:00+01:00', undefined],
  ['2027-01-11T12:00:00+01:00', undefined],
])('gives a job that expires at %s the notice %p', (expiresAt, expected) => {
  expect(formatClosingNotice(buildJobCard({ expires_at: expiresAt }), en, NOW)).toBe(expected);
});

it('gives a closed job no closing notice', () => {
  const job = buildJobCard({ state: 'closed', expires_at: NOW });

  expect(formatClosingNotice(job, en, NOW)).toBeUndefined();
});

it.each([
  [1.2, 'Tirana · 1.2\u00A0km'],
  [undefined, 'Tirana'],
])('formats a job at the distance %p as "%s"', (distanceKm, expected) => {
  const job = buildJobCard({ city_id: 1, distance_km: distanceKm });

  expect(formatJobLocation(job, 'en', en)).toBe(expected);
});
