import type { Language } from '@carnation/contract';
import { en } from './en';

const CHALLENGE_TEXTS: Partial<Record<Language, typeof en>> = { en };

export function getChallengeTexts(language: Language): typeof en {
  return CHALLENGE_TEXTS[language] ?? en;
}
