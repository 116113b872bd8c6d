import { useEffect, useReducer } from 'react';
import { useAppLock } from '@/stores/appLock';

/** Returns the whole seconds until the next PIN attempt, and renders again as they change. */
export function useRemainingDelaySeconds(): number {
  const nextAttemptTime = useAppLock(state => state.nextAttemptTime);
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const remainingSeconds = Math.max(0, Math.ceil((nextAttemptTime - performance.now()) / 1000));
  const isDelayed = remainingSeconds > 0;
  useEffect(() => {
    const timer = isDelayed ? setInterval(forceRender, 1000) : undefined;
    return () => clearInterval(timer);
  }, [isDelayed]);
  return remainingSeconds;
}
