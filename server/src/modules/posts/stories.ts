import { COMING_OUT_GROUP_ID } from '@carnation/contract';
import type { Input, Paged, PagingQuery, Post } from '@carnation/contract';
import type { RequestContext } from '../../core/context';
import { NotFoundError } from '../../core/errors';
import { withTransaction } from '../../db/transaction';
import { listGroupPosts } from './feeds';
import { getPost, requireOwnPost } from './posts';
import { deletePin, insertPost, upsertPin } from './writeRepository';

async function requireOwnStory(context: RequestContext, id: string): Promise<void> {
  if (!(await requireOwnPost(context, id)).isComingOutStory) {
    throw new NotFoundError();
  }
}

export function listStories(context: RequestContext, paging: PagingQuery): Promise<Paged<Post>> {
  return listGroupPosts(context, { id: COMING_OUT_GROUP_ID, ...paging });
}

export async function createStory(
  context: RequestContext,
  { text }: Input<'createStory'>,
): Promise<Post> {
  const id = await withTransaction(context, async transaction => {
    const postId = await insertPost(transaction, {
      authorId: context.viewer.id,
      scope: 'group',
      scopeId: COMING_OUT_GROUP_ID,
      cityId: context.viewer.currentCityId,
      text,
      isComingOutStory: true,
    });
    await upsertPin(transaction, postId);
    return postId;
  });
  return getPost(context, { id });
}

export async function pinStory(context: RequestContext, { id }: Input<'pinStory'>): Promise<void> {
  await requireOwnStory(context, id);
  await withTransaction(context, transaction => upsertPin(transaction, id));
}

export async function unpinStory(
  context: RequestContext,
  { id }: Input<'unpinStory'>,
): Promise<void> {
  await requireOwnStory(context, id);
  await withTransaction(context, transaction => deletePin(transaction, id));
}
