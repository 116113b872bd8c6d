import { useTranslation } from 'react-i18next';
import { resolveLanguage, type LanguageCode } from './languages';

export function useLanguage(): LanguageCode {
  return resolveLanguage('system', [useTranslation().i18n.language]);
}
