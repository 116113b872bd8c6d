import { getMaxPhotoCount } from '@carnation/contract';
import type { ReportTarget, ReportTargetType } from '@carnation/contract';
import { findReportableMessage, isConversationPartner } from '../../access/chatVisibility';
import {
  requireVisibleComment,
  requireVisibleEvent,
  requireVisibleGroup,
  requireVisiblePage,
  requireVisiblePost,
} from '../../access/contentVisibility';
import { requireVisibleMember } from '../../access/memberVisibility';
import { isPremiumActive } from '../../access/premium';
import type { RequestContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { findProfilePhoto, findProfilePhotos } from '../account/photoRepository';
import { getAccountRows } from '../account/repository';
import type { NewEvidence } from './repository';
import { findEarlierMessages, isConversationActive } from './targetRepository';

export interface TargetSnapshot {
  ownerId: string | null;
  /** What the report counts against, where that is wider than the target: every date of an event. */
  subjectId?: string;
  isOwnerWithheld?: boolean;
  evidence: NewEvidence[];
}

type SnapshotReader = (context: RequestContext, id: string) => Promise<TargetSnapshot>;

const MAX_EARLIER_MESSAGE_COUNT = 10;

function joinParagraphs(...paragraphs: string[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

async function findPublishedPhotoIds(context: RequestContext, memberId: string): Promise<string[]> {
  const { account } = await getAccountRows(context, memberId);
  const photoIds = (await findProfilePhotos(context, memberId))
    .filter(({ photo }) => photo.review === 'approved' && !photo.isHidden)
    .map(({ photo }) => photo.id);
  const isPremium = isPremiumActive(account.premiumUntil, context.clock.now());
  return photoIds.slice(0, getMaxPhotoCount(isPremium));
}

const SNAPSHOT_READERS: Record<ReportTargetType, SnapshotReader> = {
  async user(context, id) {
    if (!(await isConversationPartner(context, id))) {
      await requireVisibleMember(context, id);
    }
    const { displayName, pronouns, bio, interests } = requireFound(
      (await getAccountRows(context, id)).member,
    );
    const [primaryPhotoId, ...otherPhotoIds] = await findPublishedPhotoIds(context, id);
    const text = joinParagraphs(pronouns, bio, interests.join(', '));
    return {
      ownerId: id,
      evidence: [
        { title: displayName, text, photoId: primaryPhotoId },
        ...otherPhotoIds.map(photoId => ({ photoId })),
      ],
    };
  },
  async photo(context, id) {
    const { memberId, createdAt } = requireFound(await findProfilePhoto(context, id));
    await requireVisibleMember(context, memberId);
    const photoId = requireFound(
      (await findPublishedPhotoIds(context, memberId)).find(publishedId => publishedId === id),
    );
    return { ownerId: memberId, evidence: [{ photoId, publishedAt: createdAt }] };
  },
  async post(context, id) {
    const { authorId, scope, text, photoId, photoDescription, eventId, createdAt } =
      await requireVisiblePost(context, id);
    const announcedEvent = eventId ? await SNAPSHOT_READERS.event(context, eventId) : null;
    return {
      ownerId: authorId,
      isOwnerWithheld: scope === 'page' || eventId !== null,
      evidence: announcedEvent?.evidence ?? [
        { text: joinParagraphs(text, photoDescription), photoId, publishedAt: createdAt },
      ],
    };
  },
  async comment(context, id) {
    const { authorId, text, createdAt } = await requireVisibleComment(context, id);
    return {
      ownerId: authorId,
      evidence: [{ text, publishedAt: createdAt }],
    };
  },
  async message(context, id) {
    const message = requireFound(await findReportableMessage(context, id));
    const senderId = requireFound(message.senderId);
    // An unavailable conversation hides its history, so the reporter cannot choose the message.
    const earlierMessages = (await isConversationActive(context, message.conversationId, senderId))
      ? []
      : await findEarlierMessages(context, { ...message, senderId }, MAX_EARLIER_MESSAGE_COUNT);
    return {
      ownerId: senderId,
      evidence: [message, ...earlierMessages].map(({ text, photoId, sentAt }) => ({
        text,
        photoId,
        publishedAt: sentAt,
      })),
    };
  },
  async group(context, id) {
    const { ownerId, category, name, description, createdAt } = await requireVisibleGroup(
      context,
      id,
    );
    return {
      ownerId,
      isOwnerWithheld: category === 'support',
      evidence: [{ title: name, text: description, publishedAt: createdAt }],
    };
  },
  async page(context, id) {
    const { ownerId, name, description, createdAt } = await requireVisiblePage(context, id);
    return {
      ownerId,
      isOwnerWithheld: true,
      evidence: [{ title: name, text: description, publishedAt: createdAt }],
    };
  },
  async event(context, id) {
    const { creatorId, seriesId, hostType, hostGroupId, title, venue, description, createdAt } =
      await requireVisibleEvent(context, id);
    const isOwnerWithheld = hostGroupId
      ? (await requireVisibleGroup(context, hostGroupId)).category === 'support'
      : hostType !== 'user';
    return {
      ownerId: creatorId,
      subjectId: seriesId ?? id,
      isOwnerWithheld,
      evidence: [{ title, text: joinParagraphs(venue, description), publishedAt: createdAt }],
    };
  },
};

/** Copies the target, or throws 404 when the viewer may not report it. */
export function readTargetSnapshot(
  context: RequestContext,
  { targetType, targetId }: ReportTarget,
): Promise<TargetSnapshot> {
  return SNAPSHOT_READERS[targetType](context, targetId);
}
