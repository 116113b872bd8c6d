import type { Language } from '@carnation/contract';
import { en } from './locales/en';

const MAIL_TEXTS: Partial<Record<Language, typeof en>> = { en };

export function getMailTexts(language: Language): typeof en {
  return MAIL_TEXTS[language] ?? en;
}
