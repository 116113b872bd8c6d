import type { AreaRoutes } from '../types';

export type PagesParamList = {
  Pages: undefined;
  PageDetail: { pageId: string };
};

export const pagesRoutes: AreaRoutes = {
  screens: {},
};
