import { useTranslation } from 'react-i18next';

import { localeValues, type Locale } from '../../api/schema';
import { useLocale } from '../../hooks/useLocale';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { OptionSheet, type SheetVisibilityProps } from '../ui';

/** Each name is in its own language, so that it can be found from the other one. */
export const LOCALE_NAMES: Record<Locale, string> = { sq: 'Shqip', en: 'English' };

export function AppLanguageSheet(props: SheetVisibilityProps): React.JSX.Element {
  const { t } = useTranslation();
  const locale = useLocale();
  const setLanguage = usePreferencesStore((state) => state.setLanguage);

  return (
    <OptionSheet
      {...props}
      title={t('settings.language')}
      options={localeValues.map((value) => ({ value, label: LOCALE_NAMES[value] }))}
      value={locale}
      onChange={setLanguage}
    />
  );
}
