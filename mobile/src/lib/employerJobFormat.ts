import type { TFunction } from 'i18next';

import type { EmployerJob, Locale } from '../api/schema';
import { getCityName } from './cities';
import { formatRelativeTimeAfterVerb } from './dateFormat';
import { joinDetails } from './text';
import { countCalendarDays } from './timeZone';

/** A draft may have no title. */
export function getOwnJobTitle(job: { title: string }, t: TFunction): string {
  return job.title || t('employerJobs.untitled');
}

/** "Durres · 29 days left", "Edited yesterday" or "All openings filled". */
export function formatJobStatus(job: EmployerJob, locale: Locale, t: TFunction): string {
  if (job.state === 'draft') {
    return t('employerJobs.edited', { time: formatRelativeTimeAfterVerb(job.updated_at, t) });
  }
  if (job.state === 'closed' && job.close_reason) {
    return t(`employerJobs.closeReason.${job.close_reason}`);
  }
  const timeLeft = job.state === 'open' && job.expires_at && formatTimeLeft(job.expires_at, t);
  return joinDetails([getCityName(job.city_id, locale), timeLeft]);
}

function formatTimeLeft(expiresAt: string, t: TFunction): string {
  const dayCount = countCalendarDays(Date.now(), expiresAt);
  return dayCount > 0 ? t('employerJobs.daysLeft', { count: dayCount }) : t('employerJobs.lastDay');
}
