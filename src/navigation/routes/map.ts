import { MapScreen } from '@/screens/map/MapScreen';
import type { AreaRoutes } from '../types';

export const mapRoutes: AreaRoutes = {
  tabs: { Map: { getComponent: () => MapScreen } },
};
