import './pluralRules';
import { getLanguageDirection, type Language } from '@carnation/contract';
import { createInstance, type PostProcessorModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isolateLtrText, markRtlText } from './bidi';
import { DEFAULT_LANGUAGE } from './languages';
import { getFormatLocale, useLanguageStore } from './languageStore';
import { translationBackend } from './translationBackend';

export function getActiveLanguage(): Language {
  return useLanguageStore.getState().language;
}

function isRtl(): boolean {
  return getLanguageDirection(getActiveLanguage()) === 'rtl';
}

const directionMarker: PostProcessorModule = {
  type: 'postProcessor',
  name: 'directionMarker',
  process: text => (isRtl() ? markRtlText(text) : text),
};

export const i18n = createInstance();

void i18n
  .use(translationBackend)
  .use(directionMarker)
  .use(initReactI18next)
  .init({
    lng: getActiveLanguage(),
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    postProcess: directionMarker.name,
    // React renders strings as text, so values need bidirectional isolation, not HTML escaping.
    interpolation: { escape: value => (isRtl() ? isolateLtrText(value) : value) },
  });

i18n.services.formatter?.addCached('number', (language = DEFAULT_LANGUAGE) => {
  const numberFormat = new Intl.NumberFormat(getFormatLocale(language));
  return value => numberFormat.format(value);
});

useLanguageStore.subscribe(({ language }) => {
  void i18n.changeLanguage(language);
});
