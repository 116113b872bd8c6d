import type { BillingStatus, PlanId } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { showNotice } from '@/components/notices';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/ServicesContext';

interface CurrentPlanCardProps {
  premiumUntil: string;
  subscription: BillingStatus['subscription'];
}

export function CurrentPlanCard({
  premiumUntil,
  subscription,
}: CurrentPlanCardProps): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { formatDate } = useFormat();

  const openSettings = (planId: PlanId): Promise<void> =>
    billing
      .openSubscriptionSettings(planId)
      .catch(() => showNotice(t('premium.current.manageFailed'), { variant: 'danger' }));

  return (
    <Card>
      <AppText variant="overline">{t('premium.current.title')}</AppText>
      <AppText variant="title">
        {subscription
          ? t(`premium.plans.${subscription.planId}.name`)
          : t('premium.current.complimentary')}
      </AppText>
      <AppText>
        {subscription?.isAutoRenewing
          ? t('premium.current.renewsOn', { date: formatDate(subscription.expiresAt) })
          : t('premium.current.endsOn', { date: formatDate(premiumUntil) })}
      </AppText>
      <AppText variant="caption">
        {subscription
          ? t(`premium.current.billedBy.${subscription.store}`)
          : t('premium.current.complimentaryHint')}
      </AppText>
      {subscription?.store === billing.store && (
        <Button
          variant="outline"
          label={t('premium.current.manage')}
          onPress={() => openSettings(subscription.planId)}
        />
      )}
    </Card>
  );
}
