import type { Article, Language } from '@carnation/contract';
import { requireFound } from '../../../core/errors';
import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { pt } from './pt';

const GUIDE_TEXTS: Record<Language, typeof en> = { en, es, pt, fr, de, ar };

/** The built-in guides by article id. They share a date, so lists show them by descending id. */
export const GUIDE_NAMES: Record<string, keyof typeof en> = {
  'c4f1d7a2-5b38-4e69-9a07-3d52e8b6f410': 'meeting',
  '8e29b6c5-71d4-4f03-b5a8-96c0d1e7a324': 'travelling',
  '37a0e94b-c2f6-48d1-8e53-b714a9f0c265': 'reading',
};

export function getGuideContent(
  articleId: string,
  language: Language,
): Pick<Article, 'title' | 'body'> {
  return GUIDE_TEXTS[language][requireFound(GUIDE_NAMES[articleId])];
}
