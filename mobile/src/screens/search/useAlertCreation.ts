import { useTranslation } from 'react-i18next';

import type { SearchFilter } from '../../api/schema';
import { useSaveAlert } from '../../data/alerts';
import { useNotificationPrompt } from '../../notifications/permission';
import { showToast } from '../../stores/toastStore';

interface AlertCreation {
  /** Does nothing while `isCreating`. */
  createAlert: (filter: SearchFilter) => void;
  isCreating: boolean;
}

export function useAlertCreation(onCreated?: () => void): AlertCreation {
  const { t } = useTranslation();
  const { mutate: saveAlert, isPending } = useSaveAlert();
  const promptForNotifications = useNotificationPrompt();

  function confirmCreation(): void {
    onCreated?.();
    showToast(t('alerts.saved'));
    promptForNotifications('alert');
  }

  function createAlert(filter: SearchFilter): void {
    if (!isPending) {
      saveAlert(filter, { onSuccess: confirmCreation });
    }
  }

  return { createAlert, isCreating: isPending };
}
