import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '../components/ui';
import type { Dependencies } from '../dependencies';
import { DependenciesContext } from './DependenciesContext';

interface RootProvidersProps {
  dependencies: Dependencies;
  children: ReactNode;
}

/** The providers that outlive a session. */
export function RootProviders({ dependencies, children }: RootProvidersProps): React.JSX.Element {
  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            {children}
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}
