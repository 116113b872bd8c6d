import { CITY_RADIUS_KM, getDistanceKm, type City, type Pin } from '@carnation/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import type { ApiQuery } from '@/api/hooks';
import { useMe } from '@/api/me';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { CityMap } from '@/components/map/CityMap';
import { Sheet } from '@/components/Sheet';
import { useDeviceLocation } from '@/hooks/useDeviceLocation';
import { getZoomLevels } from '@/services/map/coverage';
import type { MapCamera, MapViewport } from '@/services/map/mapView';
import { createStyles, useTheme } from '@/theme';
import { getErrorMessage } from '@/utils/errorMessage';
import { PinList } from './PinList';
import { PinRow } from './PinRow';
import { useMarkers } from './useMarkers';

interface PinMapProps {
  city: City;
  pins: Pin[];
  query: ApiQuery<'listPins'>;
}

export function PinMap({ city, pins, query }: PinMapProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { deviceCity } = useMe();
  const { permissionStatus, requestPosition } = useDeviceLocation();
  const [camera, setCamera] = useState<MapCamera>();
  const [viewport, setViewport] = useState<MapViewport>();
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const selectPins = (pinIds: string[]): void => setSelectedIds(new Set(pinIds));
  const markers = useMarkers({ city, pins, viewport, onSelect: selectPins, onZoom: setCamera });
  const selectedPins = pins.filter(pin => selectedIds.has(pin.id));
  const singlePin = selectedPins.length === 1 ? selectedPins[0] : undefined;

  const isDeviceOnMap = !!deviceCity && getDistanceKm(city, deviceCity) <= CITY_RADIUS_KM;
  const { defaultZoom } = getZoomLevels(city);
  const centerOnDevice = useCallback(async () => {
    const center = await requestPosition();
    if (center) {
      setCamera({ center, zoom: defaultZoom });
    }
  }, [requestPosition, defaultZoom]);
  useEffect(() => {
    if (isDeviceOnMap && permissionStatus === 'granted') {
      void centerOnDevice();
    }
  }, [isDeviceOnMap, permissionStatus, centerOnDevice]);

  return (
    <View style={styles.container}>
      <CityMap
        city={city}
        camera={camera}
        markers={markers}
        onViewportChange={setViewport}
        onPress={() => selectPins([])}
      />
      <View style={[styles.overlay, styles.top]}>
        {query.isLoading && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primaryText} />
        )}
        {query.isError && (
          <Banner
            variant="danger"
            message={getErrorMessage(query.error)}
            action={{ label: t('common.retry'), onPress: () => query.refetch() }}
          />
        )}
      </View>
      <View style={[styles.overlay, styles.bottom]}>
        {isDeviceOnMap && (
          <IconButton
            icon={LocateFixed}
            variant="filled"
            label={t('map.centerOnMe')}
            style={styles.locate}
            onPress={centerOnDevice}
          />
        )}
        {singlePin && (
          <Animated.View key={singlePin.id} entering={FadeInDown.duration(150)}>
            <Card isPadded={false}>
              <PinRow pin={singlePin} timeZone={city.timeZone} />
            </Card>
          </Animated.View>
        )}
      </View>
      <Sheet
        isOpen={selectedPins.length > 1}
        onClose={() => selectPins([])}
        title={t('map.pins.cluster', { count: selectedPins.length })}
        isScrollable={false}
      >
        <PinList pins={selectedPins} query={query} timeZone={city.timeZone} />
      </Sheet>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flex: 1 },
  overlay: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  top: { top: spacing.md },
  bottom: { bottom: spacing.xxl },
  locate: { alignSelf: 'flex-end' },
}));
