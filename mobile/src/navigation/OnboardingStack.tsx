import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { RoleChoiceScreen } from '../screens/auth/RoleChoiceScreen';
import { CompanySetupScreen } from '../screens/company/CompanySetupScreen';
import { Stack, STACK_OPTIONS } from './Stack';

export function OnboardingStack(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      <Stack.Screen name="CompanySetup" component={CompanySetupScreen} />
    </Stack.Navigator>
  );
}
