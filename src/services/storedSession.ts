import type { AppServices } from './appServices';

/** Key of the token in `secureStorage`. */
export const SESSION_TOKEN_KEY = 'session.token';

/**
 * Key in `storage` that is set while a member is signed in. A token without this marker, or the
 * reverse, is left by an interrupted sign-in or sign-out.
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
