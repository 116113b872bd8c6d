import type { PlanId } from '@carnation/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBillingStatus, usePlans } from '@/api/billing';
import { useMe } from '@/api/me';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRequireApproval } from '@/hooks/useRequireApproval';
import { useServices } from '@/services/ServicesContext';
import { BenefitsCard } from './BenefitsCard';
import { CurrentPlanCard } from './CurrentPlanCard';
import { PlanPicker } from './PlanPicker';
import {
  clearPurchaseResult,
  isPurchaseRunning,
  restorePurchases,
  usePurchasePhase,
} from './purchaseFlow';
import { PurchaseFooter } from './PurchaseFooter';
import { SubscriptionTerms } from './SubscriptionTerms';

export function PremiumScreen(): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const me = useMe();
  const statusQuery = useBillingStatus();
  const plansQuery = usePlans();
  const phase = usePurchasePhase();
  const isOnline = useIsOnline();
  const requireApproval = useRequireApproval();
  const [selectedId, setSelectedId] = useState<PlanId>('1m');
  useEffect(() => clearPurchaseResult, []);

  const status = statusQuery.data;
  const subscription = (me.isPremium && status?.subscription) || null;
  // The store must not charge for a receipt that the server cannot confirm, or for a second plan.
  const isStoreAvailable = status?.availableStores.includes(billing.store);
  const plans = (isStoreAvailable && !subscription && plansQuery.data) || [];
  const selectedPlan = plans.find(plan => plan.id === selectedId) ?? plans[0];

  function renderOffer(): ReactElement {
    if (!isStoreAvailable) {
      return <Banner message={t('errors.codes.billing_unavailable')} />;
    }
    if (selectedPlan) {
      return (
        <>
          {me.status === 'pending' && <Banner message={t('premium.underReview')} />}
          {me.isProtected && (
            <Banner variant="warning" message={t('premium.purchaseHistoryWarning')} />
          )}
          <PlanPicker plans={plans} selectedId={selectedPlan.id} onSelect={setSelectedId} />
        </>
      );
    }
    return plansQuery.isPending || plansQuery.isFetching ? (
      <QueryFallback query={plansQuery} skeleton="rows" isPadded={false} />
    ) : (
      <Banner
        variant="warning"
        message={t('premium.plansUnavailable')}
        action={{ label: t('common.retry'), onPress: () => plansQuery.refetch() }}
      />
    );
  }

  const restoreButton = (
    <Button
      variant="text"
      size="small"
      label={t('premium.restore')}
      isDisabled={!isOnline || !isStoreAvailable || isPurchaseRunning(phase)}
      onPress={() => requireApproval(() => restorePurchases(billing))}
    />
  );
  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('common.premium')} actions={restoreButton} />}
      footer={selectedPlan || phase !== 'idle' ? <PurchaseFooter plan={selectedPlan} /> : undefined}
      onRefresh={() => Promise.all([statusQuery.refetch(), plansQuery.refetch()])}
    >
      <BenefitsCard isPremium={me.isPremium} />
      {!status && <QueryFallback query={statusQuery} skeleton="rows" isPadded={false} />}
      {status && me.isPremium && me.premiumUntil !== null && (
        <CurrentPlanCard premiumUntil={me.premiumUntil} subscription={subscription} />
      )}
      {status && !subscription && renderOffer()}
      <SubscriptionTerms />
    </Screen>
  );
}
