import { useCallback, useEffect } from 'react';
import { refreshBillingStatus } from '@/api/billing';
import { useMe } from '@/api/me';
import { showNotice } from '@/components/notices';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { i18n } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { applyPremiumChange, resumePurchases } from './purchaseFlow';
import { usePremiumExpiry } from './usePremiumExpiry';

/** Confirms interrupted purchases and ends premium on time, whichever screen is open. */
export function PremiumSession(): null {
  const { billing } = useServices();
  const { status, isPremium, premiumUntil } = useMe();
  const canConfirm = useIsOnline() && status === 'approved';

  const confirmUnfinishedPurchases = useCallback(async () => {
    if (canConfirm && (await resumePurchases(billing)) && !isPremium) {
      showNotice(i18n.t('premium.resumed'), { variant: 'success' });
    }
  }, [billing, canConfirm, isPremium]);

  useForegroundEffect(confirmUnfinishedPurchases);
  useEffect(
    () => billing.subscribeToTransactions(confirmUnfinishedPurchases),
    [billing, confirmUnfinishedPurchases],
  );
  useEffect(() => applyPremiumChange(isPremium), [isPremium, premiumUntil]);
  useSocketEvent('account.changed', refreshBillingStatus);
  usePremiumExpiry();
  return null;
}
