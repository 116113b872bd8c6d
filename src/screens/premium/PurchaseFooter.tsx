import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRequireApproval } from '@/hooks/useRequireApproval';
import type { Plan } from '@/services/billing';
import { useServices } from '@/services/ServicesContext';
import { createStyles } from '@/theme';
import { PurchaseBanner } from './PurchaseBanner';
import { buyPlan, isPurchaseRunning, restorePurchases, usePurchasePhase } from './purchaseFlow';

/** `plan` is undefined when there is nothing to buy. */
export function PurchaseFooter({ plan }: { plan: Plan | undefined }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { billing } = useServices();
  const phase = usePurchasePhase();
  const isOnline = useIsOnline();
  const requireApproval = useRequireApproval();
  // With large text, the footer would otherwise cover the plans.
  const maxHeight = useWindowDimensions().height / 2;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ maxHeight }}
      contentContainerStyle={styles.footer}
    >
      {phase !== 'idle' && phase !== 'buying' && phase !== 'restoring' && (
        <PurchaseBanner phase={phase} />
      )}
      {phase === 'unconfirmed' && (
        <Button
          label={t('premium.checkAgain')}
          isDisabled={!isOnline}
          onPress={() => restorePurchases(billing)}
        />
      )}
      {plan && phase !== 'unconfirmed' && (
        <>
          <Button
            label={t(`premium.plans.${plan.id}.buy`, { price: plan.displayPrice })}
            isLoading={isPurchaseRunning(phase)}
            isDisabled={!isOnline}
            onPress={() => requireApproval(() => buyPlan(billing, plan.id))}
          />
          <AppText variant="caption" isCentered>
            {t(`premium.plans.${plan.id}.renewal`, { price: plan.displayPrice })}
          </AppText>
        </>
      )}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  footer: { gap: spacing.sm },
}));
