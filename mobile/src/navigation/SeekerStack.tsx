import { commonScreens } from './commonScreens';
import { SeekerTabs } from './SeekerTabs';
import { Stack, STACK_OPTIONS } from './Stack';

export function SeekerStack(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SeekerTabs" component={SeekerTabs} />
      {commonScreens}
    </Stack.Navigator>
  );
}
