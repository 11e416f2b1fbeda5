import type { TFunction } from 'i18next';

import type { Interview, InterviewAnswer, InterviewStatus } from '../api/schema';
import { formatDate, formatDayAndTime, formatTime, formatWeekday } from './dateFormat';
import { capitalizeText } from './text';
import { countCalendarDays } from './timeZone';

const WEEK_DAYS = 7;

/** `unanswered` is a pending invitation whose time has passed. */
export type DisplayedInterviewStatus = InterviewStatus | 'unanswered';

const ANSWERS_BY_STATUS: Record<InterviewStatus, InterviewAnswer[]> = {
  pending: ['declined', 'confirmed'],
  confirmed: ['declined'],
  declined: ['confirmed'],
  superseded: [],
  cancelled: [],
};

export function isInterviewUpcoming(interview: Interview, nowMs = Date.now()): boolean {
  return Date.parse(interview.starts_at) > nowMs;
}

/** The answers that the seeker can give, or change to, in the order of their buttons. */
export function listPossibleAnswers(interview: Interview): InterviewAnswer[] {
  return isInterviewUpcoming(interview) ? ANSWERS_BY_STATUS[interview.status] : [];
}

export function getDisplayedStatus(interview: Interview): DisplayedInterviewStatus {
  const isUnanswered = interview.status === 'pending' && !isInterviewUpcoming(interview);
  return isUnanswered ? 'unanswered' : interview.status;
}

/** "Tuesday 12 January, 10:30". */
export function formatInterviewTime({ starts_at: startsAt }: Interview, t: TFunction): string {
  const weekday = capitalizeText(formatWeekday(startsAt, t));
  return `${weekday} ${formatDate(startsAt, t)}, ${formatTime(startsAt)}`;
}

/** "Tuesday, 10:30", "today, 10:30", "12 January, 10:30" or "Cancelled". */
export function formatShortInterviewTime(
  { starts_at: startsAt, status }: Interview,
  t: TFunction,
  nowMs = Date.now(),
): string {
  if (status === 'cancelled') {
    return t('interview.status.cancelled');
  }
  const dayCount = countCalendarDays(nowMs, startsAt);
  return dayCount > 1 && dayCount < WEEK_DAYS
    ? `${formatWeekday(startsAt, t)}, ${formatTime(startsAt)}`
    : formatDayAndTime(startsAt, t, nowMs);
}

/** "Interview invitation: Tuesday, 10:30". */
export function formatInterviewPreview(
  interview: Interview,
  t: TFunction,
  nowMs = Date.now(),
): string {
  return t('interview.preview', { time: formatShortInterviewTime(interview, t, nowMs) });
}
