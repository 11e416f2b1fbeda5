import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import type { RootStackParamList } from './routes';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** Screens draw their own headers. */
export const STACK_OPTIONS = { headerShown: false };

/** For a form that has a close button instead of a back button. */
export function useFormOptions(): NativeStackNavigationOptions {
  // The reduce-motion setting of iOS does not apply to a custom transition.
  return { animation: useReducedMotion() ? 'fade' : 'slide_from_bottom', gestureEnabled: false };
}
