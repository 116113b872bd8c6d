import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Banner } from '../Banner';

/** Explains the defaults for high-risk countries to a member whom they apply to. */
export function ProtectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return useMe().isProtected ? (
    <Banner
      icon={ShieldCheck}
      title={t('profile.protection.title')}
      message={t('profile.protection.message')}
      action={{
        label: t('profile.protection.review'),
        onPress: () => navigation.navigate('PrivacySettings'),
      }}
    />
  ) : null;
}
