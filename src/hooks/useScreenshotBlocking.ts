import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { useServices } from '@/services/ServicesContext';

/** Blocks screenshots while the calling screen is focused, where the platform allows it. */
export function useScreenshotBlocking(): void {
  const { screenProtection } = useServices();
  const key = useId();
  useFocusEffect(
    useCallback(() => {
      // Both calls reject while the app has no window.
      screenProtection.blockScreenshots(key).catch(() => undefined);
      return () => {
        screenProtection.allowScreenshots(key).catch(() => undefined);
      };
    }, [screenProtection, key]),
  );
}
