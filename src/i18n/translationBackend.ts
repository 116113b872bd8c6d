/* eslint @typescript-eslint/no-require-imports: ['error', { allow: ['/locales/'] }] */
import type { Language } from '@carnation/contract';
import type { BackendModule, ResourceLanguage } from 'i18next';
import { en } from './locales/en';

/** Metro evaluates a module on its first `require`, so unused languages cost no start-up time. */
const TRANSLATION_LOADERS: Record<Language, () => ResourceLanguage> = {
  en: () => en,
  es: () => require('./locales/es').es,
  pt: () => require('./locales/pt').pt,
  fr: () => require('./locales/fr').fr,
  de: () => require('./locales/de').de,
  ar: () => require('./locales/ar').ar,
};

export const translationBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language, _namespace, callback) =>
    callback(null, TRANSLATION_LOADERS[language as Language]()),
};
