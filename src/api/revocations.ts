import { endpoints } from '@carnation/contract';
import { createSerialQueue } from '@/services/serialQueue';
import type { SecureStorage } from '@/services/storage';
import { hasErrorCode } from '@/utils/apiError';
import { callEndpoint } from './client';

const REVOCATIONS_KEY = 'session.pendingRevocations';
const MAX_PENDING_TOKEN_COUNT = 20;

const enqueueUpdate = createSerialQueue();

async function readPendingTokens(secureStorage: SecureStorage): Promise<string[]> {
  return (await secureStorage.getItem(REVOCATIONS_KEY))?.split(' ') ?? [];
}

/** Updates run one at a time, so that none overwrites another. */
function updatePendingTokens(
  secureStorage: SecureStorage,
  update: (tokens: string[]) => string[],
): Promise<void> {
  return enqueueUpdate(async () => {
    const tokens = update(await readPendingTokens(secureStorage)).slice(-MAX_PENDING_TOKEN_COUNT);
    await (tokens.length === 0
      ? secureStorage.removeItem(REVOCATIONS_KEY)
      : secureStorage.setItem(REVOCATIONS_KEY, tokens.join(' ')));
  });
}

/** Keeps `token` in the keychain until `sendRevocations` has ended its session on the server. */
export function enqueueRevocation(secureStorage: SecureStorage, token: string): Promise<void> {
  return updatePendingTokens(secureStorage, tokens => [...tokens, token]);
}

export async function sendRevocations(secureStorage: SecureStorage): Promise<void> {
  for (const token of await readPendingTokens(secureStorage)) {
    const isRevoked = await callEndpoint(endpoints.signOut, {}, { token }).then(
      () => true,
      (error: unknown) => hasErrorCode(error, 'unauthenticated'),
    );
    if (isRevoked) {
      await updatePendingTokens(secureStorage, tokens => tokens.filter(other => other !== token));
    }
  }
}
