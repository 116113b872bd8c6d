import type { AreaRoutes } from '../types';

export type ModerationParamList = {
  Moderation: undefined;
  Banned: undefined;
};

export const moderationRoutes: AreaRoutes = {
  screens: {},
};
