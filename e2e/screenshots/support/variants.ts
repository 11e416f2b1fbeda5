import type { Locale } from '../../../mobile/src/api/schema';

export interface Variant {
  /** Names the Playwright project and the output directory. */
  name: 'sq-light' | 'en-dark' | 'sq-small';
  locale: Locale;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
  /** Pads the names and titles in API responses to their maximum length. */
  hasLongestText: boolean;
}

const REGULAR_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

export const VARIANTS: [Variant, ...Variant[]] = [
  { name: 'sq-light', locale: 'sq', colorScheme: 'light', hasLongestText: false, ...REGULAR_PHONE },
  { name: 'en-dark', locale: 'en', colorScheme: 'dark', hasLongestText: false, ...REGULAR_PHONE },
  { name: 'sq-small', locale: 'sq', colorScheme: 'light', hasLongestText: true, ...SMALL_PHONE },
];
