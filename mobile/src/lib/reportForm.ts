import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { ReportReason, ReportTargetKind } from '../api/schema';
import { createTextSchema } from './textSchema';

export const MAX_REPORT_NOTE_LENGTH = 500;

export const REASONS_BY_TARGET_KIND: Record<ReportTargetKind, ReportReason[]> = {
  job: ['scam', 'asks_for_money', 'wrong_pay', 'already_filled', 'discrimination', 'other'],
  message: ['scam', 'asks_for_money', 'harassment', 'discrimination', 'other'],
};

export interface ReportFormValues {
  reason: ReportReason;
  note: string;
}

export function createReportFormSchema(
  targetKind: ReportTargetKind,
  t: TFunction,
): z.ZodType<ReportFormValues, ReportFormValues> {
  return z.object({
    reason: z.enum(REASONS_BY_TARGET_KIND[targetKind], t('safety.report.reasonRequired')),
    note: createTextSchema(MAX_REPORT_NOTE_LENGTH, t),
  });
}
