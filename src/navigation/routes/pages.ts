import type { City, Page } from '@carnation/contract';
import { PageDetailScreen } from '@/screens/pages/PageDetailScreen';
import { PageFormScreen } from '@/screens/pages/PageFormScreen';
import { PagesScreen } from '@/screens/pages/PagesScreen';
import type { AreaRoutes } from '../types';

export type PagesParamList = {
  Pages: { city: City } | undefined;
  PageDetail: { pageId: string };
  PageForm: { page: Page } | undefined;
};

export const pagesRoutes: AreaRoutes = {
  screens: {
    Pages: { getComponent: () => PagesScreen },
    PageDetail: { getComponent: () => PageDetailScreen },
    PageForm: { getComponent: () => PageFormScreen },
  },
};
