import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Experience } from '../api/schema';
import { createTextSchema } from './textSchema';

export const MAX_EXPERIENCE_COUNT = 30;
const MAX_TEXT_LENGTH = 80;

/** A month is the ISO date of its first day, or an empty string until it is chosen. */
export interface ExperienceFormValues {
  title: string;
  employer: string;
  start_month: string;
  end_month: string;
  isCurrent: boolean;
}

export function createExperienceFormValues(experience?: Experience): ExperienceFormValues {
  return {
    title: experience?.title ?? '',
    employer: experience?.employer ?? '',
    start_month: experience?.start_month ?? '',
    end_month: experience?.end_month ?? '',
    isCurrent: experience !== undefined && experience.end_month === undefined,
  };
}

export function createExperienceFormSchema(
  t: TFunction,
): z.ZodType<Experience, ExperienceFormValues> {
  return z
    .object({
      title: createTextSchema(MAX_TEXT_LENGTH, t).min(1, t('profile.experience.jobTitleRequired')),
      employer: createTextSchema(MAX_TEXT_LENGTH, t),
      start_month: z.string().min(1, t('profile.experience.startRequired')),
      end_month: z.string(),
      isCurrent: z.boolean(),
    })
    .refine(({ isCurrent, end_month }) => isCurrent || end_month !== '', {
      path: ['end_month'],
      error: t('profile.experience.endRequired'),
      abort: true,
    })
    .refine(({ isCurrent, start_month, end_month }) => isCurrent || start_month <= end_month, {
      path: ['end_month'],
      error: t('profile.experience.endBeforeStart'),
    })
    .transform(({ isCurrent, end_month, ...experience }) =>
      isCurrent ? experience : { ...experience, end_month },
    );
}
