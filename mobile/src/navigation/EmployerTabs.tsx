import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOpenTappedNotification } from '../notifications/taps';
import { InboxScreen } from '../screens/chat/InboxScreen';
import { OwnCompanyScreen } from '../screens/company/OwnCompanyScreen';
import { EmployerJobsScreen } from '../screens/employer/EmployerJobsScreen';
import { useOpenPendingLink } from './linking';
import type { EmployerTabParamList } from './routes';
import { createTabOptions, useTabBarOptions } from './tabOptions';
import { useInboxTabOptions } from './useInboxTabOptions';

const Tab = createBottomTabNavigator<EmployerTabParamList>();

export function EmployerTabs(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabBarOptions = useTabBarOptions();
  const inboxOptions = useInboxTabOptions('employer');
  useOpenPendingLink();
  useOpenTappedNotification('employer');

  return (
    <Tab.Navigator screenOptions={tabBarOptions}>
      <Tab.Screen
        name="EmployerJobs"
        component={EmployerJobsScreen}
        options={createTabOptions(t('tabs.jobs'), 'briefcase')}
      />
      <Tab.Screen
        name="Post"
        options={createTabOptions(t('tabs.post'), 'add-circle')}
        listeners={{
          tabPress: (event) => {
            event.preventDefault();
            navigation.navigate('JobForm', { mode: 'new' });
          },
        }}
      >
        {() => null}
      </Tab.Screen>
      <Tab.Screen name="Inbox" component={InboxScreen} options={inboxOptions} />
      <Tab.Screen
        name="OwnCompany"
        component={OwnCompanyScreen}
        options={createTabOptions(t('tabs.company'), 'storefront')}
      />
    </Tab.Navigator>
  );
}
