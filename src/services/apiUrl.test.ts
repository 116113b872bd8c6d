import { describe, expect, it } from 'vitest';
import { parseReleaseApiUrl } from './apiUrl';

describe('parseReleaseApiUrl', () => {
  it.each([
    ['https://api.example.org', 'https://api.example.org'],
    ['https://example.org:8443/api/ ', 'https://example.org:8443/api'],
  ])('normalises "%s" to "%s"', (value, expectedUrl) => {
    expect(parseReleaseApiUrl(value)).toBe(expectedUrl);
  });

  it.each([
    undefined,
    '',
    'example.org',
    'http://example.org',
    'https://',
    'https://example.org?a',
  ])('rejects %j with a message that names the variable', value => {
    expect(() => parseReleaseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  });
});
