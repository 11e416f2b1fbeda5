import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';

import { i18n } from '../i18n';
import { resolveLocale } from '../lib/locale';
import { usePreferencesStore } from '../stores/preferencesStore';

/**
 * Keeps i18next on the stored language, or on the device's when none is stored. Call it once, at
 * the root. Returns false until the stored preferences are loaded.
 */
export function useApplyPreferences(): boolean {
  const language = usePreferencesStore((state) => state.language);
  const deviceLanguageCodes = useLocales().map((deviceLocale) => deviceLocale.languageCode);
  const locale = resolveLocale([language, ...deviceLanguageCodes]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
  }, [locale]);

  return usePreferencesStore((state) => state.isHydrated);
}
