import { LANGUAGES } from '@carnation/contract';
import { afterEach, expect, it, vi } from 'vitest';
import { createFormatLocale, resolveLanguage } from './languages';

afterEach(() => vi.unstubAllGlobals());

it('falls back to English when no device language is supported', () => {
  expect(resolveLanguage('system', ['th', null])).toBe('en');
});

it('prefers the chosen language, then the first supported device language', () => {
  expect(resolveLanguage('de', ['ar'])).toBe('de');
  expect(resolveLanguage('system', ['th', 'ar', 'en'])).toBe('ar');
});

it.each(['EG', 'SA', 'IR', null])(
  'formats Gregorian years and ASCII digits in ar-%s',
  regionCode => {
    const locale = createFormatLocale('ar', regionCode);
    expect(new Date('2027-06-01').toLocaleDateString(locale, { year: 'numeric' })).toBe('2027');
    expect(new Intl.NumberFormat(locale).format(250)).toBe('250');
  },
);

it('loads plural rules for every language with only the Intl APIs of Hermes', async () => {
  const { Collator, DateTimeFormat, NumberFormat, PluralRules, getCanonicalLocales } = Intl;
  vi.stubGlobal('Intl', { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales });
  await import('./pluralRules');
  for (const language of LANGUAGES) {
    for (const count of [0, 1, 2, 3, 11, 100]) {
      expect(new Intl.PluralRules(language).select(count)).toBe(
        new PluralRules(language).select(count),
      );
    }
  }
});
