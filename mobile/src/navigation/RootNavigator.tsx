import { NavigationContainer } from '@react-navigation/native';

import type { Role } from '../api/schema';
import { AccessibilityLayer } from '../components/ui';
import { useSessionStore } from '../context/SessionContext';
import type { SessionState } from '../stores/sessionStore';
import { EmployerStack } from './EmployerStack';
import { OnboardingStack } from './OnboardingStack';
import { SeekerStack } from './SeekerStack';
import { SignInStack } from './SignInStack';
import { useNavigationTheme } from './useNavigationTheme';

type StackName = 'signIn' | 'onboarding' | Role;

const STACKS: Record<StackName, React.ComponentType> = {
  signIn: SignInStack,
  onboarding: OnboardingStack,
  seeker: SeekerStack,
  employer: EmployerStack,
};

function selectStackName({ session }: SessionState): StackName {
  return session ? (session.activeRole ?? 'onboarding') : 'signIn';
}

export function RootNavigator(): React.JSX.Element {
  const theme = useNavigationTheme();
  const stackName = useSessionStore(selectStackName);
  const ActiveStack = STACKS[stackName];

  // The key discards the history on a role switch, which would otherwise keep the common screens.
  return (
    <AccessibilityLayer>
      <NavigationContainer key={stackName} theme={theme}>
        <ActiveStack />
      </NavigationContainer>
    </AccessibilityLayer>
  );
}
