import type { AppServices } from './appServices';

/** Key of the token in `secureStorage`. */
export const SESSION_TOKEN_KEY = 'session.token';

/**
 * Key in `storage` that is set while a member is signed in. The iOS keychain outlives an uninstall
 * and `storage` does not, so a token without this marker belongs to a previous install.
 */
export const SESSION_MARKER_KEY = 'session.isActive';

export interface StoredSession {
  token: string | null;
  hasMarker: boolean;
}

export async function readStoredSession({
  secureStorage,
  storage,
}: Pick<AppServices, 'secureStorage' | 'storage'>): Promise<StoredSession> {
  const [token, marker] = await Promise.all([
    secureStorage.getItem(SESSION_TOKEN_KEY),
    storage.getItem(SESSION_MARKER_KEY),
  ]);
  return { token, hasMarker: marker !== null };
}
