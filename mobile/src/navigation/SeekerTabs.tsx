import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { useOpenTappedNotification } from '../notifications/taps';
import { InboxScreen } from '../screens/chat/InboxScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { FeedScreen } from '../screens/seeker/FeedScreen';
import { MyJobsScreen } from '../screens/seeker/MyJobsScreen';
import { useOpenPendingLink } from './linking';
import type { SeekerTabParamList } from './routes';
import { createTabOptions, useTabBarOptions } from './tabOptions';
import { useInboxTabOptions } from './useInboxTabOptions';

const Tab = createBottomTabNavigator<SeekerTabParamList>();

export function SeekerTabs(): React.JSX.Element {
  const { t } = useTranslation();
  const tabBarOptions = useTabBarOptions();
  const inboxOptions = useInboxTabOptions('seeker');
  useOpenPendingLink();
  useOpenTappedNotification('seeker');

  return (
    <Tab.Navigator screenOptions={tabBarOptions}>
      <Tab.Screen
        name="Feed"
        component={FeedScreen}
        options={createTabOptions(t('tabs.jobs'), 'briefcase')}
      />
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={createTabOptions(t('search.title'), 'search')}
      />
      <Tab.Screen
        name="MyJobs"
        component={MyJobsScreen}
        options={createTabOptions(t('tabs.myJobs'), 'bookmark')}
      />
      <Tab.Screen name="Inbox" component={InboxScreen} options={inboxOptions} />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(t('tabs.profile'), 'person-circle')}
      />
    </Tab.Navigator>
  );
}
