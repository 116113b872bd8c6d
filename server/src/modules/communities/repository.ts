import type { CommunityKind, CommunitySearch, Paged } from '@carnation/contract';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { RequestContext, ServerContext } from '../../core/context';
import { isInFullBatch } from '../../db/batches';
import { matchesName } from '../../db/nameSearch';
import { createKeyset } from '../../db/paging';
import type { Keyset, KeysetRow } from '../../db/paging';
import { groups, pages, posts } from '../../db/schema';

const TABLES = { group: groups, page: pages };

export type CommunityRow = (typeof TABLES)[CommunityKind]['$inferSelect'];

interface DynamicSelect<Row> {
  where(condition: SQL | undefined): this;
  orderBy(...columns: SQL[]): this;
  limit(limit: Keyset['limit']): this;
  execute(params: Record<string, unknown>): Promise<Row[]>;
}

/** Applies the name and city of `search`, `conditions` and paging to the query of `selectRows`. */
export function searchCommunities<Row extends KeysetRow>(
  { viewerParams }: RequestContext,
  kind: CommunityKind,
  { query, cityId, ...paging }: CommunitySearch,
  conditions: (SQL | undefined)[],
  selectRows: (cursorColumns: Keyset['columns']) => DynamicSelect<Row>,
): Promise<Paged<Row>> {
  const table = TABLES[kind];
  const keyset = createKeyset(table.createdAt, table.id);
  const condition = and(
    ...conditions,
    query ? matchesName(table.searchName, query) : undefined,
    cityId ? eq(table.cityId, cityId) : undefined,
    keyset.condition,
  );
  return keyset.readPage(paging, keysetParams =>
    selectRows(keyset.columns)
      .where(condition)
      .orderBy(...keyset.order)
      .limit(keyset.limit)
      .execute({ ...viewerParams, ...keysetParams }),
  );
}

/** Serialises changes to a community and to its members until the transaction ends. */
export async function lockCommunity(
  { db }: ServerContext,
  kind: CommunityKind,
  id: string,
  strength: 'no key update' | 'update' = 'no key update',
): Promise<void> {
  const table = TABLES[kind];
  await db.select({ id: table.id }).from(table).where(eq(table.id, id)).for(strength);
}

export async function findOwnedCommunityIds(
  { db }: ServerContext,
  kind: CommunityKind,
  ownerId: string,
): Promise<string[]> {
  const table = TABLES[kind];
  const rows = await db.select({ id: table.id }).from(table).where(eq(table.ownerId, ownerId));
  return rows.map(row => row.id);
}

export async function findPostPhotoIds(
  { db }: ServerContext,
  scopeId: string,
): Promise<(string | null)[]> {
  const rows = await db
    .select({ photoId: posts.photoId })
    .from(posts)
    .where(and(eq(posts.scopeId, scopeId), isNotNull(posts.photoId)));
  return rows.map(row => row.photoId);
}

/** Deletes a full batch of posts, and returns the `photoId` of each. */
export async function deletePostBatch(
  { db }: ServerContext,
  scopeId: string,
): Promise<(string | null)[]> {
  const rows = await db
    .delete(posts)
    .where(isInFullBatch(posts.scopeId, scopeId))
    .returning({ photoId: posts.photoId });
  return rows.map(row => row.photoId);
}

export async function markCommunityDeleted(
  { db }: ServerContext,
  kind: CommunityKind,
  id: string,
): Promise<void> {
  await db.update(TABLES[kind]).set({ isDeleted: true }).where(eq(TABLES[kind].id, id));
}

export async function deleteCommunityRow(
  { db }: ServerContext,
  kind: CommunityKind,
  id: string,
): Promise<void> {
  await db.delete(TABLES[kind]).where(eq(TABLES[kind].id, id));
}
