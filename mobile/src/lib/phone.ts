import type { ParseResult } from './parseResult';
import { normalizeText } from './text';

export const COUNTRY_CALLING_CODE = '+355';

const NATIONAL_NUMBER_LENGTH = 9;
const URI_SCHEME = /^tel:/;
const SEPARATORS = /[\s()./\-\u2010-\u2015\u2212]/g;
const FOREIGN_PREFIX = /^(\+|00)(?!355)\d{3}/;
/** The country code in any notation, then the trunk prefix. Both are optional. */
const ALBANIAN_PREFIX = /^((\+|00)?355)?0?/;

/** Each cause has a message under `validation.phone`. */
type PhoneFailureCause =
  'empty' | 'invalidCharacters' | 'foreign' | 'notMobile' | 'tooShort' | 'tooLong';

/** Converts a typed or pasted Albanian mobile number to E.164. */
export function parsePhoneNumber(input: string): ParseResult<string, PhoneFailureCause> {
  const compactNumber = normalizeText(input).replace(URI_SCHEME, '').replace(SEPARATORS, '');
  if (compactNumber === '') {
    return { isValid: false, cause: 'empty' };
  }
  if (!/^\+?\d+$/.test(compactNumber)) {
    return { isValid: false, cause: 'invalidCharacters' };
  }
  if (FOREIGN_PREFIX.test(compactNumber)) {
    return { isValid: false, cause: 'foreign' };
  }
  const nationalNumber = compactNumber.replace(ALBANIAN_PREFIX, '');
  if (nationalNumber !== '' && !nationalNumber.startsWith('6')) {
    return { isValid: false, cause: 'notMobile' };
  }
  if (nationalNumber.length < NATIONAL_NUMBER_LENGTH) {
    return { isValid: false, cause: 'tooShort' };
  }
  if (nationalNumber.length > NATIONAL_NUMBER_LENGTH) {
    return { isValid: false, cause: 'tooLong' };
  }
  return { isValid: true, value: COUNTRY_CALLING_CODE + nationalNumber };
}

/** Groups an E.164 `phoneNumber` with non-breaking spaces: "+355 69 212 3456". */
export function formatPhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(/^(\+355)(\d{2})(\d{3})(\d{4})$/, '$1\u00A0$2\u00A0$3\u00A0$4');
}
