import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../components/ui';
import { useDependencies } from '../context/DependenciesContext';
import { usePromptStore } from './permission';

function closePrompt(): void {
  usePromptStore.setState({ isOpen: false });
}

/** The explanation that `useNotificationPrompt` opens above any screen. */
export function NotificationPromptSheet(): React.JSX.Element {
  const { t } = useTranslation();
  const { notifier } = useDependencies();
  const { isOpen, reason } = usePromptStore();

  function requestPermission(): void {
    closePrompt();
    void notifier.requestPermission();
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={closePrompt}
      title={t(`notifications.prompt.${reason}.title`)}
      message={t(`notifications.prompt.${reason}.message`)}
      confirmLabel={t('notifications.allow')}
      cancelLabel={t('notifications.notNow')}
      onConfirm={requestPermission}
    />
  );
}
