import type { Language } from '../core/primitives';
import { en } from './en';

/** The sentences about the law, shared by the server's responses and the app's offline warning. */
export type RightsTexts = typeof en;

const RIGHTS_TEXTS: Partial<Record<Language, RightsTexts>> = { en };

export function getRightsTexts(language: Language): RightsTexts {
  return RIGHTS_TEXTS[language] ?? en;
}
