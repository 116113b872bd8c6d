import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { LanguagePreference } from '@/i18n/languages';

export type ThemePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  theme: ThemePreference;
  language: LanguagePreference;
  setTheme: (theme: ThemePreference) => void;
  setLanguage: (language: LanguagePreference) => void;
}

/** Device-wide preferences. They contain no account data and survive sign-out. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    set => ({
      theme: 'system',
      language: 'system',
      setTheme: theme => set({ theme }),
      setLanguage: language => set({ language }),
    }),
    { name: 'preferences', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
