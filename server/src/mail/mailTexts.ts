import type { Language } from '@carnation/contract';
import { ar } from './locales/ar';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { pt } from './locales/pt';

const MAIL_TEXTS: Record<Language, typeof en> = { en, es, pt, fr, de, ar };

export function getMailTexts(language: Language): typeof en {
  return MAIL_TEXTS[language];
}
