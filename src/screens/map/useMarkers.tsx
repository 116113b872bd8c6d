import type { City, Pin } from '@carnation/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Supercluster from 'supercluster';
import { MIN_MAP_ZOOM } from '@/services/map/basemap';
import { getZoomLevels } from '@/services/map/coverage';
import type { MapCamera, MapMarker, MapViewport } from '@/services/map/mapView';
import { ClusterSymbol, PinSymbol } from './PinSymbol';
import { useDescribePin } from './useDescribePin';

const CLUSTER_RADIUS = 48;

interface MarkerOptions {
  city: City;
  pins: Pin[];
  viewport: MapViewport | undefined;
  onSelect: (pinIds: string[]) => void;
  onZoom: (camera: MapCamera) => void;
}

/** Clusters `pins` and returns markers for the viewport only. A cluster that cannot be split selects its pins. */
export function useMarkers({ city, pins, viewport, onSelect, onZoom }: MarkerOptions): MapMarker[] {
  const { t } = useTranslation();
  const describePin = useDescribePin(city.timeZone);
  const maxZoom = Math.floor(getZoomLevels(city).maxZoom);
  const index = useMemo(
    () =>
      new Supercluster<{ pin: Pin }, object>({
        minZoom: MIN_MAP_ZOOM,
        maxZoom,
        radius: CLUSTER_RADIUS,
      }).load(
        pins.map(pin => ({
          type: 'Feature',
          properties: { pin },
          geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
        })),
      ),
    [pins, maxZoom],
  );

  const features = viewport ? index.getClusters(viewport.bounds, viewport.zoom) : [];
  return features.map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const position = { lat, lng };
    if ('pin' in properties) {
      const { pin } = properties;
      const { title, subtitle } = describePin(pin);
      return {
        id: pin.id,
        position,
        element: <PinSymbol pin={pin} />,
        accessibilityLabel: `${title}, ${subtitle}`,
        onPress: () => onSelect([pin.id]),
      };
    }
    const { cluster_id: clusterId, point_count: pinCount } = properties;
    function openCluster(): void {
      const zoom = index.getClusterExpansionZoom(clusterId);
      if (zoom <= maxZoom) {
        onZoom({ center: position, zoom });
      } else {
        onSelect(index.getLeaves(clusterId, Infinity).map(leaf => leaf.properties.pin.id));
      }
    }
    return {
      id: `cluster:${clusterId}`,
      position,
      element: <ClusterSymbol pinCount={pinCount} />,
      accessibilityLabel: t('map.pins.cluster', { count: pinCount }),
      onPress: openCluster,
    };
  });
}
