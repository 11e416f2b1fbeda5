// Results have the letter case of the middle of a sentence. Pass one through capitalizeText where
// it stands alone.

import type { TFunction } from 'i18next';

import { countCalendarDays, getLocalDateTime, type Instant } from './timeZone';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;
const DAY_SECONDS = 86_400;
const MAX_RELATIVE_DAYS = 30;
/** Up to this age a time is given in hours even when a midnight has passed since. */
const RECENT_SECONDS = 6 * HOUR_SECONDS;

/** "January", for a `month` from 1 to 12. */
export function getMonthName(month: number, t: TFunction): string {
  return t('format.monthNames', { returnObjects: true })[month - 1] ?? '';
}

/** "Jan", for a `month` from 1 to 12. */
function getShortMonthName(month: number, t: TFunction): string {
  return t('format.shortMonthNames', { returnObjects: true })[month - 1] ?? '';
}

/** "09:05". */
export function formatTime(instant: Instant): string {
  const { hour, minute } = getLocalDateTime(instant);
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}

/** "Tuesday". */
export function formatWeekday(instant: Instant, t: TFunction): string {
  return t('format.weekdayNames', { returnObjects: true })[getLocalDateTime(instant).weekday] ?? '';
}

function formatYearSuffix(year: number, now: Instant): string {
  return year === getLocalDateTime(now).year ? '' : ` ${year}`;
}

/** "12 January", with the year when it differs from that of `now`. */
export function formatDate(instant: Instant, t: TFunction, now: Instant = Date.now()): string {
  const { year, month, day } = getLocalDateTime(instant);
  return `${day} ${getMonthName(month, t)}${formatYearSuffix(year, now)}`;
}

/** "12 Jan", with the year when it differs from that of `now`. */
export function formatShortDate(instant: Instant, t: TFunction, now: Instant = Date.now()): string {
  const { year, month, day } = getLocalDateTime(instant);
  return `${day} ${getShortMonthName(month, t)}${formatYearSuffix(year, now)}`;
}

/** "March 2026". */
export function formatMonth(instant: Instant, t: TFunction): string {
  const { year, month } = getLocalDateTime(instant);
  return `${getMonthName(month, t)} ${year}`;
}

/** "Mar 2026". */
export function formatShortMonth(instant: Instant, t: TFunction): string {
  const { year, month } = getLocalDateTime(instant);
  return `${getShortMonthName(month, t)} ${year}`;
}

/** "yesterday", "today", "tomorrow" or "12 January". */
export function formatDay(instant: Instant, t: TFunction, now: Instant = Date.now()): string {
  switch (countCalendarDays(now, instant)) {
    case -1:
      return t('format.yesterday');
    case 0:
      return t('format.today');
    case 1:
      return t('format.tomorrow');
    default:
      return formatDate(instant, t, now);
  }
}

/** Like `formatDay`, with the preposition that a date takes after a verb: "on 12 January". */
export function formatDayAfterVerb(
  instant: Instant,
  t: TFunction,
  now: Instant = Date.now(),
): string {
  const day = formatDay(instant, t, now);
  return Math.abs(countCalendarDays(now, instant)) > 1 ? t('format.onDate', { date: day }) : day;
}

/** "today, 08:40" or "12 January, 10:30". */
export function formatDayAndTime(
  instant: Instant,
  t: TFunction,
  now: Instant = Date.now(),
): string {
  return `${formatDay(instant, t, now)}, ${formatTime(instant)}`;
}

/**
 * "just now", "5 min ago", "2 h ago", "yesterday", "3 days ago", and a date after 30 days. A future
 * `instant`, which a slow device clock produces, is "just now".
 */
export function formatRelativeTime(
  instant: Instant,
  t: TFunction,
  now: Instant = Date.now(),
): string {
  const elapsedSeconds = (new Date(now).getTime() - new Date(instant).getTime()) / 1000;
  const dayCount = countCalendarDays(instant, now);
  if (elapsedSeconds < MINUTE_SECONDS) {
    return t('format.justNow');
  }
  if (dayCount === 0 || elapsedSeconds < RECENT_SECONDS) {
    return t('format.timeAgo', { duration: formatDuration(elapsedSeconds, t) });
  }
  if (dayCount === 1 || dayCount > MAX_RELATIVE_DAYS) {
    return formatDay(instant, t, now);
  }
  return t('format.timeAgo', { duration: t('format.days', { count: dayCount }) });
}

/** Like `formatRelativeTime`, for use after a verb: "3 days ago" or "on 12 January". */
export function formatRelativeTimeAfterVerb(
  instant: Instant,
  t: TFunction,
  now: Instant = Date.now(),
): string {
  const isDate = countCalendarDays(instant, now) > MAX_RELATIVE_DAYS;
  return isDate ? formatDayAfterVerb(instant, t, now) : formatRelativeTime(instant, t, now);
}

/** The largest whole unit of `seconds`, from one minute up: "5 min", "2 h" or "1 day". */
export function formatDuration(seconds: number, t: TFunction): string {
  if (seconds >= DAY_SECONDS) {
    return t('format.days', { count: Math.floor(seconds / DAY_SECONDS) });
  }
  if (seconds >= HOUR_SECONDS) {
    return t('format.hours', { count: Math.floor(seconds / HOUR_SECONDS) });
  }
  return t('format.minutes', { count: Math.max(1, Math.floor(seconds / MINUTE_SECONDS)) });
}

/** A remaining time in at most two units: "42 s", "9 min 42 s", "10 min" or "3 h 5 min". */
export function formatCountdown(remainingSeconds: number, t: TFunction): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingSeconds));
  if (totalSeconds < MINUTE_SECONDS) {
    return t('format.seconds', { count: totalSeconds });
  }
  const hours = Math.floor(totalSeconds / HOUR_SECONDS);
  const minutes = Math.floor((totalSeconds % HOUR_SECONDS) / MINUTE_SECONDS);
  const seconds = totalSeconds % MINUTE_SECONDS;
  return [
    hours > 0 && t('format.hours', { count: hours }),
    minutes > 0 && t('format.minutes', { count: minutes }),
    hours === 0 && seconds > 0 && t('format.seconds', { count: seconds }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** "6 mo", "3 yr" or "1 yr 6 mo". */
export function formatMonthCount(monthCount: number, t: TFunction): string {
  const years = t('format.years', { count: Math.floor(monthCount / 12) });
  const months = t('format.months', { count: monthCount % 12 });
  if (monthCount < 12) {
    return months;
  }
  return monthCount % 12 === 0 ? years : `${years} ${months}`;
}
