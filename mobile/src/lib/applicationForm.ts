import type { TFunction } from 'i18next';
import { z } from 'zod';

export const MAX_NOTE_LENGTH = 500;

export interface ApplicationFormValues {
  note: string;
}

export function createApplicationSchema(
  t: TFunction,
): z.ZodType<ApplicationFormValues, ApplicationFormValues> {
  const tooLongMessage = t('validation.tooLong', { maxLength: MAX_NOTE_LENGTH });
  return z.object({ note: z.string().trim().normalize().max(MAX_NOTE_LENGTH, tooLongMessage) });
}
