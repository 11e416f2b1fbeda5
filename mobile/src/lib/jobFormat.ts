import type { TFunction } from 'i18next';

import type { JobCard, Locale } from '../api/schema';
import { getCityName } from './cities';
import { formatRelativeTime } from './dateFormat';
import { formatDistance } from './numberFormat';
import { capitalizeText, joinDetails } from './text';
import { countCalendarDays, type Instant } from './timeZone';

const CLOSING_SOON_DAYS = 3;

/** The server removes the title of another user's hidden job. */
export function getJobTitle(job: Pick<JobCard, 'title' | 'state'>, t: TFunction): string {
  return job.state === 'hidden' && job.title === '' ? t('common.unavailable') : job.title;
}

/** "Tirana · 1.2 km", or the city alone when the distance is unknown. */
export function formatJobLocation(job: JobCard, locale: Locale, t: TFunction): string {
  const distance = job.distance_km !== undefined && formatDistance(job.distance_km, t);
  return joinDetails([getCityName(job.city_id, locale), distance]);
}

/** "2 h ago" or "Yesterday". A job that was never published has no age. */
export function formatJobAge(job: JobCard, t: TFunction): string | undefined {
  return job.published_at && capitalizeText(formatRelativeTime(job.published_at, t));
}

/** "Closes in 2 days" for an open job that expires within 3 calendar days, else undefined. */
export function formatClosingNotice(
  job: JobCard,
  t: TFunction,
  now: Instant = Date.now(),
): string | undefined {
  if (job.state !== 'open' || job.expires_at === undefined) {
    return undefined;
  }
  const dayCount = countCalendarDays(now, job.expires_at);
  if (dayCount < 0 || dayCount > CLOSING_SOON_DAYS) {
    return undefined;
  }
  return dayCount === 0 ? t('job.closesToday') : t('job.closesInDays', { count: dayCount });
}
