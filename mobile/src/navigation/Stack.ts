import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from './routes';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** Screens draw their own headers. */
export const STACK_OPTIONS = { headerShown: false };

/** For a form that has a close button in place of a back button. */
export const FORM_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;
