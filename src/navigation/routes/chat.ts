import type { AreaRoutes } from '../types';

export type ChatParamList = {
  Conversation: { conversationId: string };
};

export const chatRoutes: AreaRoutes = {
  screens: {},
};
