import './renderSetup';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationAction,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { User } from '../../src/api/schema';
import { AccessibilityLayer } from '../../src/components/ui';
import { RootProviders } from '../../src/context/RootProviders';
import { SessionProvider } from '../../src/context/SessionContext';
import type { Dependencies } from '../../src/dependencies';
import type { SessionStore } from '../../src/stores/sessionStore';
import { createFakeDependencies } from './fakeDependencies';
import { buildUser } from './fixtures';
import { launchSessionStore, signInUser } from './sessionFixture';

const Stack = createNativeStackNavigator();

interface RenderScreenOptions<Props> {
  params?: Props extends { route: { params?: infer Params } } ? Params : object;
  /** The default is a seeker. Null renders the screen signed out. */
  user?: User | null;
  dependencies?: Dependencies;
}

export interface RenderedScreen {
  store: SessionStore;
  /** The `{name, params}` that the screen last navigated to. Going back gives `Previous`. */
  getCurrentRoute: () => object | undefined;
}

/** Renders one screen with the real session, cache and outbox, without loading the others. */
export async function renderScreen<Props>(
  component: ComponentType<Props>,
  options: RenderScreenOptions<Props> = {},
): Promise<RenderedScreen> {
  const { params, user = buildUser(), dependencies = createFakeDependencies() } = options;
  const store = await launchSessionStore(dependencies);
  if (user) {
    await signInUser(store, user);
  }

  const navigationRef = createNavigationContainerRef();
  const unhandledActions: NavigationAction[] = [];
  const routes = [{ name: 'Previous' }, { name: 'Tested', params: params as object | undefined }];

  await renderAsync(
    <RootProviders dependencies={dependencies}>
      <SessionProvider store={store}>
        <BottomSheetModalProvider>
          <AccessibilityLayer>
            <NavigationContainer
              ref={navigationRef}
              initialState={{ routes }}
              onUnhandledAction={(action) => unhandledActions.push(action)}
            >
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Previous">{() => null}</Stack.Screen>
                <Stack.Screen name="Tested" component={component as ComponentType} />
              </Stack.Navigator>
            </NavigationContainer>
          </AccessibilityLayer>
        </BottomSheetModalProvider>
      </SessionProvider>
    </RootProviders>,
  );

  return {
    store,
    getCurrentRoute: () => unhandledActions.at(-1)?.payload ?? navigationRef.getCurrentRoute(),
  };
}
