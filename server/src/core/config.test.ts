import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://127.0.0.1/carnation',
  PUBLIC_URL: 'https://api.example.com/',
  SECRET_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:25',
  MAIL_FROM: 'Carnation <hello@example.com>',
  MEDIA_DIRECTORY: 'media',
};

test.each(Object.keys(REQUIRED_VARIABLES))('readConfig names %s when it is missing', name => {
  expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(`${name} is not set`);
});

test.each([
  'DATABASE_URL',
  'PUBLIC_URL',
  'SECRET_KEY',
  'PREVIOUS_SECRET_KEYS',
  'PORT',
  'REDIS_URL',
  'S3_URL',
  'RATE_LIMIT_READS',
])('readConfig names %s when it is invalid', name => {
  expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: 'wrong' })).toThrow(
    `${name} is invalid`,
  );
});

test('readConfig applies a rate limit override', () => {
  expect(readConfig({ ...REQUIRED_VARIABLES, RATE_LIMIT_CODES_PER_IP: '900' })).toMatchObject({
    publicUrl: 'https://api.example.com',
    rateLimits: { codesPerIp: { limit: 900, windowSeconds: 3600 } },
  });
});

test('docs/configuration.md names every variable that readConfig reads', () => {
  const s3Variables = {
    S3_URL: 'https://s3.example.com/media',
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'key',
  };
  const readNames = [];
  readConfig(
    new Proxy(
      { ...REQUIRED_VARIABLES, ...s3Variables },
      {
        get(variables, name) {
          readNames.push(name);
          return variables[name];
        },
      },
    ),
  );
  const manual = readFileSync('docs/configuration.md', 'utf8');
  expect(readNames).toContain('S3_REGION');
  expect(readNames.filter(name => !manual.includes(`\`${name}\``))).toEqual([]);
});
