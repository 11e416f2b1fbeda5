import { useTranslation } from 'react-i18next';

import { AppLanguageSheet, LOCALE_NAMES } from '../../../components/settings/AppLanguageSheet';
import { ListRow } from '../../../components/ui';
import { useLocale } from '../../../hooks/useLocale';
import { useSheet } from '../../../hooks/useSheet';

export function LanguageRow(): React.JSX.Element {
  const { t } = useTranslation();
  const locale = useLocale();
  const sheet = useSheet();

  return (
    <>
      <ListRow
        icon="language"
        title={t('settings.language')}
        subtitle={LOCALE_NAMES[locale]}
        onPress={sheet.open}
      />
      <AppLanguageSheet {...sheet.sheetProps} />
    </>
  );
}
