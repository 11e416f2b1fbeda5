import { useTranslation } from 'react-i18next';

import type { Locale } from '../api/schema';
import { resolveLocale } from '../lib/locale';

/** Returns the language in which the interface is shown. */
export function useLocale(): Locale {
  const { i18n } = useTranslation();
  return resolveLocale([i18n.language]);
}
