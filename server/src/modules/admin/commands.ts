import { emailSchema } from '@carnation/contract';
import { z } from 'zod';
import type { ServerContext } from '../../core/context';
import { parseInput } from '../../core/errors';
import { withTransaction } from '../../db/transaction';
import { getAccountRows, lockMemberStatus, updateAccount } from '../account/repository';
import { findAccountId } from '../auth/repository';
import { applyProfileDecision } from '../moderation/reviews';
import { deleteAccount } from '../personalData/deletion';
import { grantPremium } from '../premium/entitlement';

interface Command {
  parameterNames: string[];
  /** Receives the account that EMAIL names and the remaining arguments. Resolves to the line to print. */
  run(context: ServerContext, accountId: string, values: string[]): Promise<string>;
}

const dayCountSchema = z.object({ DAYS: z.coerce.number().positive().max(36_500) });

/** Approves a pending profile, because the first moderator has nobody to review it. */
function grantModerator(context: ServerContext, accountId: string): Promise<void> {
  return withTransaction(context, async transaction => {
    const { member } = await getAccountRows(transaction, accountId);
    const status = member && (await lockMemberStatus(transaction, accountId));
    if (status === 'banned' || status === 'rejected') {
      throw new Error(`the account of EMAIL has status "${status}" and cannot become a moderator`);
    }
    await updateAccount(transaction, accountId, { role: 'moderator' });
    if (status === 'pending') {
      await applyProfileDecision(transaction, { memberId: accountId });
    }
  });
}

const COMMANDS = new Map<string, Command>(
  Object.entries({
    'grant-moderator': {
      parameterNames: ['EMAIL'],
      async run(context, accountId) {
        await grantModerator(context, accountId);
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
  const accountId = await findAccountId(context, email);
  if (!accountId) {
    throw new Error(`no account has the EMAIL "${email}"; sign in with it first`);
  }
  return command.run(context, accountId, values.slice(1));
}
