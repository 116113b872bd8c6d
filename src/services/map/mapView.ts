import type { City, Coordinates } from '@carnation/contract';
import type { ReactElement } from 'react';
import type { MapBounds } from './basemap';

export type MapCity = Pick<City, 'id' | 'lat' | 'lng'>;

export type MapColorScheme = 'light' | 'dark';

export interface MapCamera {
  center: Coordinates;
  /** Web Mercator zoom level: the world is 512 × 2^zoom points wide. */
  zoom: number;
}

export interface MapViewport extends MapCamera {
  bounds: MapBounds;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** Drawn only: it receives no touches. Handle a tap in `onPress`. */
  element: ReactElement;
  /** The part of `element` that lies on `position`; `center` by default. */
  anchor?: 'center' | 'bottom';
  /** A marker with a higher value is drawn over the others. */
  zIndex?: number;
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapViewProps {
  /** Constant while mounted; change the `key` to show another city. */
  city: MapCity;
  colorScheme: MapColorScheme;
  accessibilityLabel: string;
  /**
   * The map moves here whenever it receives a different object, so keep it in state. By default,
   * and if the centre is outside the city's bounds, it shows the city centre.
   */
  camera?: MapCamera;
  markers?: readonly MapMarker[];
  /** Whether the member can pan and zoom; true by default, and constant while mounted. */
  isInteractive?: boolean;
  /** Called when the map has loaded and whenever the camera settles. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** Called for a tap that is not on a marker. */
  onPress?: (position: Coordinates) => void;
}
