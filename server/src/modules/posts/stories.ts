import { COMING_OUT_GROUP_ID } from '@carnation/contract';
import type { Input, Paged, PagingQuery, Post } from '@carnation/contract';
import type { RequestContext } from '../../core/context';
import { NotFoundError } from '../../core/errors';
import { withTransaction } from '../../db/transaction';
import { listGroupPosts } from './feeds';
import { getPost, requireOwnPost } from './posts';
import { deletePinnedStory, upsertPinnedStory } from './storyRepository';
import { insertPost } from './writeRepository';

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
    await upsertPinnedStory(transaction, postId);
    return postId;
  });
  return getPost(context, { id });
}

export async function pinStory(context: RequestContext, { id }: Input<'pinStory'>): Promise<void> {
  await requireOwnStory(context, id);
  await withTransaction(context, transaction => upsertPinnedStory(transaction, id));
}

export async function unpinStory(
  context: RequestContext,
  { id }: Input<'unpinStory'>,
): Promise<void> {
  await requireOwnStory(context, id);
  await withTransaction(context, transaction => deletePinnedStory(transaction, id));
}
