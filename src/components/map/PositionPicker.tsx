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
import { SpotMap } from './SpotMap';

interface PositionPickerProps {
  city: City;
  initialSpot: Coordinates | null;
  onConfirm: (spot: Coordinates) => void;
}

export function PositionPicker({
  city,
  initialSpot,
  onConfirm,
}: PositionPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance } = useFormat();
  const { requestPosition } = useDeviceLocation();
  const [spot, setSpot] = useState(initialSpot);
  const [center, setCenter] = useState(initialSpot);

  function moveSpot(position: Coordinates): boolean {
    const isInCity = getDistanceKm(city, roundPinPosition(position)) <= CITY_RADIUS_KM;
    if (isInCity) {
      setSpot(roundPinPosition(position));
    } else {
      showNotice(
        t('map.position.tooFar', { distance: formatDistance(CITY_RADIUS_KM), cityName: city.name }),
        { variant: 'warning' },
      );
    }
    return isInCity;
  }

  async function moveSpotToDevice(): Promise<void> {
    const position = await requestPosition();
    if (position && moveSpot(position)) {
      setCenter(position);
    }
  }

  return (
    <>
      <AppText variant="caption" style={styles.instruction}>
        {t('map.position.instruction')}
      </AppText>
      <SpotMap city={city} spot={spot} center={center} onPress={moveSpot} />
      <View style={styles.actions}>
        <IconButton
          icon={LocateFixed}
          variant="tinted"
          label={t('map.position.useDevice')}
          onPress={moveSpotToDevice}
        />
        <Button
          label={t('map.position.confirm')}
          isDisabled={!spot}
          style={styles.confirm}
          onPress={() => spot && onConfirm(spot)}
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
