import { useTranslation } from 'react-i18next';

import type { NotificationSettings } from '../../api/schema';
import {
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
  StackHeader,
  Switch,
  Text,
} from '../../components/ui';
import { NOTIFICATION_TOPICS, useNotificationSettings } from '../../data/notificationSettings';
import type { IconName } from '../../theme';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';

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
        <NotificationPermissionBanner />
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
