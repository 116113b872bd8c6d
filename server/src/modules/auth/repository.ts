import { MAX_SIGN_IN_ATTEMPT_COUNT } from '@carnation/contract';
import type { Language } from '@carnation/contract';
import { and, eq, gt, inArray, lt, lte, sql } from 'drizzle-orm';
import { SESSION_IDLE_TIMEOUT_MS } from '../../access/authenticate';
import { getTimeFromNow } from '../../core/clock';
import type { ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { signWithAllKeys } from '../../core/secrets';
import { getDatabaseErrorCode, UNIQUE_VIOLATION } from '../../db/database';
import { accounts, bannedAddresses, sessions, signInCodes } from '../../db/schema';

export const EMAIL_PURPOSE = 'email';

export type SignInCode = typeof signInCodes.$inferSelect;

export async function upsertSignInCode({ db }: ServerContext, code: SignInCode): Promise<void> {
  await db
    .insert(signInCodes)
    .values(code)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: code });
}

/** Counts one attempt in a single statement, so that concurrent guesses share the limit. */
export async function claimSignInAttempt(
  { db, clock }: ServerContext,
  emailHash: string,
): Promise<SignInCode | undefined> {
  const [code] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.emailHash, emailHash),
        gt(signInCodes.expiresAt, clock.now()),
        lt(signInCodes.attemptCount, MAX_SIGN_IN_ATTEMPT_COUNT),
      ),
    )
    .returning();
  return code;
}

export async function refundSignInAttempt(
  { db }: ServerContext,
  { emailHash, codeHash }: SignInCode,
): Promise<void> {
  await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} - 1` })
    .where(and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash)));
}

/** Resolves to false when another request has already used or replaced the code. */
export async function deleteSignInCode(
  { db }: ServerContext,
  { emailHash, codeHash }: SignInCode,
): Promise<boolean> {
  const result = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash)));
  return result.rowCount === 1;
}

export async function isAddressBanned(
  { db, config }: ServerContext,
  email: string,
): Promise<boolean> {
  const emailHashes = signWithAllKeys(config, EMAIL_PURPOSE, email);
  return (await db.$count(bannedAddresses, inArray(bannedAddresses.emailHash, emailHashes))) > 0;
}

export async function findAccountId(
  { db }: ServerContext,
  email: string,
): Promise<string | undefined> {
  const [account] = await db
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.email, email));
  return account?.id;
}

/** Returns the id of the account with the address `email`, and creates the account if there is none. */
export async function upsertAccount(
  { db, clock }: ServerContext,
  email: string,
  language: Language,
): Promise<string> {
  const now = clock.now();
  const [account] = await db
    .insert(accounts)
    .values({ email, language, createdAt: now, lastActiveAt: now })
    .onConflictDoUpdate({ target: accounts.email, set: { lastActiveAt: now } })
    .returning({ id: accounts.id });
  return requireFound(account).id;
}

export async function lockAccount({ db }: ServerContext, id: string): Promise<void> {
  await db
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, id))
    .for('no key update');
}

/** Resolves to false when another account has the address `email`. */
export async function updateEmail(
  { db }: ServerContext,
  id: string,
  email: string,
): Promise<boolean> {
  try {
    await db.update(accounts).set({ email }).where(eq(accounts.id, id));
    return true;
  } catch (error) {
    if (getDatabaseErrorCode(error) === UNIQUE_VIOLATION) {
      return false;
    }
    throw error;
  }
}

export async function deleteExpiredCredentials({ db, clock }: ServerContext): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
  await db
    .delete(sessions)
    .where(lte(sessions.lastUsedAt, getTimeFromNow(clock, -SESSION_IDLE_TIMEOUT_MS)));
}
