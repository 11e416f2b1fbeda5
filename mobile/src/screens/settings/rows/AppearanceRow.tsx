import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet, type Option } from '../../../components/ui';
import { useSheet } from '../../../hooks/useSheet';
import { usePreferencesStore, type AppearancePreference } from '../../../stores/preferencesStore';

export function AppearanceRow(): React.JSX.Element {
  const { t } = useTranslation();
  const appearance = usePreferencesStore((state) => state.appearance);
  const setAppearance = usePreferencesStore((state) => state.setAppearance);
  const sheet = useSheet();
  const options: Option<AppearancePreference>[] = [
    { value: 'system', icon: 'phone-portrait', label: t('settings.appearance.system') },
    { value: 'light', icon: 'sunny', label: t('settings.appearance.light') },
    { value: 'dark', icon: 'moon', label: t('settings.appearance.dark') },
  ];

  return (
    <>
      <ListRow
        icon="contrast"
        title={t('settings.appearance.title')}
        subtitle={t(`settings.appearance.${appearance}`)}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.sheetProps}
        title={t('settings.appearance.title')}
        options={options}
        value={appearance}
        onChange={setAppearance}
      />
    </>
  );
}
