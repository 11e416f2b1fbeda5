import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../../components/ui';
import { useExportData } from '../../../data/personalData';
import { useColors } from '../../../hooks/useColors';
import { showErrorToast } from '../../../stores/toastStore';

export function DataExportRow(): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const { isPending, mutate: exportData } = useExportData();
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={colors.textMuted} />;

  function startExport(): void {
    if (!isPending) {
      exportData(undefined, { onError: showErrorToast });
    }
  }

  return (
    <ListRow
      icon="download"
      title={t('privacy.export.title')}
      trailing={isPending ? spinner : undefined}
      onPress={startExport}
    />
  );
}
