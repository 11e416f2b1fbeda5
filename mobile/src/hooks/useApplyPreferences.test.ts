import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { i18n } from '../i18n';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useApplyPreferences } from './useApplyPreferences';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

function setDeviceLanguages(languageCodes: string[]): void {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  jest.mocked(useLocales).mockReturnValue(locales as ReturnType<typeof useLocales>);
}

async function loadStoredPreferences(storedText: string): Promise<void> {
  await AsyncStorage.setItem('preferences', storedText);
  await usePreferencesStore.persist.rehydrate();
}

beforeEach(() => {
  setDeviceLanguages(['sq']);
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
});

it.each([
  [['sq'], 'sq'],
  [['it', 'sq', 'en'], 'sq'],
  [['de'], 'en'],
])('shows a device with the languages %j in %s', (languageCodes, expected) => {
  setDeviceLanguages(languageCodes);

  renderHook(useApplyPreferences);

  expect(i18n.language).toBe(expected);
});

it('prefers the stored language to the device language', async () => {
  await loadStoredPreferences(JSON.stringify({ state: { language: 'en' }, version: 0 }));

  renderHook(useApplyPreferences);

  expect(i18n.language).toBe('en');
});

it('becomes ready when the stored preferences are unreadable', async () => {
  await loadStoredPreferences('{"state":');

  const { result } = renderHook(useApplyPreferences);

  expect(result.current).toBe(true);
});
