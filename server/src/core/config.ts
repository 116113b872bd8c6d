import { DEFAULT_RATE_LIMITS, MAX_UPLOAD_BYTES } from '@carnation/contract';
import type { Operator, RateLimit, RateLimitName } from '@carnation/contract';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

export class ConfigurationError extends Error {}

export interface S3Config {
  /** The bucket's address, without a trailing slash. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  /** 0 disables the timeout. */
  databaseQueryTimeoutMs: number;
  host: string;
  port: number;
  /** The address at which clients reach the server, without a trailing slash. */
  publicUrl: string;
  secretKey: string;
  previousSecretKeys: string[];
  smtpUrl: string;
  mailFrom: string;
  /** Unused when `s3` is set. */
  mediaDirectory: string;
  s3?: S3Config;
  redisUrl?: string;
  metricsHost: string;
  metricsPort?: number;
  maxConcurrentRequestCount: number;
  maxSocketCount: number;
  uploadBufferBytes: number;
  sessionCheckIntervalMs: number;
  /** Named in the legal documents. */
  operator: Operator;
  trustedProxies: string[];
  /** The accounts for which a store's test purchase grants premium. */
  sandboxPurchaseEmails: string[];
  logLevel: string;
  rateLimits: Record<RateLimitName, RateLimit>;
}

/** Parses the variable `name`. An empty value counts as missing. The error never quotes the value. */
export function readVariable<Value>(
  environment: Environment,
  name: string,
  schema: z.ZodType<Value>,
): Value {
  const text = environment[name]?.trim() || undefined;
  const result = schema.safeParse(text);
  if (!result.success) {
    throw new ConfigurationError(
      text === undefined
        ? `${name} is not set`
        : `${name} is invalid: ${result.error.issues[0]?.message}`,
    );
  }
  return result.data;
}

/** Awaits the first use of the service that the variable `name` configures. */
export function requireUsable<Value>(name: string, attempt: Promise<Value>): Promise<Value> {
  return attempt.catch((error: NodeJS.ErrnoException) => {
    throw new ConfigurationError(`cannot use ${name}: ${error.message || error.code}`);
  });
}

const positiveIntegerSchema = z.coerce.number().int().positive();
const portSchema = z.coerce.number().int().min(0).max(65535);
const secondsSchema = z.coerce.number().int().min(0).max(86_400);
const secretKeySchema = z.string().min(32);
const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, ''));

function createListSchema(separator: RegExp): z.ZodType<string[]> {
  return z
    .string()
    .default('')
    .transform(text =>
      text
        .split(separator)
        .map(item => item.trim())
        .filter(Boolean),
    );
}

function readS3Config(environment: Environment): S3Config | undefined {
  const url = readVariable(environment, 'S3_URL', baseUrlSchema.optional());
  return url === undefined
    ? undefined
    : {
        url,
        region: readVariable(environment, 'S3_REGION', z.string().default('us-east-1')),
        accessKeyId: readVariable(environment, 'S3_ACCESS_KEY_ID', z.string()),
        secretAccessKey: readVariable(environment, 'S3_SECRET_ACCESS_KEY', z.string()),
      };
}

/** `codesPerIp` is overridden by RATE_LIMIT_CODES_PER_IP, and so on. */
function readRateLimits(environment: Environment): Config['rateLimits'] {
  const entries = Object.entries(DEFAULT_RATE_LIMITS).map(([name, { limit, windowSeconds }]) => {
    const variableName = `RATE_LIMIT_${name.replace(/[A-Z]/g, '_$&').toUpperCase()}`;
    return [
      name,
      {
        windowSeconds,
        limit: readVariable(environment, variableName, positiveIntegerSchema.default(limit)),
      },
    ];
  });
  return Object.fromEntries(entries);
}

export function readConfig(environment: Environment): Config {
  const read = <Value>(name: string, schema: z.ZodType<Value>): Value =>
    readVariable(environment, name, schema);
  const s3 = readS3Config(environment);
  return {
    databaseUrl: read(
      'DATABASE_URL',
      z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
    ),
    databasePoolSize: read('DATABASE_POOL_SIZE', positiveIntegerSchema.min(3).default(20)),
    databaseQueryTimeoutMs:
      read('DATABASE_QUERY_TIMEOUT_SECONDS', secondsSchema.default(60)) * 1000,
    host: read('HOST', z.string().default('127.0.0.1')),
    port: read('PORT', portSchema.default(4000)),
    publicUrl: read('PUBLIC_URL', baseUrlSchema),
    secretKey: read('SECRET_KEY', secretKeySchema),
    previousSecretKeys: read(
      'PREVIOUS_SECRET_KEYS',
      createListSchema(/,/).pipe(z.array(secretKeySchema)),
    ),
    smtpUrl: read('SMTP_URL', z.url({ protocol: /^smtps?$/ })),
    mailFrom: read('MAIL_FROM', z.string().includes('@')),
    mediaDirectory: s3 ? '' : read('MEDIA_DIRECTORY', z.string()),
    s3,
    redisUrl: read('REDIS_URL', z.url({ protocol: /^rediss?$/ }).optional()),
    metricsHost: read('METRICS_HOST', z.string().default('127.0.0.1')),
    metricsPort: read('METRICS_PORT', portSchema.min(1).optional()),
    maxConcurrentRequestCount: read('MAX_CONCURRENT_REQUESTS', positiveIntegerSchema.default(1000)),
    maxSocketCount: read('MAX_SOCKETS', positiveIntegerSchema.default(30_000)),
    uploadBufferBytes:
      read(
        'UPLOAD_BUFFER_MB',
        positiveIntegerSchema.min(MAX_UPLOAD_BYTES / 1024 ** 2).default(250),
      ) *
      1024 ** 2,
    sessionCheckIntervalMs:
      read('SESSION_CHECK_INTERVAL_SECONDS', secondsSchema.min(1).default(15)) * 1000,
    operator: {
      name: read('OPERATOR_NAME', z.string().nullable().default(null)),
      contactEmail: read('CONTACT_EMAIL', z.email().nullable().default(null)),
    },
    trustedProxies: read('TRUSTED_PROXIES', createListSchema(/[\s,]/)),
    sandboxPurchaseEmails: read('SANDBOX_PURCHASE_EMAILS', createListSchema(/[\s,]/)).map(email =>
      email.toLowerCase(),
    ),
    logLevel: read(
      'LOG_LEVEL',
      z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    ),
    rateLimits: readRateLimits(environment),
  };
}
