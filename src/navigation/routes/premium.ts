import type { AreaRoutes } from '../types';

export type PremiumParamList = {
  Premium: undefined;
};

export const premiumRoutes: AreaRoutes = {
  screens: {},
};
