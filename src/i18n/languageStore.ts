import type { Language } from '@carnation/contract';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { usePreferencesStore } from '@/stores/preferences';
import { createFormatLocale, resolveLanguage } from './languages';

function detectLanguage(): Language {
  const deviceLanguageCodes = getLocales().map(locale => locale.languageCode);
  return resolveLanguage(usePreferencesStore.getState().language, deviceLanguageCodes);
}

/** The active language: the preference if there is one, otherwise the device's. */
export const useLanguageStore = create(() => ({ language: detectLanguage() }));

function refreshLanguage(): void {
  const language = detectLanguage();
  if (language !== useLanguageStore.getState().language) {
    useLanguageStore.setState({ language });
  }
}

usePreferencesStore.subscribe(refreshLanguage);
// Android keeps the app running when the device language changes.
AppState.addEventListener('change', refreshLanguage);

/** Returns the Intl locale for `language` in the device's region. */
export function getFormatLocale(language: string): string {
  return createFormatLocale(language, getLocales()[0].regionCode);
}
