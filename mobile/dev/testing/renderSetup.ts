import { onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { i18n } from '../../src/i18n';
import { useLocationStore } from '../../src/stores/locationStore';
import { usePreferencesStore } from '../../src/stores/preferencesStore';
import { hideToast } from '../../src/stores/toastStore';
import type { FakeApiServer } from './fakeApiServer';

// A render loads the modules of its components on first use, which can take seconds.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  hideToast();
  useLocationStore.setState(useLocationStore.getInitialState());
  usePreferencesStore.setState({ language: null, appearance: 'system' });
  await i18n.changeLanguage('en');
});

/** Cuts or restores the connection, both for requests and as the device reports it. */
export function setOnline(apiServer: FakeApiServer, isOnline: boolean): void {
  apiServer.isReachable = isOnline;
  act(() => onlineManager.setOnline(isOnline));
}
