import { Stack, STACK_OPTIONS } from './Stack';

export function OnboardingStack(): React.JSX.Element {
  return <Stack.Navigator screenOptions={STACK_OPTIONS}>{null}</Stack.Navigator>;
}
