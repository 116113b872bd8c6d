import type { PrivacySettings } from '@carnation/contract';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { useUpdatePrivacySettings } from '@/api/safety';
import { SettingsRow } from '@/components/SettingsRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface PrivacySwitchProps {
  field: Exclude<keyof PrivacySettings, 'defaultMessageLifetimeHours'>;
  icon: LucideIcon;
  /** The switch is on when `field` is false. */
  isInverted?: boolean;
  isPremiumOnly?: boolean;
}

export function PrivacySwitch({
  field,
  icon,
  isInverted = false,
  isPremiumOnly = false,
}: PrivacySwitchProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'safety.switches' });
  const navigation = useAppNavigation();
  const me = useMe();
  const updateSettings = useUpdatePrivacySettings();

  function toggleField(): void {
    if (isPremiumOnly && !me.isPremium) {
      navigation.navigate('Premium');
    } else {
      updateSettings.mutate({ [field]: !me[field] });
    }
  }

  return (
    <SettingsRow
      type="switch"
      icon={icon}
      title={t(`${field}.title`)}
      subtitle={t(`${field}.subtitle`)}
      hasCrown={isPremiumOnly}
      value={me[field] !== isInverted}
      onValueChange={toggleField}
    />
  );
}
