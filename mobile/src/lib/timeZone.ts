// Calendar days and clock times are those of Europe/Tirane, whatever the device's zone is.
// The offset is computed here because time zone libraries read it from the `longOffset` option of
// Intl.DateTimeFormat, on which Hermes cannot be relied.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MARCH = 3;
const OCTOBER = 10;
const TRANSITION_HOUR_UTC = 1;

/** A Date, epoch milliseconds or an ISO 8601 string. */
export type Instant = Date | number | string;

interface LocalDateTime {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
}

/** Returns the time of the EU clock change in `month`: its last Sunday at 01:00 UTC. */
function getTransitionMs(year: number, month: number): number {
  const lastDay = new Date(Date.UTC(year, month, 0, TRANSITION_HOUR_UTC));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

/** Returns the offset of Europe/Tirane from UTC at `instant`. */
export function getUtcOffsetMs(instant: Instant): number {
  const date = new Date(instant);
  const year = date.getUTCFullYear();
  const isSummerTime =
    date.getTime() >= getTransitionMs(year, MARCH) &&
    date.getTime() < getTransitionMs(year, OCTOBER);
  return isSummerTime ? 2 * HOUR_MS : HOUR_MS;
}

function getLocalMs(instant: Instant): number {
  return new Date(instant).getTime() + getUtcOffsetMs(instant);
}

export function getLocalDateTime(instant: Instant): LocalDateTime {
  const date = new Date(getLocalMs(instant));
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    weekday: date.getUTCDay(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
  };
}

/** Counts the midnights from `start` to `end`. The result is negative when `end` is earlier. */
export function countCalendarDays(start: Instant, end: Instant): number {
  return Math.floor(getLocalMs(end) / DAY_MS) - Math.floor(getLocalMs(start) / DAY_MS);
}

/** Returns the day of `instant` in Albania as `YYYY-MM-DD`. */
export function getLocalIsoDate(instant: Instant): string {
  return new Date(getLocalMs(instant)).toISOString().slice(0, 10);
}

/**
 * Returns the instant at which clocks in Albania show `date` (`YYYY-MM-DD`) and `time` (`HH:mm`).
 * The hour that repeats in October gives its first occurrence, and the one skipped in March none.
 */
export function parseLocalDateTime(date: string, time: string): Date | undefined {
  const localMs = Date.parse(`${date}T${time}:00Z`);
  return [2 * HOUR_MS, HOUR_MS]
    .map((offsetMs) => new Date(localMs - offsetMs))
    .find((candidate) => getLocalMs(candidate) === localMs);
}
