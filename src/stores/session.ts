import { create } from 'zustand';
import type { AppServices } from '@/services/appServices';

interface Session {
  /** False until the token and the query cache have been read from storage. */
  isRestored: boolean;
  token: string | null;
}

type SignOutCleanup = (services: AppServices) => void | Promise<void>;

export const useSession = create<Session>(() => ({ isRestored: false, token: null }));

const signOutCleanups = new Set<SignOutCleanup>();

/**
 * Runs `cleanup` at every sign-out, before `services.storage` is cleared. It is for state in memory
 * and in the keychain. Returns the function that unregisters it.
 */
export function registerSignOutCleanup(cleanup: SignOutCleanup): () => void {
  signOutCleanups.add(cleanup);
  return () => {
    signOutCleanups.delete(cleanup);
  };
}

/** A failing cleanup does not prevent the others. */
export async function runSignOutCleanups(services: AppServices): Promise<void> {
  await Promise.allSettled([...signOutCleanups].map(async cleanup => cleanup(services)));
}
