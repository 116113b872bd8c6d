import { randomUUID } from 'node:crypto';
import type { Input, Page, Paged } from '@carnation/contract';
import { requireVisiblePage } from '../../access/contentVisibility';
import type { RequestContext, ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { mapPage } from '../../db/paging';
import { withTransaction } from '../../db/transaction';
import { findOwnedCommunityIds, lockCommunity } from '../communities/repository';
import { removeCommunity } from '../communities/removal';
import { requireOwner, toCommunity, toCommunityColumns } from '../communities/service';
import { findPage, findPages, insertPage, updatePageRow } from './repository';
import type { PageRow } from './repository';

function toPage(context: RequestContext, row: PageRow): Page {
  const { type, verified, followerCount, isFollowing } = row;
  return { ...toCommunity(context, row), type, verified, followerCount, isFollowing };
}

export async function listPages(
  context: RequestContext,
  input: Input<'listPages'>,
): Promise<Paged<Page>> {
  return mapPage(await findPages(context, input), row => toPage(context, row));
}

export async function getPage(context: RequestContext, { id }: Input<'getPage'>): Promise<Page> {
  return toPage(context, requireFound(await findPage(context, id)));
}

export async function createPage(
  context: RequestContext,
  input: Input<'createPage'>,
): Promise<Page> {
  const id = randomUUID();
  await insertPage(context, {
    ...toCommunityColumns(input),
    id,
    type: input.type,
    ownerId: context.viewer.id,
    createdAt: context.clock.now(),
  });
  return getPage(context, { id });
}

export function updatePage(
  context: RequestContext,
  { id, ...changes }: Input<'updatePage'>,
): Promise<Page> {
  return withTransaction(context, async transaction => {
    await lockCommunity(transaction, 'page', id);
    const page = await requireVisiblePage(transaction, id);
    requireOwner(transaction, page);
    const columns = toCommunityColumns({ ...page, ...changes });
    const verified = page.verified && columns.name === page.name;
    await updatePageRow(transaction, id, { ...columns, type: changes.type, verified });
    return getPage(transaction, { id });
  });
}

export async function deletePage(
  context: RequestContext,
  { id }: Input<'deletePage'>,
): Promise<void> {
  requireOwner(context, await requireVisiblePage(context, id));
  await removeCommunity(context, 'page', id);
}

export async function removeOwnedPages(context: ServerContext, ownerId: string): Promise<void> {
  for (const id of await findOwnedCommunityIds(context, 'page', ownerId)) {
    await removeCommunity(context, 'page', id);
  }
}
