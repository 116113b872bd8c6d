import { LANGUAGES, languageSchema } from '@carnation/contract';
import type { Language } from '@carnation/contract';
import type { Request } from 'express';

/** Returns the best match for the Accept-Language header, or English. */
export function getRequestLanguage(request: Request): Language {
  return languageSchema.catch('en').parse(request.acceptsLanguages(...LANGUAGES));
}
