import fc from 'fast-check';
import { expect, it } from 'vitest';
import { detectTextDirection, isolateLtrText, markRtlText } from './bidi';

it.each([
  ['3 friends, أهلًا', 'ltr'],
  ['«أهلًا» Sam', 'rtl'],
  ['שלום', 'rtl'],
  ['สวัสดี', 'ltr'],
  ['12:30 🌈', undefined],
])('detects the direction of "%s" as %s', (text, expectedDirection) => {
  expect(detectTextDirection(text)).toBe(expectedDirection);
});

it('isolates left-to-right values only', () => {
  expect(isolateLtrText('1sam@example.com')).toBe('\u20681sam@example.com\u2069');
  for (const text of ['سامي', '29', markRtlText('Sam، 29')]) {
    expect(isolateLtrText(text)).toBe(text);
  }
});

it('marks right-to-left text that starts with another character', () => {
  expect(markRtlText('Sam، 29')).toBe('\u200FSam، 29');
  expect(markRtlText('5 كم')).toBe('\u200F5 كم');
  expect(markRtlText('مرحبًا Sam')).toBe('مرحبًا Sam');
});

it('never marks ASCII text', () => {
  fc.assert(fc.property(fc.string(), text => markRtlText(text) === text));
});
