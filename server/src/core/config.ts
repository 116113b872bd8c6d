import { DEFAULT_RATE_LIMITS } from '@carnation/contract';
import type { Operator, RateLimit, RateLimitName } from '@carnation/contract';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

export class ConfigurationError extends Error {}

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  /** The address at which clients reach the server, without a trailing slash. */
  publicUrl: string;
  secretKey: string;
  smtpUrl: string;
  mailFrom: string;
  mediaDirectory: string;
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

const positiveIntegerSchema = z.coerce.number().int().positive();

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
  return {
    databaseUrl: read(
      'DATABASE_URL',
      z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
    ),
    databasePoolSize: read('DATABASE_POOL_SIZE', positiveIntegerSchema.min(3).default(20)),
    host: read('HOST', z.string().default('127.0.0.1')),
    port: read('PORT', z.coerce.number().int().min(0).max(65535).default(4000)),
    publicUrl: read('PUBLIC_URL', z.url({ protocol: /^https?$/ })).replace(/\/+$/, ''),
    secretKey: read('SECRET_KEY', z.string().min(32)),
    smtpUrl: read('SMTP_URL', z.url({ protocol: /^smtps?$/ })),
    mailFrom: read('MAIL_FROM', z.string().includes('@')),
    mediaDirectory: read('MEDIA_DIRECTORY', z.string()),
    operator: {
      name: read('OPERATOR_NAME', z.string().nullable().default(null)),
      contactEmail: read('CONTACT_EMAIL', z.email().nullable().default(null)),
    },
    trustedProxies: read('TRUSTED_PROXIES', z.string().default(''))
      .split(/[\s,]+/)
      .filter(Boolean),
    sandboxPurchaseEmails: read('SANDBOX_PURCHASE_EMAILS', z.string().toLowerCase().default(''))
      .split(/[\s,]+/)
      .filter(Boolean),
    logLevel: read(
      'LOG_LEVEL',
      z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    ),
    rateLimits: readRateLimits(environment),
  };
}
