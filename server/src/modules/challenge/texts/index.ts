import type { Language } from '@carnation/contract';
import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { pt } from './pt';

const CHALLENGE_TEXTS: Record<Language, typeof en> = { en, es, pt, fr, de, ar };

export function getChallengeTexts(language: Language): typeof en {
  return CHALLENGE_TEXTS[language];
}
