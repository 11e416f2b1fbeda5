import type { TFunction } from 'i18next';
import { z } from 'zod';

import { benefitValues, jobTypeValues } from '../api/schema';
import { findCity } from './cities';
import { readPayRange, type JobFormValues } from './jobFormValues';
import { createOptionalPaySchema } from './paySchema';
import { isNearCity, MAX_CITY_DISTANCE_KM } from './position';
import { countCodePoints } from './text';
import { createTextSchema } from './textSchema';

const MIN_TITLE_LENGTH = 3;
const MAX_TITLE_LENGTH = 80;
const MAX_AREA_LENGTH = 60;
export const MIN_DESCRIPTION_LENGTH = 30;
export const MAX_JOB_TEXT_LENGTH = 5000;
export const MAX_OPENINGS = 99;

type Issue = [field: keyof JobFormValues, message: string];

export function createJobFormSchema(t: TFunction): z.ZodType<JobFormValues, JobFormValues> {
  return z
    .object({
      jobId: z.string(),
      isDraft: z.boolean(),
      title: createTextSchema(MAX_TITLE_LENGTH, t),
      tradeId: z.number(),
      isTradeChosen: z.boolean(),
      type: z.enum(jobTypeValues),
      cityId: z.number(),
      area: createTextSchema(MAX_AREA_LENGTH, t),
      mapPoint: z.object({ lat: z.number(), lng: z.number() }).nullable(),
      payMin: createOptionalPaySchema(t),
      payMax: createOptionalPaySchema(t),
      isNegotiable: z.boolean(),
      benefits: z.array(z.enum(benefitValues)),
      description: createTextSchema(MAX_JOB_TEXT_LENGTH, t),
      requirements: createTextSchema(MAX_JOB_TEXT_LENGTH, t),
      openings: z.number(),
      mediaKeys: z.array(z.string()),
    })
    .superRefine((values, context) => {
      const issues = [
        ...listMapPointIssues(values, t),
        ...listPayOrderIssues(values, t),
        ...(values.isDraft ? [] : listPublishIssues(values, t)),
      ];
      for (const [field, message] of issues) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    });
}

function listPayOrderIssues(values: JobFormValues, t: TFunction): Issue[] {
  const { pay_min: minimum = 0, pay_max: maximum = Infinity } = readPayRange(values);
  return minimum > maximum ? markBothAmounts(t('jobForm.errors.payReversed')) : [];
}

function listMapPointIssues({ mapPoint, cityId }: JobFormValues, t: TFunction): Issue[] {
  const city = findCity(cityId);
  return mapPoint && city && !isNearCity(mapPoint, city)
    ? [['mapPoint', t('location.point.tooFar', { distanceKm: MAX_CITY_DISTANCE_KM })]]
    : [];
}

function listPublishIssues(values: JobFormValues, t: TFunction): Issue[] {
  const issues = listMissingPayIssues(values, t);
  if (countCodePoints(values.title) < MIN_TITLE_LENGTH) {
    issues.push(['title', t('jobForm.errors.title', { minLength: MIN_TITLE_LENGTH })]);
  }
  if (countCodePoints(values.description) < MIN_DESCRIPTION_LENGTH) {
    const message = t('jobForm.errors.description', { minLength: MIN_DESCRIPTION_LENGTH });
    issues.push(['description', message]);
  }
  return issues;
}

function listMissingPayIssues(values: JobFormValues, t: TFunction): Issue[] {
  const hasMinimum = values.payMin !== '';
  const hasMaximum = values.payMax !== '';
  if (hasMinimum !== hasMaximum) {
    return [[hasMinimum ? 'payMax' : 'payMin', t('jobForm.errors.payIncomplete')]];
  }
  return hasMinimum || values.isNegotiable ? [] : markBothAmounts(t('jobForm.errors.payMissing'));
}

function markBothAmounts(message: string): Issue[] {
  return [
    ['payMin', message],
    ['payMax', message],
  ];
}
