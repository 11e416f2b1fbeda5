import type { Locale } from '../../../mobile/src/api/schema';
import { i18n } from '../../../mobile/src/i18n';

export type Translator = typeof i18n.t;

/** Reads the app's own translation files, so a tour holds no copy of a label. */
export function createTranslator(locale: Locale): Translator {
  return i18n.getFixedT(locale);
}
