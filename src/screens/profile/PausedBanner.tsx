import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { useUpdatePrivacySettings } from '@/api/safety';
import { Banner } from '@/components/Banner';

export function PausedBanner(): ReactElement | null {
  const { t } = useTranslation('translation', { keyPrefix: 'safety.paused' });
  const updateSettings = useUpdatePrivacySettings();
  return useMe().isPaused ? (
    <Banner
      variant="warning"
      icon={CirclePause}
      title={t('title')}
      message={t('message')}
      action={{ label: t('resume'), onPress: () => updateSettings.mutate({ isPaused: false }) }}
    />
  ) : null;
}
