import { localeValues, type Locale } from '../api/schema';

function isLocale(languageCode: string | null): languageCode is Locale {
  return localeValues.some((locale) => locale === languageCode);
}

/** Returns the first supported entry of `languageCodes`, or English when there is none. */
export function resolveLocale(languageCodes: readonly (string | null)[]): Locale {
  return languageCodes.find(isLocale) ?? 'en';
}
