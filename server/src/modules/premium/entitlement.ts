import { DAY_MS } from '@carnation/contract';
import { eq } from 'drizzle-orm';
import { isPremiumActive } from '../../access/premium';
import type { ServerContext } from '../../core/context';
import { accounts } from '../../db/schema';
import { withTransaction } from '../../db/transaction';
import { enqueueJob } from '../../jobs/job';
import type { Job } from '../../jobs/job';
import { emitToAccount } from '../../realtime/emit';
import { relocateMember } from '../account/location';
import { getAccountRows, updateAccount } from '../account/repository';

/** Resets the stored extras. The member's own requests lose them at `premiumUntil` without this job. */
export const endExpiredPremiumJob: Job<{ accountId: string }> = {
  name: 'end_expired_premium',
  async run(context, { accountId }) {
    const [account] = await context.db.select().from(accounts).where(eq(accounts.id, accountId));
    if (account && !isPremiumActive(account.premiumUntil, context.clock.now())) {
      await relocateMember(context, accountId, { cityOverrideId: null, invisible: false });
      emitToAccount(context, accountId, 'account.changed');
    }
  },
};

export function setPremiumUntil(
  context: ServerContext,
  accountId: string,
  premiumUntil: Date,
): Promise<void> {
  return withTransaction(context, async transaction => {
    await updateAccount(transaction, accountId, { premiumUntil });
    await enqueueJob(
      transaction,
      endExpiredPremiumJob,
      { accountId },
      { runAt: premiumUntil, key: accountId },
    );
    emitToAccount(transaction, accountId, 'account.changed');
  });
}

/** Adds `dayCount` days of complimentary premium and returns the new end. */
export async function grantPremium(
  context: ServerContext,
  accountId: string,
  dayCount: number,
): Promise<Date> {
  const { account } = await getAccountRows(context, accountId);
  const startMs = Math.max(context.clock.now().getTime(), account.premiumUntil?.getTime() ?? 0);
  const premiumUntil = new Date(startMs + dayCount * DAY_MS);
  await setPremiumUntil(context, accountId, premiumUntil);
  return premiumUntil;
}
