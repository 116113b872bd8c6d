import type { Language } from '@carnation/contract';
import { useLanguageStore } from './languageStore';

export function useLanguage(): Language {
  return useLanguageStore(state => state.language);
}
