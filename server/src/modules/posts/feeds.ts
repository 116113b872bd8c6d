import type { Input, Paged, PagingQuery, Post } from '@carnation/contract';
import { requireVisibleGroup, requireVisiblePage } from '../../access/contentVisibility';
import { requireVisibleMember } from '../../access/memberVisibility';
import type { RequestContext } from '../../core/context';
import { EMPTY_PAGE, mapPage } from '../../db/paging';
import { getCity } from '../cities/directory';
import { findFeedPosts } from './feedRepository';
import { toPost } from './mapper';
import { findCityPosts, findProfilePosts, findScopePosts } from './readRepository';
import type { PostRow } from './readRepository';

function toPostPage(context: RequestContext, page: Paged<PostRow>): Paged<Post> {
  return mapPage(page, row => toPost(context, row));
}

export async function getFeed(context: RequestContext, paging: PagingQuery): Promise<Paged<Post>> {
  return toPostPage(context, await findFeedPosts(context, paging));
}

export async function listCityPosts(
  context: RequestContext,
  { id, ...paging }: Input<'listCityPosts'>,
): Promise<Paged<Post>> {
  return toPostPage(context, await findCityPosts(context, getCity(id).id, paging));
}

export async function listGroupPosts(
  context: RequestContext,
  { id, ...paging }: Input<'listGroupPosts'>,
): Promise<Paged<Post>> {
  const group = await requireVisibleGroup(context, id);
  // `isPostVisible` gives the same result, but only after reading every post of the group.
  if (group.category === 'support' && !context.viewerParams.isViewerApproved) {
    return EMPTY_PAGE;
  }
  return toPostPage(context, await findScopePosts(context, id, paging));
}

export async function listPagePosts(
  context: RequestContext,
  { id, ...paging }: Input<'listPagePosts'>,
): Promise<Paged<Post>> {
  await requireVisiblePage(context, id);
  return toPostPage(context, await findScopePosts(context, id, paging));
}

export async function listMemberPosts(
  context: RequestContext,
  { id, ...paging }: Input<'listMemberPosts'>,
): Promise<Paged<Post>> {
  await requireVisibleMember(context, id);
  return toPostPage(context, await findProfilePosts(context, id, paging));
}
