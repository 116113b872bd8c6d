import { normalizeSearchText } from '@carnation/contract';
import { publishEvent } from '../../../core/context';
import type { ServerContext } from '../../../core/context';
import { signValue } from '../../../core/secrets';
import { getDatabaseErrorCode } from '../../../db/database';
import { withTransaction } from '../../../db/transaction';
import { toApiError } from '../../../http/errorHandler';
import { findSendFacts, findTextTargets, insertMessages, tryLockBatch } from './batchRepository';
import { decideOutcomes } from './decisions';
import type { Candidate } from './decisions';
import type { SendOutcome, SendRequest } from './types';

/** SQLSTATE classes 22 and 23 (data, integrity): the errors that one message can cause. */
const MESSAGE_ERROR_CODE_PATTERN = /^2[23]/;

/** Ignores case, accents and spacing, so that trivial variations count as one text. */
function hashText({ config }: ServerContext, { senderId, text }: SendRequest): string {
  return signValue(config, 'unanswered-text', senderId + normalizeSearchText(text));
}

async function findCandidates(
  transaction: ServerContext,
  requests: SendRequest[],
  now: Date,
): Promise<Candidate[]> {
  const busyIds = await tryLockBatch(transaction, requests);
  // A second statement, because its snapshot must be taken after the locks.
  const factRows = await findSendFacts(transaction, requests, now);
  return factRows.map((facts, index) => {
    const request = requests[index] as SendRequest;
    const isUnanswered = facts.state === 'active' && !facts.hasRecipientWritten;
    return {
      request,
      facts,
      hasLocks: !busyIds.has(request.conversationId),
      textHash: isUnanswered && request.text !== '' ? hashText(transaction, request) : null,
    };
  });
}

async function writeBatch(
  transaction: ServerContext,
  requests: SendRequest[],
): Promise<SendOutcome[]> {
  const now = transaction.clock.now();
  const candidates = await findCandidates(transaction, requests, now);
  const texts = candidates.flatMap(({ request, textHash }) =>
    textHash ? { senderId: request.senderId, textHash } : [],
  );
  const outcomes = decideOutcomes(candidates, {
    now,
    rateLimit: transaction.config.rateLimits.messages,
    textTargets: await findTextTargets(transaction, texts, now),
  });
  const created = outcomes.filter(outcome => outcome.type === 'created');
  if (created.length > 0) {
    await insertMessages(transaction, created, now);
    await publishEvent(transaction, 'messages.created', {
      messages: created.map(({ request, message, recipientId, isFirstUnread }) => ({
        id: message.id,
        conversationId: request.conversationId,
        senderId: request.senderId,
        recipientId,
        isFirstUnread,
      })),
    });
  }
  return outcomes;
}

/** Commits `requests` in one transaction, or singly if one of them makes it fail. Never rejects. */
export async function commitBatch(
  context: ServerContext,
  requests: SendRequest[],
): Promise<SendOutcome[]> {
  try {
    return await withTransaction(context, transaction => writeBatch(transaction, requests));
  } catch (error) {
    if (
      requests.length === 1 ||
      !MESSAGE_ERROR_CODE_PATTERN.test(getDatabaseErrorCode(error) ?? '')
    ) {
      const { code, message } = toApiError(error, context.logger);
      return requests.map(request => ({ type: 'refused', request, refusal: { code, message } }));
    }
    const outcomes: SendOutcome[] = [];
    for (const request of requests) {
      const isBehindDeferred = outcomes.some(
        outcome =>
          outcome.type === 'deferred' && outcome.request.conversationId === request.conversationId,
      );
      outcomes.push(
        ...(isBehindDeferred
          ? [{ type: 'deferred', request } as const]
          : await commitBatch(context, [request])),
      );
    }
    return outcomes;
  }
}
