import { publishEvent } from '../../../core/context';
import type { ServerContext } from '../../../core/context';
import { DEADLOCK_DETECTED, getDatabaseErrorCode } from '../../../db/database';
import { toApiError } from '../../../http/errorHandler';
import { signalRecipients } from '../../notifications/delivery';
import { writeBatch } from './batchRepository';
import { toOutcome } from './outcomes';
import type { SendOutcome, SendRequest } from './types';

/** SQLSTATE classes 22 and 23 (data, integrity): the errors that one message can cause. */
const MESSAGE_ERROR_CODE_PATTERN = /^2[23]/;
/** These are violated when another instance stores a message of the sender after the snapshot. */
const SENDER_CONSTRAINT_NAMES = ['messages_sender_index', 'messages_client_index'];

function isConcurrencyError(error: unknown): boolean {
  const { cause } = error as { cause?: { constraint?: string } };
  return (
    getDatabaseErrorCode(error) === DEADLOCK_DETECTED ||
    SENDER_CONSTRAINT_NAMES.includes(cause?.constraint ?? '')
  );
}

async function storeBatch(context: ServerContext, requests: SendRequest[]): Promise<SendOutcome[]> {
  const sentAt = context.clock.now();
  const { rows, notifiedRecipients } = await writeBatch(context, requests, sentAt);
  signalRecipients(context, notifiedRecipients);
  await publishEvent(context, 'messages.committed', {
    messageCount: rows.filter(row => row.verdict === 'created').length,
  });
  return rows.map((row, index) =>
    toOutcome(requests[index] as SendRequest, row, context.config.rateLimits.messages, sentAt),
  );
}

/** Commits `requests` together, or singly if one of them makes that fail. Never rejects. */
export async function commitBatch(
  context: ServerContext,
  requests: SendRequest[],
): Promise<SendOutcome[]> {
  try {
    return await storeBatch(context, requests);
  } catch (error) {
    if (requests.length > 1 && MESSAGE_ERROR_CODE_PATTERN.test(getDatabaseErrorCode(error) ?? '')) {
      const outcomes: SendOutcome[] = [];
      for (const request of requests) {
        outcomes.push(...(await commitBatch(context, [request])));
      }
      return outcomes;
    }
    if (isConcurrencyError(error)) {
      return requests.map(request => ({ type: 'deferred', request }));
    }
    const { code, message } = toApiError(error, context.logger);
    return requests.map(request => ({ type: 'refused', request, refusal: { code, message } }));
  }
}
