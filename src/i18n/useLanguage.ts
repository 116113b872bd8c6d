import type { Language } from '@carnation/contract';
import { useTranslation } from 'react-i18next';
import { resolveLanguage } from './languages';

export function useLanguage(): Language {
  return resolveLanguage('system', [useTranslation().i18n.language]);
}
