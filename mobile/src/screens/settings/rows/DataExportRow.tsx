import { useTranslation } from 'react-i18next';

import { ListRow, Spinner } from '../../../components/ui';
import { useExportData } from '../../../data/personalData';
import { showErrorToast } from '../../../stores/toastStore';

export function DataExportRow(): React.JSX.Element {
  const { t } = useTranslation();
  const { isPending, mutate: exportData } = useExportData();

  function startExport(): void {
    if (!isPending) {
      exportData(undefined, { onError: showErrorToast });
    }
  }

  return (
    <ListRow
      icon="download"
      title={t('privacy.export.title')}
      trailing={isPending ? <Spinner /> : undefined}
      onPress={startExport}
    />
  );
}
