import type { TFunction } from 'i18next';
import { z } from 'zod';

import { COUNTRY_CALLING_CODE, formatPhoneNumber, parsePhoneNumber } from './phone';
import { normalizeText } from './text';

export const SIGN_IN_CODE_LENGTH = 6;

const COMPLETE_CODE = /\b\d{3}[ -]?\d{3}\b/;

/**
 * Returns the digits of a typed code, or the code within a pasted SMS. A complete code that is
 * pasted or autofilled after `previousCode` replaces it.
 */
export function extractSignInCode(input: string, previousCode: string): string {
  const text = normalizeText(input);
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const codeText = COMPLETE_CODE.exec(addedText)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

/** Groups a complete number and drops its prefixes, which the field shows. Other text is kept. */
export function formatPhoneInput(text: string): string {
  const result = parsePhoneNumber(text);
  if (!result.isValid) {
    return text;
  }
  return formatPhoneNumber(result.value).replace(COUNTRY_CALLING_CODE, '').trim();
}

/** The output's `phone` is in E.164. */
export function createPhoneFormSchema(
  t: TFunction,
): z.ZodType<{ phone: string }, { phone: string }> {
  return z.object({
    phone: z.string().transform((text, context) => {
      const result = parsePhoneNumber(text);
      if (!result.isValid) {
        context.addIssue(t(`validation.phone.${result.cause}`));
        return z.NEVER;
      }
      return result.value;
    }),
  });
}
