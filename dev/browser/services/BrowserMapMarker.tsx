import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/AppPressable';
import type { MapMarker } from '@/services/map/mapView';

interface BrowserMapMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
}

export function BrowserMapMarker({ map, marker }: BrowserMapMarkerProps): ReactElement {
  const { position, anchor = 'center', zIndex = 0, accessibilityLabel, element, onPress } = marker;
  const [container] = useState(() => document.createElement('div'));

  useEffect(() => {
    const mapMarker = new Marker({ element: container, anchor })
      .setLngLat([position.lng, position.lat])
      .addTo(map);
    return () => {
      mapMarker.remove();
    };
  }, [map, container, anchor, position.lat, position.lng]);

  useEffect(() => {
    container.style.setProperty('z-index', String(zIndex));
  }, [container, zIndex]);

  return createPortal(
    onPress ? (
      <AppPressable
        aria-label={accessibilityLabel}
        style={styles[anchor]}
        onPress={() => onPress()}
      >
        {element}
      </AppPressable>
    ) : (
      <View role="img" aria-label={accessibilityLabel}>
        {element}
      </View>
    ),
    container,
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
});
