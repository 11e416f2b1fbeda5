import { useTranslation } from 'react-i18next';
import { Linking, type StyleProp, type ViewStyle } from 'react-native';

import type { NotificationSettings } from '../../api/schema';
import {
  Banner,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
  StackHeader,
  Switch,
  Text,
} from '../../components/ui';
import { NOTIFICATION_TOPICS, useNotificationSettings } from '../../data/notificationSettings';
import { useNotificationPermission } from '../../notifications/permission';
import type { IconName } from '../../theme';

const ICON_BY_TOPIC: Record<keyof NotificationSettings, IconName> = {
  new_jobs: 'briefcase',
  applications: 'document-text',
  messages: 'chatbubble-ellipses',
};

export function NotificationSettingsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { settings, changeSetting } = useNotificationSettings();

  return (
    <Screen>
      <StackHeader title={t('notifications.title')} />
      <ScreenScrollView>
        <PermissionBanner />
        <ListGroup>
          {NOTIFICATION_TOPICS.map((topic) => (
            <ListRow
              key={topic}
              icon={ICON_BY_TOPIC[topic]}
              title={t(`notifications.topics.${topic}.title`)}
              subtitle={t(`notifications.topics.${topic}.description`)}
              trailing={
                <Switch
                  label={t(`notifications.topics.${topic}.title`)}
                  value={settings[topic]}
                  onChange={(isEnabled) => changeSetting(topic, isEnabled)}
                />
              }
            />
          ))}
        </ListGroup>
        <Text variant="caption" color="textMuted">
          {t('notifications.deliveryNote')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

export function PermissionBanner({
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
