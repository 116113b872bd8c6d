import { MAX_SAME_TEXT_CONVERSATION_COUNT, type Conversation } from '@carnation/contract';
import type { TFunction } from 'i18next';
import { isExpired } from '@/services/chat/thread';
import type { FailureCode, OutboxEntry } from '@/services/chat/types';
import { isolateBidiText } from '@/utils/formatUserText';

const MAX_PREVIEW_LENGTH = 120;

export function getPartnerName(t: TFunction, { partner, state }: Conversation): string {
  return (
    partner?.displayName ?? t(state === 'deleted' ? 'chat.names.deleted' : 'chat.names.unavailable')
  );
}

export function getFailureText(t: TFunction, code: FailureCode): string {
  return code === 'spam' || code === 'conversation_unavailable' || code === 'photo_unavailable'
    ? t(`chat.failures.${code}`, { limit: String(MAX_SAME_TEXT_CONVERSATION_COUNT) })
    : t([`errors.codes.${code}`, 'errors.unknown']);
}

/** Returns the second line of a row of the conversation list. */
export function getPreviewText(
  t: TFunction,
  { state, lastMessage, partnerId }: Conversation,
  { entry, draft }: { entry: OutboxEntry | undefined; draft: string },
): string {
  const toLine = (text: string): string =>
    [...text.replace(/\s+/g, ' ')].slice(0, MAX_PREVIEW_LENGTH).join('') || t('common.photo');
  const toLabelledLine = (label: 'own' | 'draft' | 'pending' | 'failed', text: string): string =>
    t(`chat.preview.${label}`, { text: isolateBidiText(toLine(text)) });

  if (state === 'unavailable') {
    return t('chat.closed.unavailable');
  }
  if (entry) {
    return toLabelledLine(entry.failureCode ? 'failed' : 'pending', entry.text);
  }
  if (state === 'active' && draft.trim() !== '') {
    return toLabelledLine('draft', draft);
  }
  if (!lastMessage || isExpired(lastMessage, Date.now())) {
    return t('chat.preview.none');
  }
  if (lastMessage.state === 'unsent' || lastMessage.state === 'erased') {
    return t(`chat.message.${lastMessage.state}`);
  }
  return lastMessage.senderId === partnerId
    ? toLine(lastMessage.text)
    : toLabelledLine('own', lastMessage.text);
}
