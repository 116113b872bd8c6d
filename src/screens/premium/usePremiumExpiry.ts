import { useCallback, useEffect } from 'react';
import { expirePremium } from '@/api/billing';
import { useMe } from '@/api/me';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';

/** A longer delay overflows and fires at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;
/** A timer can fire slightly early. */
const TIMER_MARGIN_MS = 500;

/** Ends premium at `premiumUntil`: by the server's answer, or by the device clock without one. */
export function usePremiumExpiry(): void {
  const { id, isPremium, premiumUntil } = useMe();
  const expiresAtMs = isPremium && premiumUntil ? Date.parse(premiumUntil) : Infinity;

  const checkExpiry = useCallback(() => {
    if (Date.now() >= expiresAtMs) {
      void expirePremium(id);
    }
  }, [id, expiresAtMs]);

  useForegroundEffect(checkExpiry);
  useEffect(() => {
    const delayMs = expiresAtMs - Date.now() + TIMER_MARGIN_MS;
    if (delayMs > MAX_TIMER_DELAY_MS) {
      return undefined;
    }
    const timer = setTimeout(checkExpiry, Math.max(0, delayMs));
    return () => clearTimeout(timer);
  }, [expiresAtMs, checkExpiry]);
}
