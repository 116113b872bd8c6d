import './pluralRules';
import type { Language } from '@carnation/contract';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferencesStore } from '@/stores/preferences';
import { DEFAULT_LANGUAGE, resolveLanguage } from './languages';
import { translationBackend } from './translationBackend';

export function getActiveLanguage(): Language {
  const deviceLanguageCodes = getLocales().map(locale => locale.languageCode);
  return resolveLanguage(usePreferencesStore.getState().language, deviceLanguageCodes);
}

export const i18n = createInstance();

void i18n
  .use(translationBackend)
  .use(initReactI18next)
  .init({
    lng: getActiveLanguage(),
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // React renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });

usePreferencesStore.subscribe((state, previousState) => {
  if (state.language !== previousState.language) {
    void i18n.changeLanguage(getActiveLanguage());
  }
});
