import {
  CITY_RADIUS_KM,
  getDistanceKm,
  roundPinPosition,
  type Coordinates,
} from '@carnation/contract';
import Building from 'lucide-react-native/icons/building';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCity } from '@/api/cities';
import { useHighRiskCountry } from '@/api/rights';
import { ActionMenu } from '@/components/ActionMenu';
import { Banner } from '@/components/Banner';
import { SelectField } from '@/components/SelectField';
import { useDeviceLocation } from '@/hooks/useDeviceLocation';
import { useMeetingPointLabel, type MeetingPoint } from './useMeetingPointLabel';

interface MeetingPointFieldProps {
  cityId: string;
  value: MeetingPoint;
  onChange: (position: Coordinates | null) => void;
}

export function MeetingPointField({
  cityId,
  value,
  onChange,
}: MeetingPointFieldProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'groups.meetingPoint' });
  const city = useCity(cityId).data;
  const label = useMeetingPointLabel(city, value);
  const isHighRisk = !!useHighRiskCountry(city?.countryCode ?? '');
  const { requestPosition } = useDeviceLocation();
  const [isOpen, setIsOpen] = useState(false);
  const [isOutOfRange, setIsOutOfRange] = useState(false);

  function selectPosition(position: Coordinates | null): void {
    const isValid = !position || !city || getDistanceKm(city, position) <= CITY_RADIUS_KM;
    setIsOutOfRange(!isValid);
    if (isValid) {
      onChange(position);
    }
  }

  async function selectDevicePosition(): Promise<void> {
    const position = await requestPosition();
    if (position) {
      selectPosition(roundPinPosition(position));
    }
  }

  return (
    <>
      <SelectField
        label={t('label')}
        value={label}
        placeholder={t('none')}
        hint={t('hint')}
        error={isOutOfRange ? t('outOfRange') : undefined}
        icon={MapPin}
        onPress={() => setIsOpen(true)}
      />
      {isHighRisk && <Banner variant="warning" message={t('highRiskWarning')} />}
      <ActionMenu
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('label')}
        actions={[
          { label: t('devicePosition'), icon: LocateFixed, onPress: selectDevicePosition },
          city && {
            label: t('cityCenter'),
            icon: Building,
            onPress: () => selectPosition(roundPinPosition(city)),
          },
          !!label && {
            label: t('remove'),
            icon: MapPinOff,
            isDestructive: true,
            onPress: () => selectPosition(null),
          },
        ]}
      />
    </>
  );
}
