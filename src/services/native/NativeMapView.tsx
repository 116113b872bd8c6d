import {
  Camera,
  Map as MapLibreMap,
  Marker,
  type CameraRef,
  type MapRef,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BASEMAP_DIRECTORY_NAME, getCityBounds, MIN_MAP_ZOOM } from '../map/basemap';
import { getCameraOptions, getZoomLevels } from '../map/coverage';
import { createMapStyle } from '../map/mapStyle';
import type { MapMarker, MapViewProps } from '../map/mapView';

/** MapLibre resolves `asset://` in the APK's assets and in the iOS main bundle. */
const BASEMAP_URL = `asset://${BASEMAP_DIRECTORY_NAME}`;

function NativeMapMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { position, anchor, zIndex, accessibilityLabel, element, onPress } = marker;
  return (
    <Marker
      lngLat={[position.lng, position.lat]}
      anchor={anchor}
      style={{ zIndex }}
      onPress={event => {
        // The event would otherwise bubble to the map's onPress.
        event.stopPropagation();
        onPress?.();
      }}
    >
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={accessibilityLabel}
        accessibilityActions={onPress && [{ name: 'activate' }]}
        onAccessibilityAction={() => onPress?.()}
      >
        {element}
      </View>
    </Marker>
  );
}

export function NativeMapView(props: MapViewProps): ReactElement {
  const { colorScheme, camera, markers, isInteractive = true, onViewportChange, onPress } = props;
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [city] = useState(props.city);
  const [initialViewState] = useState(() => getCameraOptions(city, camera));
  const [isLoaded, setIsLoaded] = useState(false);
  const mapStyle = useMemo(
    () => createMapStyle(BASEMAP_URL, city, colorScheme),
    [city, colorScheme],
  );

  useEffect(() => {
    if (isLoaded) {
      cameraRef.current?.easeTo(getCameraOptions(city, camera));
    }
  }, [isLoaded, city, camera]);

  const reportViewport = ({ center: [lng, lat], zoom, bounds }: ViewState): void =>
    onViewportChange?.({ center: { lat, lng }, zoom, bounds });

  return (
    <MapLibreMap
      ref={mapRef}
      mapStyle={mapStyle}
      style={styles.map}
      accessibilityLabel={props.accessibilityLabel}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onDidFinishLoadingMap={() => {
        setIsLoaded(true);
        void mapRef.current?.getViewState().then(reportViewport);
      }}
      onRegionDidChange={event => reportViewport(event.nativeEvent)}
      onPress={({ nativeEvent: { lngLat } }) => onPress?.({ lng: lngLat[0], lat: lngLat[1] })}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MIN_MAP_ZOOM}
        maxZoom={getZoomLevels(city).maxZoom}
        maxBounds={getCityBounds(city)}
      />
      {markers?.map(marker => (
        <NativeMapMarker key={marker.id} marker={marker} />
      ))}
    </MapLibreMap>
  );
}

const styles = StyleSheet.create({
  // MapLibre positions markers from the left edge, so the map must not mirror its children.
  map: { flex: 1, direction: 'ltr' },
});
