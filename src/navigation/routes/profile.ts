import type { AreaRoutes } from '../types';

export type ProfileParamList = {
  EditProfile: undefined;
};

export const profileRoutes: AreaRoutes = {
  screens: {},
};
