import { roundPinPosition, type Coordinates } from '@carnation/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { confirmAction } from '@/components/confirmAction';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { useDeviceLocation } from '@/hooks/useDeviceLocation';

interface PositionSwitchProps {
  value: Coordinates | null;
  onChange: (position: Coordinates | null) => void;
}

export function PositionSwitch({ value, onChange }: PositionSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { isProtected } = useMe();
  const { requestPosition } = useDeviceLocation();
  const [isLocating, setIsLocating] = useState(false);

  async function attachPosition(): Promise<void> {
    const isConfirmed =
      !isProtected ||
      (await confirmAction({
        title: t('feed.composer.positionWarningTitle'),
        message: t('feed.composer.positionWarningMessage'),
        confirmLabel: t('feed.composer.position'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      setIsLocating(true);
      const position = await requestPosition().finally(() => setIsLocating(false));
      onChange(position && roundPinPosition(position));
    }
  }

  return (
    <SettingsGroup footnote={t('feed.composer.positionHint')}>
      <SettingsRow
        type="switch"
        icon={MapPin}
        title={t('feed.composer.position')}
        subtitle={isLocating ? t('feed.composer.locating') : undefined}
        value={value !== null}
        isDisabled={isLocating}
        onValueChange={isOn => (isOn ? attachPosition() : onChange(null))}
      />
    </SettingsGroup>
  );
}
