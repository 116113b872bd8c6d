import { MAX_SIGN_IN_ATTEMPT_COUNT } from '@carnation/contract';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { signInCodes } from '../../db/schema';

export type SignInCode = typeof signInCodes.$inferSelect;

function matchesCode({ emailHash, codeHash }: SignInCode): SQL | undefined {
  return and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash));
}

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

export async function refundSignInAttempt({ db }: ServerContext, code: SignInCode): Promise<void> {
  await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} - 1` })
    .where(matchesCode(code));
}

/** Resolves to false when another request has already used or replaced the code. */
export async function deleteSignInCode({ db }: ServerContext, code: SignInCode): Promise<boolean> {
  const result = await db.delete(signInCodes).where(matchesCode(code));
  return result.rowCount === 1;
}
