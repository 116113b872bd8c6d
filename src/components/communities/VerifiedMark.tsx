import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../Icon';

export function VerifiedMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('pages.verified')}>
      <Icon icon={BadgeCheck} size={16} tone="success" />
    </View>
  );
}
