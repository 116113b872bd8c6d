import type { Endpoint } from '@carnation/contract';
import type { AccountContext } from '../../core/context';
import { signValue } from '../../core/secrets';
import { withTransaction } from '../../db/transaction';
import { decryptText, encryptText } from './encryption';
import { insertStoredResponse, lockStoredResponse } from './repository';

interface IdempotentRequest {
  endpoint: Endpoint;
  idempotencyKey: string;
  input: unknown;
}

/**
 * Runs `handle`, unless the viewer has already sent the same key and input: then it returns the
 * first response. That response is encrypted under `idempotencyKey`, which the server does not keep,
 * so the database holds no readable copy of content that is later deleted.
 */
export function runIdempotentRequest(
  context: AccountContext,
  { endpoint, idempotencyKey, input }: IdempotentRequest,
  handle: (transaction: AccountContext) => unknown,
): Promise<unknown> {
  const request = JSON.stringify([context.viewer.id, endpoint.path, idempotencyKey, input]);
  const requestHash = signValue(context.config, 'idempotent-request', request);
  const encryptionKey = Buffer.from(
    signValue(context.config, 'stored-response', request),
    'base64url',
  );
  return withTransaction(context, async transaction => {
    const encryptedBody = await lockStoredResponse(transaction, requestHash);
    if (encryptedBody) {
      return JSON.parse(decryptText(encryptionKey, encryptedBody));
    }
    const body = endpoint.response.parse(await handle(transaction));
    await insertStoredResponse(
      transaction,
      requestHash,
      encryptText(encryptionKey, JSON.stringify(body)),
    );
    return body;
  });
}
