import { createNameSchema, emailSchema } from '@carnation/contract';
import fc from 'fast-check';
import { createInstance } from 'i18next';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { en } from '@/i18n/locales/en';
import { createDateFormatters } from './formatDate';
import { createNumberFormatters } from './formatNumber';
import { isolateBidiText, WEB_LINK_PATTERN } from './formatUserText';
import { formatValidationIssue } from './formatValidationIssue';

const t = await createInstance().init({
  resources: { en: { translation: en } },
  lng: 'en',
  interpolation: { escapeValue: false },
});

describe('date formatters', () => {
  const { formatDate, formatDayLabel, formatRelativeTime, formatTime } = createDateFormatters(
    t,
    'en-GB',
    true,
  );
  const now = new Date(2027, 2, 20, 0, 30);

  it.each([
    [-10, 'Just now'],
    [0.9, 'Just now'],
    [59, '59 min'],
    [60, '1 h'],
    [1440, '1 d'],
    [10_080, '13 Mar'],
  ])('formats an age of %d minutes as "%s"', (minuteCount, expected) => {
    const noon = new Date(2027, 2, 20, 12);
    expect(formatRelativeTime(noon.getTime() - minuteCount * 60_000, noon)).toBe(expected);
  });

  it('labels days by the calendar instead of by elapsed time', () => {
    expect(formatDayLabel(new Date(2027, 2, 19, 23, 50), now)).toBe('Yesterday');
    expect(formatDayLabel(new Date(2027, 2, 20, 23, 50), now)).toBe('Today');
    expect(formatDayLabel(new Date(2026, 2, 20), now)).toBe('20 Mar 2026');
  });

  it('pads the hour on a 24-hour clock only', () => {
    expect(formatTime(now)).toBe('00:30');
    expect(
      createDateFormatters(t, 'en-US', false).formatTime(new Date(2027, 2, 20, 1, 22)),
    ).toMatch(/^1:22\sAM$/);
  });

  it('applies the daylight saving rules of timeZone', () => {
    expect(formatTime('2027-03-26T21:00:00Z', 'Europe/Berlin')).toBe('22:00');
    expect(formatTime('2027-04-02T20:00:00Z', 'Europe/Berlin')).toBe('22:00');
  });

  it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('keeps a calendar date in %s', timeZone => {
    expect(formatDate('2009-01-07', 'medium', timeZone)).toBe('7 Jan 2009');
  });
});

describe('number formatters', () => {
  const { formatCount, formatDistance } = createNumberFormatters(t, 'en-US', true);

  it.each([
    [999, '999'],
    [1000, '1K'],
    [1299, '1.2K'],
    [34_900, '34K'],
    [999_999, '999K'],
    [1_250_000, '1.2M'],
  ])('formats the count %d as "%s"', (count, expected) => {
    expect(formatCount(count)).toBe(expected);
  });

  it('formats distances in whole units of at least 1', () => {
    expect([0, 10].map(formatDistance)).toEqual(['1 mi', '6 mi']);
    expect(createNumberFormatters(t, 'de-DE', false).formatDistance(1200)).toBe('1.200 km');
  });
});

describe('user text', () => {
  it.each([
    ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
    ['(Http://example.com/run), then', 'Http://example.com/run'],
    ['https://example.com/Pride_(film)!', 'https://example.com/Pride_(film)'],
    ['Tickets: WWW.example.com/pride, see you', 'WWW.example.com/pride'],
    ['awww.so.sweet www.hello www...', undefined],
    ['carnation://settings tel:123 file:///photo.jpg https://', undefined],
  ])('matches only the web link in "%s"', (text, expected) => {
    expect(WEB_LINK_PATTERN.exec(text)?.[0]).toBe(expected);
  });

  it('keeps no direction control inside the isolate', () => {
    const unit = fc.constantFrom('a', 'م', '\u202E', '\u202C', '\u2067', '\u2069');
    fc.assert(
      fc.property(fc.string({ unit }), text => {
        expect(isolateBidiText(text)).toBe(`\u2068${text.replace(/\P{L}/gu, '')}\u2069`);
      }),
    );
  });
});

describe('formatValidationIssue', () => {
  it.each([
    ['  ', t('validation.required'), createNameSchema(2, 30)],
    [undefined, t('validation.required'), z.string()],
    ['🏳️‍🌈', 'Use at least 2 characters.', createNameSchema(2, 30)],
    ['abcd', 'Use at most 3 characters.', createNameSchema(2, 3)],
    ['sam', t('validation.invalidEmail'), emailSchema],
    [null, t('validation.choiceRequired'), z.enum(['a'])],
    [['a', 'b'], 'Choose at most 1.', z.array(z.string()).max(1)],
    ['a', t('validation.invalid'), z.string().refine(() => false, 'technical message')],
  ])('translates the issue of %j to "%s"', (input, expected, schema) => {
    const [issue] = schema.safeParse(input, { reportInput: true }).error.issues;
    expect(formatValidationIssue(t, issue)).toBe(expected);
  });
});
