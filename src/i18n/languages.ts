import { en } from './locales/en';

/** A language needs an entry here, one in LANGUAGE_NAMES and its data in pluralRules.ts. */
export const resources = {
  en: { translation: en },
};

export type LanguageCode = keyof typeof resources;
export type LanguagePreference = 'system' | LanguageCode;

export const DEFAULT_LANGUAGE: LanguageCode = 'en';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: 'English',
};

function isLanguageCode(code: string | null): code is LanguageCode {
  return code !== null && Object.keys(resources).includes(code);
}

/** Returns `preference`, or for "system" the first supported entry of `deviceLanguageCodes`. */
export function resolveLanguage(
  preference: LanguagePreference,
  deviceLanguageCodes: readonly (string | null)[],
): LanguageCode {
  return [preference, ...deviceLanguageCodes].find(isLanguageCode) ?? DEFAULT_LANGUAGE;
}
