import type { TFunction } from 'i18next';
import { z } from 'zod';

import { benefitValues, jobTypeValues } from '../api/schema';
import { readPayRange, type JobFormValues } from './jobFormValues';
import { parsePay } from './pay';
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
      lat: z.number().optional(),
      lng: z.number().optional(),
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
        ...listPayOrderIssues(values, t),
        ...(values.isDraft ? [] : listPublishIssues(values, t)),
      ];
      for (const [field, message] of issues) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    });
}

function createOptionalPaySchema(t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const result = parsePay(text);
      if (text !== '' && !result.isValid) {
        context.addIssue({ code: 'custom', message: t(`validation.pay.${result.cause}`) });
      }
    });
}

function listPayOrderIssues(values: JobFormValues, t: TFunction): Issue[] {
  const { pay_min: minimum = 0, pay_max: maximum = Infinity } = readPayRange(values);
  return minimum > maximum ? markBothAmounts(t('jobForm.errors.payReversed')) : [];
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
