import type { Language } from '../core/primitives';
import { en } from './en';

/** Bundled with the app, so that they open offline, and served by the server as public pages. */
export type LegalTexts = typeof en;
export type LegalDocumentId = keyof LegalTexts['documents'];

export const LEGAL_DOCUMENT_IDS = Object.keys(en.documents) as LegalDocumentId[];
export const LEGAL_REVISION_DATE = '2027-01-07';

export const LEGAL_TEXTS: Partial<Record<Language, LegalTexts>> = { en };

export function getLegalTexts(language: Language): LegalTexts {
  return LEGAL_TEXTS[language] ?? en;
}
