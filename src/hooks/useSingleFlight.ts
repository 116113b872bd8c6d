import { useRef } from 'react';
import { showErrorNotice } from '@/components/notices';
import { ApiError } from '@/utils/apiError';

/** Returns a handler that calls `action`, unless the promise of the previous call is pending. */
export function useSingleFlight(action: () => unknown): () => Promise<void> {
  const isPending = useRef(false);

  return async () => {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    try {
      await action();
    } catch (error) {
      // The mutation that rejects with an ApiError also displays it.
      if (!(error instanceof ApiError)) {
        showErrorNotice(error);
        throw error;
      }
    } finally {
      isPending.current = false;
    }
  };
}
