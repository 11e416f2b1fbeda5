import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  jobTypeValues,
  type CityId,
  type JobType,
  type SeekerProfile,
  type TradeId,
} from '../api/schema';
import { formatPayInput, parseOptionalPay } from './pay';
import { createOptionalPaySchema } from './paySchema';
import { normalizeText } from './text';
import { createTextSchema } from './textSchema';
import { getLocalDateTime } from './timeZone';

const MAX_NAME_LENGTH = 80;
const MIN_AGE_YEARS = 16;
const MIN_BIRTH_YEAR = 1920;

/** The parts of a profile that are not lists with an editor of their own. */
export type ProfileDetails = Omit<SeekerProfile, 'experiences' | 'skills' | 'languages'>;

export interface ProfileFormValues {
  /** Empty without a photo. */
  photo_key: string;
  full_name: string;
  birth_year: string;
  city_id: CityId | null;
  desired_trades: TradeId[];
  desired_types: JobType[];
  min_pay_all: string;
}

export function createProfileFormValues(
  profile: SeekerProfile | null,
  t: TFunction,
): ProfileFormValues {
  return {
    photo_key: profile?.photo_key ?? '',
    full_name: profile?.full_name ?? '',
    birth_year: String(profile?.birth_year ?? ''),
    city_id: profile?.city_id ?? null,
    desired_trades: profile?.desired_trades ?? [],
    desired_types: profile?.desired_types ?? [],
    min_pay_all: formatPayInput(profile?.min_pay_all, t),
  };
}

export function applyProfileDetails(
  profile: SeekerProfile | null,
  details: ProfileDetails,
): SeekerProfile {
  return { experiences: [], skills: [], languages: [], ...profile, ...details };
}

export function createProfileFormSchema(
  t: TFunction,
): z.ZodType<ProfileDetails, ProfileFormValues> {
  return z.object({
    photo_key: z.string().transform((key) => key || undefined),
    full_name: createTextSchema(MAX_NAME_LENGTH, t).min(1, t('profile.details.fullNameRequired')),
    birth_year: createBirthYearSchema(t),
    city_id: z
      .number()
      .nullable()
      .pipe(z.number(t('profile.details.cityRequired'))),
    desired_trades: z.array(z.number()),
    desired_types: z.array(z.enum(jobTypeValues)),
    min_pay_all: createOptionalPaySchema(t).transform(parseOptionalPay),
  });
}

function createBirthYearSchema(t: TFunction): z.ZodType<number | undefined, string> {
  const latestYear = getLocalDateTime(Date.now()).year - MIN_AGE_YEARS;
  const invalidMessage = t('profile.details.birthYearInvalid');
  const tooLateMessage = t('profile.details.birthYearTooLate', { age: MIN_AGE_YEARS });

  return z
    .string()
    .overwrite(normalizeText)
    .regex(/^(\d{4})?$/, invalidMessage)
    .transform((text) => (text === '' ? undefined : Number(text)))
    .pipe(
      z.number().min(MIN_BIRTH_YEAR, invalidMessage).max(latestYear, tooLateMessage).optional(),
    );
}
