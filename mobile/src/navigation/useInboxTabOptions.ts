import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import type { Role } from '../api/schema';
import { useUnreadConversationCount } from '../data/conversations';
import { createTabOptions } from './tabOptions';

const MAX_BADGE_COUNT = 99;

export function useInboxTabOptions(role: Role): BottomTabNavigationOptions {
  const { t } = useTranslation();
  const count = useUnreadConversationCount(role);
  const options = createTabOptions(t('chat.inbox.title'), 'chatbubble-ellipses');

  if (count === 0) {
    return options;
  }
  return {
    ...options,
    tabBarBadge: count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count,
    tabBarAccessibilityLabel: t('chat.inbox.unreadTab', { count }),
  };
}
