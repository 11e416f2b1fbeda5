import type { TFunction } from 'i18next';
import { z } from 'zod';

/** Text as the server validates it: normalized to NFC, trimmed and counted in code points. */
export function createTextSchema(maxLength: number, t: TFunction): z.ZodString {
  return z.string().normalize('NFC').trim().max(maxLength, t('validation.tooLong', { maxLength }));
}
