import { Stack, STACK_OPTIONS } from './Stack';

export function SignInStack(): React.JSX.Element {
  return <Stack.Navigator screenOptions={STACK_OPTIONS}>{null}</Stack.Navigator>;
}
