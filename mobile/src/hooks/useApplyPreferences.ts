import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { Appearance } from 'react-native';

import { i18n } from '../i18n';
import { resolveLocale } from '../lib/locale';
import { usePreferencesStore } from '../stores/preferencesStore';

/**
 * Applies the stored language, or the device's when none is stored, and the stored appearance.
 * Call it once, at the root. Returns false until the stored preferences are loaded.
 */
export function useApplyPreferences(): boolean {
  const language = usePreferencesStore((state) => state.language);
  const appearance = usePreferencesStore((state) => state.appearance);
  const deviceLanguageCodes = useLocales().map((deviceLocale) => deviceLocale.languageCode);
  const locale = resolveLocale([language, ...deviceLanguageCodes]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
  }, [locale]);

  // System surfaces such as pickers and the share sheet read the native scheme.
  useLayoutEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return usePreferencesStore((state) => state.isHydrated);
}
