import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { ChatScreen } from '../screens/chat/ChatScreen';
import { CompanyProfileScreen } from '../screens/company/CompanyProfileScreen';
import { MediaViewerScreen } from '../screens/media/MediaViewerScreen';
import { ReportScreen } from '../screens/safety/ReportScreen';
import { JobDetailScreen } from '../screens/seeker/JobDetailScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { BlockedScreen } from '../screens/settings/BlockedScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { Stack } from './Stack';

/** The screens that both roles can open. */
export function renderCommonScreens(formOptions: NativeStackNavigationOptions): React.JSX.Element {
  return (
    <Stack.Group>
      <Stack.Screen name="JobDetail" component={JobDetailScreen} />
      <Stack.Screen
        name="MediaViewer"
        component={MediaViewerScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="CompanyProfile" component={CompanyProfileScreen} />
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="Report" component={ReportScreen} options={formOptions} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Blocked" component={BlockedScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Group>
  );
}
