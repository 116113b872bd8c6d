import { MapScreen } from '@/screens/map/MapScreen';
import type { AreaRoutes } from '../types';

export type MapParamList = Record<never, never>;

export const mapRoutes: AreaRoutes = {
  screens: {},
  tabs: { Map: { getComponent: () => MapScreen } },
};
