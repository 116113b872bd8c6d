import { emailSchema } from '@carnation/contract';
import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../core/context';
import { parseInput } from '../../core/errors';
import { accounts, profilePhotos } from '../../db/schema';
import { withTransaction } from '../../db/transaction';
import { updateAccount, updateMember } from '../account/repository';
import { deleteAccount } from '../personalData/deletion';
import { grantPremium } from '../premium/entitlement';

interface Command {
  parameterNames: string[];
  /** Receives the account that EMAIL names and the remaining arguments. Resolves to the line to print. */
  run(context: ServerContext, accountId: string, values: string[]): Promise<string>;
}

const dayCountSchema = z.object({ DAYS: z.coerce.number().positive().max(36_500) });

const COMMANDS = new Map<string, Command>(
  Object.entries({
    'grant-moderator': {
      parameterNames: ['EMAIL'],
      async run(context, accountId) {
        await updateAccount(context, accountId, { role: 'moderator' });
        await updateMember(context, accountId, {
          status: 'approved',
          statusReason: null,
          statusChangedAt: context.clock.now(),
        });
        await context.db
          .update(profilePhotos)
          .set({ review: 'approved' })
          .where(
            and(
              eq(profilePhotos.memberId, accountId),
              eq(profilePhotos.review, 'pending'),
              isNull(profilePhotos.replacesPhotoId),
            ),
          );
        return 'The account is a moderator.';
      },
    },
    'revoke-moderator': {
      parameterNames: ['EMAIL'],
      async run(context, accountId) {
        await updateAccount(context, accountId, { role: 'member' });
        return 'The account is no longer a moderator.';
      },
    },
    'delete-account': {
      parameterNames: ['EMAIL'],
      async run(context, accountId) {
        await deleteAccount(context, accountId);
        return 'The account is deleted.';
      },
    },
    'grant-premium': {
      parameterNames: ['EMAIL', 'DAYS'],
      async run(context, accountId, [days]) {
        const premiumUntil = await grantPremium(
          context,
          accountId,
          parseInput(dayCountSchema, { DAYS: days }).DAYS,
        );
        return `The account has premium until ${premiumUntil.toISOString()}.`;
      },
    },
  } satisfies Record<string, Command>),
);

export async function runAdminCommand(
  context: ServerContext,
  [commandName = '', ...values]: string[],
): Promise<string> {
  const command = COMMANDS.get(commandName);
  if (command?.parameterNames.length !== values.length) {
    const lines = [...COMMANDS].map(
      ([name, { parameterNames }]) => `  npm run admin -- ${name} ${parameterNames.join(' ')}`,
    );
    throw new Error(['Usage:', ...lines].join('\n'));
  }
  const { EMAIL: email } = parseInput(z.object({ EMAIL: emailSchema }), { EMAIL: values[0] });
  const [account] = await context.db
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.email, email));
  if (!account) {
    throw new Error(`no account has the EMAIL "${email}"; sign in with it first`);
  }
  return withTransaction(context, transaction =>
    command.run(transaction, account.id, values.slice(1)),
  );
}
