import { Map as MapLibreMap, setWorkerUrl, type MapMouseEvent } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { BASEMAP_DIRECTORY_NAME, getCityBounds, MIN_MAP_ZOOM } from '@/services/map/basemap';
import { getCameraOptions, getZoomLevels } from '@/services/map/coverage';
import { createMapStyle } from '@/services/map/mapStyle';
import type { MapViewProps } from '@/services/map/mapView';
import { BrowserMapMarker } from './BrowserMapMarker';

const BASEMAP_URL = `${window.location.origin}/${BASEMAP_DIRECTORY_NAME}`;
const CONTAINER_STYLE: CSSProperties = { position: 'absolute', inset: 0, isolation: 'isolate' };

setWorkerUrl('/vendor/maplibre-gl-worker.mjs');

export function BrowserMapView(props: MapViewProps): ReactElement {
  const { colorScheme, camera, markers, isInteractive = true, onViewportChange, onPress } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [city] = useState(props.city);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap>();
  const style = useMemo(() => createMapStyle(BASEMAP_URL, city, colorScheme), [city, colorScheme]);

  const reportViewport = useEffectEvent((map: MapLibreMap) => {
    const { lat, lng } = map.getCenter();
    const bounds = map.getBounds();
    onViewportChange?.({
      center: { lat, lng },
      zoom: map.getZoom(),
      bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
    });
  });

  const reportPress = useEffectEvent(({ target: map, originalEvent, lngLat }: MapMouseEvent) => {
    if (originalEvent.target === map.getCanvas()) {
      onPress?.({ lat: lngLat.lat, lng: lngLat.lng });
    }
  });

  const createMap = useEffectEvent(
    (container: HTMLDivElement) =>
      new MapLibreMap({
        container,
        style,
        ...getCameraOptions(city, camera),
        minZoom: MIN_MAP_ZOOM,
        maxZoom: getZoomLevels(city).maxZoom,
        maxBounds: getCityBounds(city),
        maxPitch: 0,
        dragRotate: false,
        interactive: isInteractive,
        attributionControl: false,
        locale: { 'Map.Title': props.accessibilityLabel },
      }),
  );

  useEffect(() => {
    if (!containerRef.current) {
      return undefined;
    }
    const map = createMap(containerRef.current);
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.on('load', () => {
      setLoadedMap(map);
      reportViewport(map);
    });
    map.on('moveend', () => reportViewport(map));
    map.on('click', event => reportPress(event));
    return () => {
      setLoadedMap(undefined);
      map.remove();
    };
  }, []);

  useEffect(() => {
    loadedMap?.setStyle(style);
  }, [loadedMap, style]);

  useEffect(() => {
    loadedMap?.easeTo(getCameraOptions(city, camera));
  }, [loadedMap, city, camera]);

  return (
    <div ref={containerRef} style={CONTAINER_STYLE} data-testid="map-view" aria-busy={!loadedMap}>
      {loadedMap &&
        markers?.map(marker => (
          <BrowserMapMarker key={marker.id} map={loadedMap} marker={marker} />
        ))}
    </div>
  );
}
