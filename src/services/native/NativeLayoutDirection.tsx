import { getLanguageDirection } from '@carnation/contract';
import { reloadAppAsync } from 'expo';
import { useEffect, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { I18nManager } from 'react-native';
import { useLanguage } from '@/i18n/useLanguage';
import { usePreferencesStore } from '@/stores/preferences';

async function applyLayoutDirection(isRtl: boolean): Promise<void> {
  // Both flags persist. `allowRTL(false)` keeps a right-to-left device from mirroring English.
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (I18nManager.isRTL !== isRtl) {
    // The persist middleware returns the storage write, which must finish before the reload.
    await usePreferencesStore.setState({});
    await reloadAppAsync('The layout direction changed');
  }
}

/** Reloads the app when the language needs another direction, which React Native reads at start. */
export function NativeLayoutDirection({ children }: PropsWithChildren): ReactNode {
  const isRtl = getLanguageDirection(useLanguage()) === 'rtl';
  const { onFinishHydration, hasHydrated } = usePreferencesStore.persist;
  const isHydrated = useSyncExternalStore(onFinishHydration, hasHydrated);
  useEffect(() => {
    // Before hydration the language is the device's, and applying it would reload in a loop.
    if (isHydrated) {
      void applyLayoutDirection(isRtl);
    }
  }, [isHydrated, isRtl]);
  return children;
}
