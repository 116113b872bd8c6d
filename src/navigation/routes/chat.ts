import { useUnreadMessageCount } from '@/api/chat';
import { ChatSession } from '@/screens/chat/ChatSession';
import { ChatsScreen } from '@/screens/chat/ChatsScreen';
import { ConversationScreen } from '@/screens/chat/ConversationScreen';
import type { AreaRoutes } from '../types';

export type ChatParamList = {
  Conversation: { conversationId: string };
};

export const chatRoutes: AreaRoutes = {
  screens: { Conversation: { getComponent: () => ConversationScreen } },
  tabs: { Chats: { getComponent: () => ChatsScreen, useBadgeCount: useUnreadMessageCount } },
  sessionComponents: [{ component: ChatSession, states: ['approved'] }],
};
