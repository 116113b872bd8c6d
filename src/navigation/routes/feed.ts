import type { AreaRoutes } from '../types';

export type FeedParamList = {
  PostDetail: { postId: string };
  PostComposer:
    { scope?: 'profile' | 'group' | 'page'; scopeId?: string; postId?: string } | undefined;
  Stories: undefined;
};

export const feedRoutes: AreaRoutes = {
  screens: {},
};
