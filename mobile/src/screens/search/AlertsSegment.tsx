import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Alert } from '../../api/schema';
import { AlertCard, AlertCardSkeleton } from '../../components/alert/AlertCard';
import {
  Button,
  ConfirmationSheet,
  EmptyState,
  PaginatedList,
  type SheetVisibilityProps,
} from '../../components/ui';
import { useAlerts, useDeleteAlert, useToggleAlert } from '../../data/alerts';
import { getPageItems } from '../../data/pagination';
import { useLocale } from '../../hooks/useLocale';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useSheet } from '../../hooks/useSheet';
import { describeFilter } from '../../lib/searchFormat';
import { showToast } from '../../stores/toastStore';
import { SPACING } from '../../theme';
import { NotificationPermissionBanner } from '../settings/NotificationPermissionBanner';
import { NewAlertSheet } from './NewAlertSheet';

export function AlertsSegment(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alertsQuery = useAlerts();
  const toggleAlert = useToggleAlert();
  const newAlertSheet = useSheet();
  const deletionSheet = useSheet();
  const [alertToDelete, setAlertToDelete] = useState<Alert>();
  const hasActiveAlert = getPageItems(alertsQuery.data).some((alert) => alert.active);
  useRefetchOnFocus(alertsQuery);

  function requestDeletion(alert: Alert): void {
    setAlertToDelete(alert);
    deletionSheet.open();
  }

  return (
    <>
      <PaginatedList
        query={alertsQuery}
        skeleton={<AlertCardSkeleton />}
        errorTitle={t('alerts.loadFailed')}
        header={hasActiveAlert && <NotificationPermissionBanner style={styles.banner} />}
        emptyState={
          <EmptyState
            illustration="noAlerts"
            title={t('alerts.emptyTitle')}
            message={t('alerts.emptyMessage')}
            action={{ label: t('alerts.create'), onPress: newAlertSheet.open }}
          />
        }
        renderItem={(alert) => (
          <AlertCard
            alert={alert}
            onPress={() => navigation.navigate('AlertResults', { alertId: alert.id })}
            onToggle={() => toggleAlert(alert)}
            onDelete={() => requestDeletion(alert)}
          />
        )}
        footer={
          <Button
            icon="add"
            variant="secondary"
            label={t('alerts.createAnother')}
            onPress={newAlertSheet.open}
            style={styles.createButton}
          />
        }
      />
      <NewAlertSheet {...newAlertSheet.sheetProps} />
      {alertToDelete && <AlertDeletionSheet {...deletionSheet.sheetProps} alert={alertToDelete} />}
    </>
  );
}

function AlertDeletionSheet({
  alert,
  ...sheetProps
}: SheetVisibilityProps & { alert: Alert }): React.JSX.Element {
  const { t } = useTranslation();
  const { title } = describeFilter(alert, useLocale(), t);
  const { mutate: deleteAlert, isPending } = useDeleteAlert();

  function confirmDeletion(): void {
    sheetProps.onClose();
    showToast(t('alerts.deleted'));
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t('alerts.deleteTitle')}
      message={t('alerts.deleteMessage', { title })}
      confirmLabel={t('common.delete')}
      isDestructive
      isSubmitting={isPending}
      onConfirm={() => deleteAlert(alert.id, { onSuccess: confirmDeletion })}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
  createButton: { marginTop: SPACING.md },
});
