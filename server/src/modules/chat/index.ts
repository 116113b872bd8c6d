import { endpoints } from '@carnation/contract';
import type { ServerContext } from '../../core/context';
import type { DomainEvents } from '../../core/domainEvents';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { lockConversationBetween } from './conversationRepository';
import {
  announceChanges,
  getConversation,
  getUnreadMessageCount,
  listConversations,
  lookUpConversations,
  openConversation,
  setMessageLifetime,
} from './conversations';
import { updateConversationsJob } from './memberBatches';
import { getConversationChanges, listMessages, markConversationRead } from './messages';
import {
  clearConversation,
  eraseMessagesOf,
  expireMessagesJob,
  removeClearedMessagesJob,
  unsendMessage,
} from './removal';
import { listenForMessages } from './send/listener';

/** The lock orders the block with any batch that is writing to the conversation. */
async function announceBlockChange(
  transaction: ServerContext,
  { blockerId, blockedId }: DomainEvents['member.blocked'],
): Promise<void> {
  const id = await lockConversationBetween(transaction, blockerId, blockedId);
  if (id) {
    await announceChanges(transaction, [id]);
  }
}

export const chatModule: ServerModule = {
  routes: [
    defineRoute(endpoints.listConversations, listConversations),
    defineRoute(endpoints.openConversation, openConversation),
    defineRoute(endpoints.lookUpConversations, lookUpConversations),
    defineRoute(endpoints.getUnreadMessageCount, getUnreadMessageCount),
    defineRoute(endpoints.getConversation, getConversation),
    defineRoute(endpoints.listMessages, listMessages),
    defineRoute(endpoints.getConversationChanges, getConversationChanges),
    defineRoute(endpoints.markConversationRead, markConversationRead),
    defineRoute(endpoints.clearConversation, clearConversation),
    defineRoute(endpoints.setMessageLifetime, setMessageLifetime),
    defineRoute(endpoints.unsendMessage, unsendMessage),
  ],
  jobs: [expireMessagesJob, removeClearedMessagesJob, updateConversationsJob],
  subscriptions: {
    'member.messageLifetimeSet': updateConversationsJob.run,
    'account.deleting': (transaction, { accountId }) => eraseMessagesOf(transaction, accountId),
    'member.blocked': announceBlockChange,
    'member.unblocked': announceBlockChange,
    'member.visibilityChanged': updateConversationsJob.run,
  },
  start: listenForMessages,
};
