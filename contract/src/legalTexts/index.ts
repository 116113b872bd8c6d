import type { Language } from '../core/primitives';
import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { pt } from './pt';

/** Bundled with the app, so that they open offline, and served by the server as public pages. */
export type LegalTexts = typeof en;
export type LegalDocumentId = keyof LegalTexts['documents'];

export const LEGAL_DOCUMENT_IDS = Object.keys(en.documents) as LegalDocumentId[];
export const LEGAL_REVISION_DATE = '2027-01-08';

const LEGAL_TEXTS: Record<Language, LegalTexts> = { en, es, pt, fr, de, ar };

export function getLegalTexts(language: Language): LegalTexts {
  return LEGAL_TEXTS[language];
}
