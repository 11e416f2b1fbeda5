import type { TFunction } from 'i18next';
import { z } from 'zod';

import { cleanText } from './text';

/** Cleaned text, whose length is counted in code points. */
export function createTextSchema(maxLength: number, t: TFunction): z.ZodString {
  return z.string().overwrite(cleanText).max(maxLength, t('validation.tooLong', { maxLength }));
}
