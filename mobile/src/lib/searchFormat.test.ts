import type { SearchFilter } from '../api/schema';
import { i18n } from '../i18n';
import { EMPTY_FILTER } from './searchFilter';
import { describeFilter, formatResultCount } from './searchFormat';

const t = i18n.getFixedT('en');

it.each<[Partial<SearchFilter>, string, string[]]>([
  [{}, 'All jobs', ['All of Albania']],
  [{ query: 'nate', trade_ids: [2], city_ids: [1] }, 'nate', ['Barista', 'Tirana']],
  [
    { trade_ids: [2], city_ids: [3, 8], types: ['seasonal'] },
    'Barista',
    ['Vlore, Saranda', 'Seasonal'],
  ],
  [{ radius_km: 5, min_pay: 60_000 }, 'All jobs', ['Within 5\u00A0km', '60,000+ ALL']],
])('describes the filter %j', (filter, title, details) => {
  expect(describeFilter({ ...EMPTY_FILTER, ...filter }, 'en', t)).toEqual({ title, details });
});

it.each([
  [1, false, '1 job'],
  [1000, false, '1,000 jobs'],
  [1000, true, '1,000+ jobs'],
])('formats a count of %d, capped: %s', (totalCount, isCapped, expected) => {
  const actual = formatResultCount({ total_count: totalCount, is_total_count_capped: isCapped }, t);

  expect(actual).toBe(expected);
});
