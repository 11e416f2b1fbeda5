import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Application, InterviewInput } from '../api/schema';
import { getCityName } from './cities';
import { formatTime } from './dateFormat';
import { isInterviewUpcoming } from './interview';
import { createTextSchema } from './textSchema';
import { DAY_MS, getLocalIsoDate, parseLocalDateTime } from './timeZone';

const MAX_LOCATION_LENGTH = 120;
const MAX_LEAD_TIME_MS = 365 * DAY_MS;
const DEFAULT_TIME = '10:00';

export interface InterviewFormValues {
  /** `YYYY-MM-DD` in Albania. */
  date: string;
  /** `HH:mm` in Albania. */
  time: string;
  location: string;
}

/** Starts from the upcoming invitation, or else from tomorrow morning at the job's area and city. */
export function createInterviewFormValues(
  { interview, job }: Application,
  nowMs = Date.now(),
): InterviewFormValues {
  // The applicant reads this address, so the city has its local name in either app language.
  const jobLocation = [job.area, getCityName(job.city_id, 'sq')].filter(Boolean).join(', ');
  const location = interview?.location || jobLocation;
  if (interview && isInterviewUpcoming(interview, nowMs)) {
    const startsAt = interview.starts_at;
    return { date: getLocalIsoDate(startsAt), time: formatTime(startsAt), location };
  }
  return { date: getLocalIsoDate(nowMs + DAY_MS), time: DEFAULT_TIME, location };
}

export function createInterviewFormSchema(
  t: TFunction,
): z.ZodType<InterviewInput, InterviewFormValues> {
  return z
    .object({
      date: z.string(),
      time: z.string(),
      location: createTextSchema(MAX_LOCATION_LENGTH, t).min(
        1,
        t('interview.form.locationRequired'),
      ),
    })
    .transform(({ date, time, location }, context) => {
      function refuseTime(message: string): never {
        context.addIssue({ code: 'custom', path: ['time'], message });
        return z.NEVER;
      }

      const startsAt = parseLocalDateTime(date, time);
      if (!startsAt) {
        return refuseTime(t('interview.form.nonexistentTime'));
      }
      const leadTimeMs = startsAt.getTime() - Date.now();
      if (leadTimeMs <= 0) {
        return refuseTime(t('errors.interview_in_past'));
      }
      if (leadTimeMs > MAX_LEAD_TIME_MS) {
        return refuseTime(t('interview.form.tooDistant'));
      }
      return { starts_at: startsAt.toISOString(), location };
    });
}
