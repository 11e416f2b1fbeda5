import { CompanyProfileScreen } from '../screens/company/CompanyProfileScreen';
import { JobDetailScreen } from '../screens/seeker/JobDetailScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { Stack } from './Stack';

/** The screens that both roles can open. */
export const commonScreens = (
  <Stack.Group>
    <Stack.Screen name="JobDetail" component={JobDetailScreen} />
    <Stack.Screen name="CompanyProfile" component={CompanyProfileScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </Stack.Group>
);
