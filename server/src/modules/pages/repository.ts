import type { Input, Paged } from '@carnation/contract';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { isPageVisible } from '../../access/contentVisibility';
import { isFollowing } from '../../access/memberVisibility';
import { viewerId } from '../../access/viewer';
import type { RequestContext, ServerContext } from '../../core/context';
import { pages } from '../../db/schema';
import { searchCommunities } from '../communities/repository';

const pageColumns = { ...getTableColumns(pages), isFollowing: isFollowing(viewerId, pages.id) };
export type PageRow = SelectResultFields<typeof pageColumns>;
type NewPage = typeof pages.$inferInsert;

const RELATION_CONDITIONS = {
  // An array makes the viewer's follows drive the plan, whatever the number of pages.
  followed: sql`${pages.id} = any(array(select follow.page_id from follows follow
    where follow.follower_id = ${viewerId} and follow.page_id is not null))`,
  owned: eq(pages.ownerId, viewerId),
};

export function findPages(
  context: RequestContext,
  { type, relation, ...search }: Input<'listPages'>,
): Promise<Paged<PageRow>> {
  const conditions = [
    isPageVisible,
    type && eq(pages.type, type),
    relation && RELATION_CONDITIONS[relation],
  ];
  return searchCommunities(context, 'page', search, conditions, cursorColumns =>
    context.db
      .select({ ...pageColumns, ...cursorColumns })
      .from(pages)
      .$dynamic(),
  );
}

export async function findPage(
  { db, viewerParams }: RequestContext,
  id: string,
): Promise<PageRow | undefined> {
  const condition = and(eq(pages.id, id), isPageVisible);
  const [row] = await db.select(pageColumns).from(pages).where(condition).execute(viewerParams);
  return row;
}

export async function insertPage({ db }: ServerContext, page: NewPage): Promise<void> {
  await db.insert(pages).values(page);
}

export async function updatePageRow(
  { db }: ServerContext,
  id: string,
  changes: Partial<NewPage>,
): Promise<void> {
  await db.update(pages).set(changes).where(eq(pages.id, id));
}
