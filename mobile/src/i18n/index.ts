import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as sq from './sq';

import type { Locale } from '../api/schema';

type Translations = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

const resources: Record<Locale, { translation: Translations }> = {
  en: { translation: en },
  sq: { translation: sq },
};

/** Importing this module registers the instance that `useTranslation` reads. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text, not markup.
  interpolation: { escapeValue: false },
});
