import type { TFunction } from 'i18next';

import type { Application, Experience } from '../api/schema';
import { formatMonthCount } from './dateFormat';
import { getLocalDateTime } from './timeZone';

export function getApplicantName(application: Application, t: TFunction): string {
  return application.seeker_name ?? t('terms.deletedUser');
}

/** The name of a single applicant, or "3 applicants". */
export function describeApplicants(applications: Application[], t: TFunction): string {
  const [firstApplication] = applications;
  return firstApplication && applications.length === 1
    ? getApplicantName(firstApplication, t)
    : t('employerJobs.applicants', { count: applications.length });
}

/** "Recepsioniste, Hotel Bregu". */
export function formatExperiencePosition(experience: Experience): string {
  return [experience.title, experience.employer].filter(Boolean).join(', ');
}

/** "1 yr 6 mo". The first and the last month both count. */
export function formatExperienceDuration(experience: Experience, t: TFunction): string {
  const start = getLocalDateTime(experience.start_month);
  const end = getLocalDateTime(experience.end_month ?? Date.now());
  const monthCount = (end.year - start.year) * 12 + end.month - start.month + 1;
  return monthCount > 0 ? formatMonthCount(monthCount, t) : '';
}
