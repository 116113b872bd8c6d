import { COMING_OUT_GROUP_ID } from '@carnation/contract';
import type { Input, Paged, Post, PostDestination } from '@carnation/contract';
import { requireVisiblePost } from '../../access/contentVisibility';
import { requireNotRemoved, requirePublishingRight } from '../../access/publishingRights';
import type { RequestContext } from '../../core/context';
import { ApiError, InvalidFieldError, requireFound } from '../../core/errors';
import { withTransaction } from '../../db/transaction';
import { deleteUnusedUploads } from '../uploads/cleanup';
import { toContentColumns } from './content';
import { toPost } from './mapper';
import { findPostDestinations, findVisiblePosts } from './readRepository';
import { removePost } from './removal';
import { deleteLike, insertLike, insertPost, lockPost, updatePostRow } from './writeRepository';
import type { StoredPost } from './writeRepository';

/** A group's or page's post takes that city: the author's own would say where a page's owner is. */
async function requireDestination(
  context: RequestContext,
  { scope, scopeId }: Input<'createPost'>,
): Promise<Pick<StoredPost, 'scopeId' | 'cityId'>> {
  const { viewer } = context;
  if (scope === 'profile') {
    if (scopeId && scopeId !== viewer.id) {
      throw new ApiError('forbidden', 'scopeId must be the viewer\'s id for scope "profile"');
    }
    return { scopeId: viewer.id, cityId: viewer.currentCityId };
  }
  if (!scopeId) {
    throw new InvalidFieldError('scopeId', `is required for scope "${scope}"`);
  }
  const { cityId } = await requirePublishingRight(context, scope, scopeId);
  return { scopeId, cityId: cityId ?? viewer.currentCityId };
}

export async function requireOwnPost(context: RequestContext, id: string): Promise<StoredPost> {
  const post = await requireVisiblePost(context, id);
  if (post.authorId !== context.viewer.id || post.eventId) {
    throw new ApiError('forbidden', `the viewer did not write post ${id}`);
  }
  return post;
}

export async function getPost(context: RequestContext, { id }: Input<'getPost'>): Promise<Post> {
  const [row] = await findVisiblePosts(context, [id]);
  return toPost(context, requireFound(row));
}

export async function listPostDestinations(
  context: RequestContext,
): Promise<Paged<PostDestination>> {
  return { items: await findPostDestinations(context), nextCursor: null };
}

export async function createPost(
  context: RequestContext,
  input: Input<'createPost'>,
): Promise<Post> {
  const id = await insertPost(context, {
    ...(await requireDestination(context, input)),
    ...(await toContentColumns(context, input)),
    authorId: context.viewer.id,
    scope: input.scope,
    isComingOutStory: input.scopeId === COMING_OUT_GROUP_ID,
  });
  return getPost(context, { id });
}

export async function updatePost(
  context: RequestContext,
  { id, ...content }: Input<'updatePost'>,
): Promise<Post> {
  await withTransaction(context, async transaction => {
    await lockPost(transaction, id);
    const post = await requireOwnPost(transaction, id);
    await requireNotRemoved(transaction, post);
    await updatePostRow(transaction, id, await toContentColumns(transaction, content, post));
    await deleteUnusedUploads(transaction, [post.photoId]);
  });
  return getPost(context, { id });
}

export async function deletePost(
  context: RequestContext,
  { id }: Input<'deletePost'>,
): Promise<void> {
  const { canDelete } = await getPost(context, { id });
  if (!canDelete) {
    throw new ApiError(
      'forbidden',
      `the viewer neither wrote post ${id} nor owns its group or page`,
    );
  }
  await removePost(context, id);
}

export async function likePost(context: RequestContext, { id }: Input<'likePost'>): Promise<void> {
  await requireVisiblePost(context, id);
  await insertLike(context, id);
}

export async function unlikePost(
  context: RequestContext,
  { id }: Input<'unlikePost'>,
): Promise<void> {
  await requireVisiblePost(context, id);
  // The transaction is retried after a deadlock with the deletion of the post.
  await withTransaction(context, transaction => deleteLike(transaction, id));
}
