import type { TFunction } from 'i18next';

import type { Locale, SearchFilter, SearchResultPage } from '../api/schema';
import { getCityName } from './cities';
import { formatDistance, formatInteger } from './numberFormat';
import { formatMinimumPay } from './pay';
import { getTradeName } from './trades';

interface ActiveFilter {
  label: string;
  /** The change that removes this value from the filter. */
  removal: Partial<SearchFilter>;
}

/** Lists every value of `filter` but its text. */
export function listActiveFilters(
  { trade_ids, city_ids, radius_km, min_pay, types, benefits }: SearchFilter,
  locale: Locale,
  t: TFunction,
): ActiveFilter[] {
  return [
    ...trade_ids.map((tradeId) => ({
      label: getTradeName(tradeId, locale),
      removal: { trade_ids: omitValue(trade_ids, tradeId) },
    })),
    ...city_ids.map((cityId) => ({
      label: getCityName(cityId, locale),
      removal: { city_ids: omitValue(city_ids, cityId) },
    })),
    radius_km !== undefined && {
      label: t('search.withinRadius', { distance: formatDistance(radius_km, t) }),
      removal: { radius_km: undefined },
    },
    min_pay !== undefined && {
      label: formatMinimumPay(min_pay, t),
      removal: { min_pay: undefined },
    },
    ...types.map((type) => ({
      label: t(`terms.jobType.${type}`),
      removal: { types: omitValue(types, type) },
    })),
    ...benefits.map((benefit) => ({
      label: t(`terms.benefit.${benefit}`),
      removal: { benefits: omitValue(benefits, benefit) },
    })),
  ].filter((activeFilter) => activeFilter !== false);
}

function omitValue<Value>(values: Value[], omittedValue: Value): Value[] {
  return values.filter((value) => value !== omittedValue);
}

/** The title is the text, else the trades, else "All jobs". The details are everything else. */
export function describeFilter(
  filter: SearchFilter,
  locale: Locale,
  t: TFunction,
): { title: string; details: string[] } {
  const trades = filter.trade_ids.map((tradeId) => getTradeName(tradeId, locale)).join(', ');
  const cities = filter.city_ids.map((cityId) => getCityName(cityId, locale)).join(', ');
  const otherFilters = listActiveFilters({ ...filter, trade_ids: [], city_ids: [] }, locale, t);
  const isCountrywide = cities === '' && filter.radius_km === undefined;
  return {
    title: filter.query || trades || t('search.allJobs'),
    details: [
      filter.query === '' ? '' : trades,
      isCountrywide ? t('search.allCities') : cities,
      ...otherFilters.map(({ label }) => label),
    ].filter((detail) => detail !== ''),
  };
}

/** "1 job", "24 jobs" or "1,000+ jobs". */
export function formatResultCount(
  page: Pick<SearchResultPage, 'total_count' | 'is_total_count_capped'>,
  t: TFunction,
): string {
  const total = formatInteger(page.total_count, t) + (page.is_total_count_capped ? '+' : '');
  return t('search.jobCount', { count: page.total_count, total });
}
