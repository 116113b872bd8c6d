import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { ConfigurationError, readVariable } from '../core/config';
import type { Environment } from '../core/config';
import { createAppleVerifier } from './appleVerifier';
import type { AppleCredentials } from './appleVerifier';
import { createGoogleVerifier } from './googleVerifier';
import type { GoogleCredentials } from './googleVerifier';
import type { ReceiptVerifiers } from './receiptVerifier';

const APPLE_VARIABLE_NAMES = [
  'APPLE_ISSUER_ID',
  'APPLE_KEY_ID',
  'APPLE_APP_ID',
  'APPLE_PRIVATE_KEY_FILE',
  'APPLE_ROOT_CERTIFICATE_FILE',
];

/** Parses the file whose path is in the variable `name`. The error never quotes the content. */
function readFileVariable<Value>(
  environment: Environment,
  name: string,
  expectedContent: string,
  parseContent: (content: Buffer) => Value,
): Value {
  const filePath = readVariable(environment, name, z.string());
  try {
    return parseContent(readFileSync(filePath));
  } catch {
    throw new ConfigurationError(
      `${name} is invalid: expected the path of a readable ${expectedContent}`,
    );
  }
}

function parsePrivateKey(pem: Buffer | string): string {
  return createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString();
}

function readAppleCredentials(environment: Environment): AppleCredentials {
  return {
    issuerId: readVariable(environment, 'APPLE_ISSUER_ID', z.string()),
    keyId: readVariable(environment, 'APPLE_KEY_ID', z.string()),
    appId: readVariable(environment, 'APPLE_APP_ID', z.coerce.number().int().positive()),
    privateKey: readFileVariable(environment, 'APPLE_PRIVATE_KEY_FILE', '.p8 key', parsePrivateKey),
    rootCertificate: readFileVariable(
      environment,
      'APPLE_ROOT_CERTIFICATE_FILE',
      'X.509 certificate',
      content => new X509Certificate(content).raw,
    ),
  };
}

function readGoogleCredentials(environment: Environment): GoogleCredentials {
  return readFileVariable(environment, 'GOOGLE_SERVICE_ACCOUNT_FILE', 'JSON key', content => {
    const account = z
      .object({ client_email: z.string(), private_key: z.string() })
      .parse(JSON.parse(content.toString()));
    return { email: account.client_email, key: parsePrivateKey(account.private_key) };
  });
}

/** Returns a verifier for each configured store. A store's library is imported at its first request. */
export function createReceiptVerifiers(environment: Environment): ReceiptVerifiers {
  const isSet = (name: string): boolean => Boolean(environment[name]?.trim());
  const verifiers: ReceiptVerifiers = {};
  if (APPLE_VARIABLE_NAMES.some(isSet)) {
    verifiers.apple = createAppleVerifier(
      readAppleCredentials(environment),
      () => import('@apple/app-store-server-library'),
    );
  }
  if (isSet('GOOGLE_SERVICE_ACCOUNT_FILE')) {
    verifiers.google = createGoogleVerifier(readGoogleCredentials(environment));
  }
  return verifiers;
}
