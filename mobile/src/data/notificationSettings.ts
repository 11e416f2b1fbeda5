import { useMutation } from '@tanstack/react-query';

import type { NotificationSettings } from '../api/schema';
import { useSession } from '../context/SessionContext';
import { showErrorToast } from '../stores/toastStore';
import { useUpdateAccount } from './account';

export const NOTIFICATION_TOPICS = ['new_jobs', 'applications', 'messages'] as const;

interface NotificationSettingsControl {
  settings: NotificationSettings;
  /** Shows the change at once, and rolls it back if the request fails. */
  changeSetting: (topic: keyof NotificationSettings, isEnabled: boolean) => void;
}

export function useNotificationSettings(): NotificationSettingsControl {
  const { user } = useSession();
  const updateAccount = useUpdateAccount();
  const mutation = useMutation({
    // Each request carries all three values, so they must reach the server in order.
    scope: { id: 'notificationSettings' },
    mutationFn: (settings: NotificationSettings) =>
      updateAccount.mutateAsync({ notification_settings: settings }),
    onError: showErrorToast,
  });
  const settings = mutation.isPending ? mutation.variables : user.notification_settings;

  return {
    settings,
    changeSetting: (topic, isEnabled) => mutation.mutate({ ...settings, [topic]: isEnabled }),
  };
}
