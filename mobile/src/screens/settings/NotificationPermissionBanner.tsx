import { useTranslation } from 'react-i18next';
import { Linking, type StyleProp, type ViewStyle } from 'react-native';

import { Banner } from '../../components/ui';
import { useNotificationPermission } from '../../notifications/permission';

/** Shown while the system does not allow the app to notify. */
export function NotificationPermissionBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): React.JSX.Element | null {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();

  if (permission === undefined || permission === 'granted') {
    return null;
  }
  const action =
    permission === 'requestable'
      ? { label: t('notifications.allow'), onPress: requestPermission }
      : { label: t('common.openSettings'), onPress: () => void Linking.openSettings() };
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      message={t('notifications.notAllowed')}
      action={action}
      style={style}
    />
  );
}
