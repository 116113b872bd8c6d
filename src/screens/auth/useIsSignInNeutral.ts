import { useAppIcon } from '@/hooks/useAppIcon';
import { useAppLock } from '@/stores/appLock';

/** True when the sign-in screens must name neither the app nor its audience. */
export function useIsSignInNeutral(): boolean {
  const { isIconNeutral } = useAppIcon();
  return useAppLock(state => state.isSignInNeutral) || isIconNeutral;
}
