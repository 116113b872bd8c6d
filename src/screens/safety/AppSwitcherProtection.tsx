import { useCallback, useEffect } from 'react';
import { useMe } from '@/api/me';
import { useAppIcon } from '@/hooks/useAppIcon';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useServices } from '@/services/ServicesContext';
import { useAppLock } from '@/stores/appLock';

/** Not on for everyone, because on Android it also blocks every screenshot. */
export function AppSwitcherProtection(): null {
  const { screenProtection } = useServices();
  const { isProtected } = useMe();
  const { isIconNeutral } = useAppIcon();
  const shouldHide = useAppLock(state => state.hasPin) || isIconNeutral || isProtected;

  const setHidden = useCallback(
    (isHidden: boolean) => {
      // Rejects while the app has no window. The next return to the foreground repeats the call.
      screenProtection.setHiddenInAppSwitcher(isHidden).catch(() => undefined);
    },
    [screenProtection],
  );
  useForegroundEffect(useCallback(() => setHidden(shouldHide), [setHidden, shouldHide]));
  useEffect(() => () => setHidden(false), [setHidden]);
  return null;
}
