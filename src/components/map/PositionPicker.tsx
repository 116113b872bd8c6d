import {
  CITY_RADIUS_KM,
  getDistanceKm,
  roundPinPosition,
  type City,
  type Coordinates,
} from '@carnation/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeviceLocation } from '@/hooks/useDeviceLocation';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { showNotice } from '../notices';
import { PositionMap } from './PositionMap';

interface PositionPickerProps {
  city: City;
  initialPosition: Coordinates | null;
  onConfirm: (position: Coordinates) => void;
}

export function PositionPicker({
  city,
  initialPosition,
  onConfirm,
}: PositionPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance } = useFormat();
  const { requestPosition } = useDeviceLocation();
  const [position, setPosition] = useState(initialPosition);
  const [center, setCenter] = useState(initialPosition);

  function selectPosition(exactPosition: Coordinates): boolean {
    const roundedPosition = roundPinPosition(exactPosition);
    const isInCity = getDistanceKm(city, roundedPosition) <= CITY_RADIUS_KM;
    if (isInCity) {
      setPosition(roundedPosition);
    } else {
      showNotice(
        t('map.position.tooFar', { distance: formatDistance(CITY_RADIUS_KM), cityName: city.name }),
        { variant: 'warning' },
      );
    }
    return isInCity;
  }

  async function selectDevicePosition(): Promise<void> {
    const devicePosition = await requestPosition();
    if (devicePosition && selectPosition(devicePosition)) {
      setCenter(devicePosition);
    }
  }

  return (
    <>
      <AppText variant="caption" style={styles.instruction}>
        {t('map.position.instruction')}
      </AppText>
      <PositionMap city={city} position={position} center={center} onPress={selectPosition} />
      <View style={styles.actions}>
        <IconButton
          icon={LocateFixed}
          variant="tinted"
          label={t('map.position.useDevice')}
          onPress={selectDevicePosition}
        />
        <Button
          label={t('map.position.confirm')}
          isDisabled={!position}
          style={styles.confirm}
          onPress={() => position && onConfirm(position)}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  instruction: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  confirm: { flex: 1 },
}));
