import { commonScreens } from './commonScreens';
import { EmployerTabs } from './EmployerTabs';
import { Stack, STACK_OPTIONS } from './Stack';

export function EmployerStack(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="EmployerTabs" component={EmployerTabs} />
      {commonScreens}
    </Stack.Navigator>
  );
}
