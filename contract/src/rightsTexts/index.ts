import type { Language } from '../core/primitives';
import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { pt } from './pt';

/** The sentences about the law, shared by the server's responses and the app's offline warning. */
export type RightsTexts = typeof en;

const RIGHTS_TEXTS: Record<Language, RightsTexts> = { en, es, pt, fr, de, ar };

export function getRightsTexts(language: Language): RightsTexts {
  return RIGHTS_TEXTS[language];
}
