import type { Language } from '@carnation/contract';
import { eq, inArray, lte } from 'drizzle-orm';
import { SESSION_IDLE_TIMEOUT_MS } from '../../access/authenticate';
import { getTimeFromNow } from '../../core/clock';
import type { ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { signWithAllKeys } from '../../core/secrets';
import { getDatabaseErrorCode, UNIQUE_VIOLATION } from '../../db/database';
import { accounts, bannedAddresses, sessions, signInCodes } from '../../db/schema';

export const EMAIL_PURPOSE = 'email';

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
