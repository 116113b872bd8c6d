import { PremiumScreen } from '@/screens/premium/PremiumScreen';
import { PremiumSession } from '@/screens/premium/PremiumSession';
import type { AreaRoutes } from '../types';

export type PremiumParamList = {
  Premium: undefined;
};

export const premiumRoutes: AreaRoutes = {
  screens: { Premium: { getComponent: () => PremiumScreen } },
  sessionComponents: [{ component: PremiumSession }],
};
