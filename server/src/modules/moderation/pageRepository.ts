import type { Input, Paged } from '@carnation/contract';
import { and, eq } from 'drizzle-orm';
import { isPageVisible } from '../../access/contentVisibility';
import type { AccountContext, ServerContext } from '../../core/context';
import { matchesName } from '../../db/nameSearch';
import { createKeyset } from '../../db/paging';
import { pages } from '../../db/schema';

const pageKeyset = createKeyset(pages.createdAt, pages.id);

export function findModeratedPages(
  { db, viewerParams }: AccountContext,
  { query, ...paging }: Input<'listModeratedPages'>,
): Promise<Paged<{ page: typeof pages.$inferSelect }>> {
  const matchesQuery = query ? matchesName(pages.searchName, query) : undefined;
  return pageKeyset.readPage(paging, keysetParams =>
    db
      .select({ page: pages, ...pageKeyset.columns })
      .from(pages)
      .where(and(isPageVisible, matchesQuery, pageKeyset.condition))
      .orderBy(...pageKeyset.order)
      .limit(pageKeyset.limit)
      .execute({ ...viewerParams, ...keysetParams }),
  );
}

/** Resolves to false when the page already has that value. */
export async function updatePageVerified(
  { db }: ServerContext,
  pageId: string,
  verified: boolean,
): Promise<boolean> {
  const result = await db
    .update(pages)
    .set({ verified })
    .where(and(eq(pages.id, pageId), eq(pages.verified, !verified)));
  return result.rowCount === 1;
}
