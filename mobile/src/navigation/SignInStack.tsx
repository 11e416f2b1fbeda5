import { PhoneSignInScreen } from '../screens/auth/PhoneSignInScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { useSignInStore } from '../stores/signInStore';
import { Stack, STACK_OPTIONS } from './Stack';

export function SignInStack(): React.JSX.Element | null {
  const isHydrated = useSignInStore((state) => state.isHydrated);
  if (!isHydrated) {
    return null;
  }

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="PhoneSignIn" component={PhoneSignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
