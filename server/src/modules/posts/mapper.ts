import type { Post } from '@carnation/contract';
import { toMemberSummary } from '../../access/memberSummary';
import type { RequestContext } from '../../core/context';
import { toPhoto } from '../../storage/photoUrls';
import { getCity } from '../cities/directory';
import type { PostRow } from './readRepository';

function toAnnouncedEvent({ event, eventChange }: PostRow): Post['event'] {
  return (
    event &&
    eventChange && {
      ...event,
      change: eventChange,
      startAt: new Date(event.startAt).toISOString(),
      timeZone: getCity(event.cityId).timeZone,
    }
  );
}

export function toPost(context: RequestContext, row: PostRow): Post {
  const { scope, scopeId, scopeName: name, pageType } = row;
  const author = scope === 'page' || row.event ? null : toMemberSummary(context, row.author);
  const photo = row.photo && toPhoto(context, row.photo);
  return {
    id: row.id,
    authorId: author?.id ?? null,
    author,
    scope,
    scopeId,
    group: scope === 'group' ? { id: scopeId, name } : null,
    page: pageType ? { id: scopeId, name, type: pageType, verified: row.isPageVerified } : null,
    event: toAnnouncedEvent(row),
    text: row.text,
    photoUrl: photo?.url ?? null,
    photo,
    photoDescription: row.photoDescription,
    cityId: row.cityId,
    lat: row.lat,
    lng: row.lng,
    isComingOutStory: row.isComingOutStory,
    isPinned: row.isPinned,
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    isLiked: row.isLiked,
    isOwn: row.author.id === context.viewer.id,
    canDelete: row.canDelete,
    hidden: row.isHidden,
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
  };
}
