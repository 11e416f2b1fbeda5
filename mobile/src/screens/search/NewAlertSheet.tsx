import { useTranslation } from 'react-i18next';

import type { TradeId } from '../../api/schema';
import { FilterSheet } from '../../components/search/FilterSheet';
import { Button, type SheetVisibilityProps } from '../../components/ui';
import { EMPTY_FILTER } from '../../lib/searchFilter';
import { useAlertCreation } from './useAlertCreation';

interface NewAlertSheetProps extends SheetVisibilityProps {
  initialTradeId?: TradeId;
}

export function NewAlertSheet({
  initialTradeId,
  ...sheetProps
}: NewAlertSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { createAlert, isCreating } = useAlertCreation(sheetProps.onClose);

  return (
    <FilterSheet
      {...sheetProps}
      title={t('alerts.newTitle')}
      initialFilter={{ ...EMPTY_FILTER, trade_ids: initialTradeId ? [initialTradeId] : [] }}
      hasQueryField
      renderSubmitButton={(submitForm) => (
        <Button label={t('alerts.save')} isSubmitting={isCreating} onPress={submitForm} />
      )}
      onSubmit={createAlert}
    />
  );
}
