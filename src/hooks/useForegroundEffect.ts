import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` on mount, when it changes, and whenever the app returns to the foreground. */
export function useForegroundEffect(callback: () => unknown): void {
  useEffect(() => {
    callback();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        callback();
      }
    });
    return () => subscription.remove();
  }, [callback]);
}
