import { getLanguageDirection } from '@carnation/contract';
import { useLanguage } from '@/i18n/useLanguage';

export function useIsRtl(): boolean {
  return getLanguageDirection(useLanguage()) === 'rtl';
}
