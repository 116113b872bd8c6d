import type { AreaRoutes } from '../types';

export type SafetyParamList = {
  PrivacySettings: undefined;
};

export const safetyRoutes: AreaRoutes = {
  screens: {},
};
