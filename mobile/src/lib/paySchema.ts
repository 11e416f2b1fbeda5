import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parsePay } from './pay';

/** An amount as typed, which may be empty. */
export function createOptionalPaySchema(t: TFunction): z.ZodString {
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
