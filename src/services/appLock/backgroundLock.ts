import { MINUTE_MS } from '@carnation/contract';
import type { AppStateStatus } from 'react-native';
import { lockApp } from '@/stores/appLock';
import type { DevicePlatform } from '../device';

export const SYSTEM_DIALOG_TIMEOUT_MS = MINUTE_MS;

let openDialogCount = 0;

/** Wraps a call that opens a picker or a permission dialog, so that opening it does not lock. */
export async function withSystemDialog<Result>(openDialog: () => Promise<Result>): Promise<Result> {
  openDialogCount += 1;
  try {
    return await openDialog();
  } finally {
    openDialogCount -= 1;
  }
}

/**
 * Returns the AppState listener that locks the app. Android reports a system dialog as
 * `background`. iOS does not, so there `background` always means that the member has left.
 */
export function createBackgroundLockListener(
  platform: DevicePlatform,
): (state: AppStateStatus) => void {
  // Wall-clock time, because the monotonic clock stops while the device sleeps.
  let dialogStartTime: number | null = null;
  return state => {
    if (state === 'background') {
      if (openDialogCount > 0 && platform !== 'ios') {
        dialogStartTime ??= Date.now();
      } else {
        lockApp();
      }
    } else if (state === 'active' && dialogStartTime !== null) {
      const elapsedMs = Date.now() - dialogStartTime;
      dialogStartTime = null;
      if (elapsedMs < 0 || elapsedMs > SYSTEM_DIALOG_TIMEOUT_MS) {
        lockApp();
      }
    }
  };
}
