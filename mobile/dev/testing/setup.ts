import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { resetWebSocket } from './fakeSocketServer';

jest.mock('@flyerhq/react-native-chat-ui', () => jest.requireActual<object>('./chatUiMock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
  ...jest.requireActual<object>('./bottomSheetMock'),
  __esModule: true,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@shopify/flash-list', () => jest.requireActual<object>('./flashListMock'));
jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual<{ randomUUID: () => string }>('node:crypto').randomUUID,
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
// The package has no mock, and throws on import without its native module.
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/lib/module/mock'),
);

// React captures a stack trace for each element, and Jest raises Node's limit of 10 frames to 100.
Error.stackTraceLimit = 10;

// Hermes lacks these constructors, so code that uses one must fail here too.
for (const name of ['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat']) {
  Reflect.deleteProperty(Intl, name);
}

beforeEach(async () => {
  resetWebSocket();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});
