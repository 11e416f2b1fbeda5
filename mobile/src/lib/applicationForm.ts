import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createTextSchema } from './textSchema';

export const MAX_NOTE_LENGTH = 500;

interface ApplicationFormValues {
  note: string;
}

export function createApplicationFormSchema(
  t: TFunction,
): z.ZodType<ApplicationFormValues, ApplicationFormValues> {
  return z.object({ note: createTextSchema(MAX_NOTE_LENGTH, t) });
}
