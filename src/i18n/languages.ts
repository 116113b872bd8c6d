import { LANGUAGES, type Language } from '@carnation/contract';

export type LanguagePreference = 'system' | Language;

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  ar: 'العربية',
};

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some(language => language === code);
}

/** Returns `preference`, or for "system" the first supported entry of `deviceLanguageCodes`. */
export function resolveLanguage(
  preference: LanguagePreference,
  deviceLanguageCodes: readonly (string | null)[],
): Language {
  return [preference, ...deviceLanguageCodes].find(isLanguage) ?? DEFAULT_LANGUAGE;
}

/**
 * Fixes the calendar and the digits: some Arabic regions default to the Hijri calendar or to
 * Arabic-Indic digits, which would contradict the years, ages and codes in the texts.
 */
export function createFormatLocale(language: string, regionCode: string | null): string {
  const locale = regionCode ? `${language}-${regionCode}` : language;
  return language === 'ar' ? `${locale}-u-ca-gregory-nu-latn` : locale;
}
