import type { TFunction } from 'i18next';

import type { CvSnapshot, Experience, Language, Locale, SeekerProfile } from '../api/schema';
import { getCityName } from './cities';
import { formatShortMonth } from './dateFormat';
import { formatMinimumPay } from './pay';
import { joinDetails, preventLineBreaks } from './text';
import { getLocalDateTime } from './timeZone';
import { getTradeName } from './trades';

/** "24 years old · Tirana". The age is the one reached in the current year. */
export function formatAgeAndCity(cv: CvSnapshot, locale: Locale, t: TFunction): string {
  const currentYear = getLocalDateTime(Date.now()).year;
  return joinDetails([
    cv.birth_year !== undefined && t('cv.age', { age: currentYear - cv.birth_year }),
    getCityName(cv.city_id, locale),
  ]);
}

/** "May 2025 – Oct 2026" or "May 2025 – present". A line can break only after the dash. */
export function formatExperiencePeriod(
  { start_month, end_month }: Experience,
  t: TFunction,
  formatMonth = formatShortMonth,
): string {
  const start = `${formatMonth(start_month, t)} –`;
  const end = end_month ? formatMonth(end_month, t) : t('cv.present');
  return [start, end].map(preventLineBreaks).join(' ');
}

/** "English · fluent". */
export function formatLanguage({ code, level }: Language, t: TFunction): string {
  return joinDetails([t(`cv.languageName.${code}`), t(`cv.level.${level}`)]);
}

/** "Barista, Shop and retail · Full time · 60,000+ ALL", or an empty string without preferences. */
export function formatJobPreferences(profile: SeekerProfile, locale: Locale, t: TFunction): string {
  return joinDetails([
    profile.desired_trades.map((tradeId) => getTradeName(tradeId, locale)).join(', '),
    profile.desired_types.map((type) => t(`terms.jobType.${type}`)).join(', '),
    profile.min_pay_all !== undefined && formatMinimumPay(profile.min_pay_all, t),
  ]);
}
