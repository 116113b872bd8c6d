import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createAppleSigner } from '../../../dev/testing/stores/appleSigner';
import { createReceiptVerifiers } from './createReceiptVerifiers';

const directory = mkdtempSync(path.join(tmpdir(), 'carnation-billing-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeFixture(fileName, content) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

const { privateKey, certificate } = createAppleSigner().root;
const environment = {
  APPLE_ISSUER_ID: 'issuer',
  APPLE_KEY_ID: 'key',
  APPLE_APP_ID: '1234',
  APPLE_PRIVATE_KEY_FILE: writeFixture('key.p8', privateKey),
  APPLE_ROOT_CERTIFICATE_FILE: writeFixture('root.cer', certificate),
  GOOGLE_SERVICE_ACCOUNT_FILE: writeFixture(
    'account.json',
    JSON.stringify({ client_email: 'billing@carnation.test', private_key: privateKey }),
  ),
};
const variableNames = Object.keys(environment);

test('creates a verifier only for a configured store', () => {
  expect(createReceiptVerifiers({ APPLE_KEY_ID: ' ' })).toEqual({});
  expect(Object.keys(createReceiptVerifiers(environment))).toEqual(['apple', 'google']);
});

test.each(variableNames.filter(name => name.startsWith('APPLE')))(
  'names %s when it alone is missing',
  name => {
    expect(() => createReceiptVerifiers({ ...environment, [name]: '' })).toThrow(
      `${name} is not set`,
    );
  },
);

test.each(variableNames.filter(name => name.endsWith('FILE')))(
  'names %s when its file is missing or malformed',
  name => {
    for (const filePath of [path.join(directory, 'missing'), writeFixture('malformed', '{}')]) {
      expect(() => createReceiptVerifiers({ ...environment, [name]: filePath })).toThrow(
        `${name} is invalid`,
      );
    }
  },
);
