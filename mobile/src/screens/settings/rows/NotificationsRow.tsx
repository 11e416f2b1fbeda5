import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { NOTIFICATION_TOPICS } from '../../../data/notificationSettings';
import { capitalizeText } from '../../../lib/text';

export function NotificationsRow(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSession().user.notification_settings;
  const enabledTopics = NOTIFICATION_TOPICS.filter((topic) => settings[topic])
    .map((topic) => t(`notifications.topics.${topic}.title`).toLowerCase())
    .join(', ');

  return (
    <ListRow
      icon="notifications"
      title={t('notifications.title')}
      subtitle={capitalizeText(enabledTopics) || t('notifications.off')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
