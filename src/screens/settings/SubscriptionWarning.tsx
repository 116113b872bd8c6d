import { hasAccess } from '@carnation/contract';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { Banner } from '@/components/Banner';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function SubscriptionWarning(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe();
  const manageAction = {
    label: t('premium.current.manage'),
    onPress: () => navigation.navigate('Premium'),
  };
  return (
    <Banner
      variant="warning"
      icon={CreditCard}
      title={t('settings.deletion.subscriptionTitle')}
      message={t('settings.deletion.subscription')}
      action={me.isPremium && hasAccess(me, 'reader') ? manageAction : undefined}
    />
  );
}
