import type { City, Coordinates } from '@carnation/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTheme } from '@/theme';
import { CityMap } from './CityMap';

const POSITION_ZOOM = 14;

interface PositionMapProps {
  city: City;
  position: Coordinates | null;
  /** Null shows the whole city. */
  center: Coordinates | null;
  /** Without it, the map is a static preview. */
  onPress?: (position: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}

/** A map with one marked position. */
export function PositionMap({ position, center, ...mapProps }: PositionMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { lat, lng } = center ?? {};
  const camera = useMemo(
    () =>
      lat === undefined || lng === undefined
        ? undefined
        : { center: { lat, lng }, zoom: POSITION_ZOOM },
    [lat, lng],
  );
  const element = (
    <MapPin size={40} color={colors.onPrimary} fill={colors.primary} strokeWidth={1.5} />
  );
  return (
    <CityMap
      {...mapProps}
      camera={camera}
      isInteractive={!!mapProps.onPress}
      markers={
        position
          ? [
              {
                id: 'position',
                position,
                element,
                anchor: 'bottom',
                accessibilityLabel: t('map.position.marker'),
              },
            ]
          : []
      }
    />
  );
}
