import './pluralRules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferencesStore } from '@/stores/preferences';
import { DEFAULT_LANGUAGE, resolveLanguage, resources, type LanguageCode } from './languages';

export function getActiveLanguage(): LanguageCode {
  const deviceLanguageCodes = getLocales().map(locale => locale.languageCode);
  return resolveLanguage(usePreferencesStore.getState().language, deviceLanguageCodes);
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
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
