import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useMe } from '@/api/me';
import { Banner } from './Banner';

interface ReviewBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Explains a pending profile or one that is hidden by reports. Renders nothing otherwise. */
export function ReviewBanner({ style }: ReviewBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { status, isHidden } = useMe();
  const isPending = status === 'pending';
  if (!isPending && !isHidden) {
    return null;
  }
  const state = isPending ? 'pending' : 'hidden';
  return (
    <Banner
      variant="warning"
      icon={isPending ? Hourglass : EyeOff}
      title={t(`onboarding.banner.${state}.title`)}
      message={t(`onboarding.banner.${state}.message`)}
      style={style}
    />
  );
}
