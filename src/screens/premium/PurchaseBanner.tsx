import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type BannerVariant } from '@/components/Banner';
import { clearPurchaseResult, type PurchaseResult } from './purchaseFlow';

type DisplayedPhase = PurchaseResult | 'checking';

/** The `warning` phases await confirmation by the store or the server. */
const VARIANTS: Record<DisplayedPhase, BannerVariant> = {
  checking: 'warning',
  unconfirmed: 'warning',
  paymentPending: 'warning',
  confirmed: 'success',
  cancelled: 'info',
  alreadyOwned: 'info',
  nothingToRestore: 'info',
  expired: 'info',
  failed: 'danger',
  restoreFailed: 'danger',
  refused: 'danger',
  inUse: 'danger',
};

export function PurchaseBanner({ phase }: { phase: DisplayedPhase }): ReactElement {
  const { t } = useTranslation();
  const title = t(`premium.phases.${phase}.title`);
  const isWaiting = VARIANTS[phase] === 'warning';
  return (
    <Banner
      variant={VARIANTS[phase]}
      isAnnounced
      icon={isWaiting ? Hourglass : undefined}
      title={title}
      message={t(`premium.phases.${phase}.message`)}
      onDismiss={isWaiting ? undefined : clearPurchaseResult}
    />
  );
}
