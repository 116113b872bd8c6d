import { create } from 'zustand';

interface AppLockState {
  hasPin: boolean;
  isLocked: boolean;
  /** The `performance.now()` before which no PIN is checked. The device clock does not affect it. */
  nextAttemptTime: number;
  /** True while the current session has a PIN, or the last one had. */
  isSignInNeutral: boolean;
}

export const useAppLock = create<AppLockState>(() => ({
  hasPin: false,
  isLocked: false,
  nextAttemptTime: 0,
  isSignInNeutral: false,
}));

export function lockApp(): void {
  useAppLock.setState(({ hasPin }) => ({ isLocked: hasPin }));
}
