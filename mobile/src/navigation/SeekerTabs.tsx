import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useOpenPendingLink } from './linking';
import type { SeekerTabParamList } from './routes';
import { useTabBarOptions } from './tabOptions';

const Tab = createBottomTabNavigator<SeekerTabParamList>();

export function SeekerTabs(): React.JSX.Element {
  const tabBarOptions = useTabBarOptions();
  useOpenPendingLink();

  return <Tab.Navigator screenOptions={tabBarOptions}>{null}</Tab.Navigator>;
}
