import { ROLES } from '@carnation/contract';
import type { Language } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../columns';

export const roleEnum = pgEnum('account_role', ROLES);

/** Sign-in identity. The profile is the row of `members` with the same id. */
export const accounts = pgTable(
  'accounts',
  {
    id: createIdColumn(),
    email: text().notNull().unique(),
    role: roleEnum().notNull().default('member'),
    language: text().$type<Language>().notNull().default('en'),
    /** The later of `complimentaryUntil` and the end of the store subscriptions. */
    premiumUntil: createTimeColumn(),
    complimentaryUntil: createTimeColumn(),
    createdAt: createTimeColumn().notNull(),
    lastActiveAt: createTimeColumn().notNull(),
  },
  table => [
    index('accounts_last_active_index').on(table.lastActiveAt),
    index('accounts_moderator_index')
      .on(table.id)
      .where(sql`${table.role} = 'moderator'`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    deviceName: text().notNull().default(''),
    createdAt: createTimeColumn().notNull(),
    lastUsedAt: createTimeColumn().notNull(),
  },
  table => [index('sessions_account_index').on(table.accountId, table.createdAt, table.id)],
);

export const accountPins = pgTable('account_pins', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  salt: text().notNull(),
  pinHash: text().notNull(),
  /** From this time, a sign-in code alone signs in and removes the PIN. */
  resetAt: createTimeColumn(),
});

/** Counted per scope, so that wrong PINs at sign-in cannot lock out a signed-in device. */
export const pinAttempts = pgTable(
  'pin_attempts',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    scope: text().$type<'signIn' | 'session'>().notNull(),
    failureCount: integer().notNull(),
    lockedUntil: createTimeColumn(),
  },
  table => [primaryKey({ columns: [table.accountId, table.scope] })],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  language: text().$type<Language>().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: createTimeColumn().notNull(),
});

/** Keyed hashes of the addresses of banned accounts that were deleted. */
export const bannedAddresses = pgTable('banned_addresses', {
  emailHash: text().primaryKey(),
  createdAt: createTimeColumn().notNull(),
});
