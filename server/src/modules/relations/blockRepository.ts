import type { Paged, PagingQuery } from '@carnation/contract';
import { and, eq } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { RequestContext, ServerContext } from '../../core/context';
import { createKeyset } from '../../db/paging';
import { blocks } from '../../db/schema';

type BlockRow = typeof blocks.$inferSelect;

function matchesBlock(blockerId: string, blockedId: string): SQL | undefined {
  return and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
}

export async function hasBlock(
  { db }: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  return (await db.$count(blocks, matchesBlock(blockerId, blockedId))) > 0;
}

export async function insertBlock(
  { db, clock }: ServerContext,
  block: Omit<BlockRow, 'createdAt'>,
): Promise<void> {
  await db.insert(blocks).values({ ...block, createdAt: clock.now() });
}

/** Resolves to false when there was no such block. */
export async function deleteBlock(
  { db }: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  const result = await db.delete(blocks).where(matchesBlock(blockerId, blockedId));
  return result.rowCount === 1;
}

const blockKeyset = createKeyset(blocks.createdAt, blocks.blockedId);

export function findBlocks(
  { db, viewer }: RequestContext,
  paging: PagingQuery,
): Promise<Paged<{ block: BlockRow }>> {
  return blockKeyset.readPage(paging, keysetParams =>
    db
      .select({ block: blocks, ...blockKeyset.columns })
      .from(blocks)
      .where(and(eq(blocks.blockerId, viewer.id), blockKeyset.condition))
      .orderBy(...blockKeyset.order)
      .limit(blockKeyset.limit)
      .execute(keysetParams),
  );
}
