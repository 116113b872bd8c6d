import type { AreaRoutes } from '../types';

export type RightsParamList = {
  Rights: { countryCode?: string } | undefined;
};

export const rightsRoutes: AreaRoutes = {
  screens: {},
};
