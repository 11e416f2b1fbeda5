import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Locale } from '../api/schema';
import type { ColorScheme } from '../theme';

export type AppearancePreference = 'system' | ColorScheme;

interface PreferencesState {
  /** Null follows the device language. */
  language: Locale | null;
  appearance: AppearancePreference;
  /** True once the storage read has finished. A failed read keeps the defaults. */
  isHydrated: boolean;
  setLanguage: (language: Locale) => void;
  setAppearance: (appearance: AppearancePreference) => void;
}

/** Device-wide preferences, which outlive a session. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      language: null,
      appearance: 'system',
      isHydrated: false,
      setLanguage: (language) => set({ language }),
      setAppearance: (appearance) => set({ appearance }),
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ language, appearance }) => ({ language, appearance }),
      onRehydrateStorage: () => markHydrated,
    },
  ),
);

function markHydrated(): void {
  usePreferencesStore.setState({ isHydrated: true });
}
