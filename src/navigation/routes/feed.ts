import type { Ad, PostScope } from '@carnation/contract';
import { AdEditorScreen } from '@/screens/ads/AdEditorScreen';
import { AdListScreen } from '@/screens/ads/AdListScreen';
import { HomeScreen } from '@/screens/feed/HomeScreen';
import { PostComposerScreen } from '@/screens/feed/PostComposerScreen';
import { PostDetailScreen } from '@/screens/feed/PostDetailScreen';
import { StoriesScreen } from '@/screens/feed/StoriesScreen';
import type { AreaRoutes } from '../types';

export type FeedParamList = {
  PostDetail: { postId: string };
  PostComposer: { scope?: PostScope; scopeId?: string; postId?: string } | undefined;
  Stories: undefined;
  AdList: undefined;
  AdEditor: { ad: Ad } | undefined;
};

export const feedRoutes: AreaRoutes = {
  tabs: { Home: { getComponent: () => HomeScreen } },
  screens: {
    PostDetail: { getComponent: () => PostDetailScreen },
    PostComposer: {
      getComponent: () => PostComposerScreen,
      options: { animation: 'slide_from_bottom' },
    },
    Stories: { getComponent: () => StoriesScreen },
    AdList: { getComponent: () => AdListScreen, isModeratorOnly: true },
    AdEditor: { getComponent: () => AdEditorScreen, isModeratorOnly: true },
  },
};
