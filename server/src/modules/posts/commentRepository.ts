import type { Paged, PagingQuery } from '@carnation/contract';
import { and, eq, sql } from 'drizzle-orm';
import { isCommentListed } from '../../access/contentVisibility';
import { memberSummaryColumns } from '../../access/memberSummary';
import type { MemberSummaryRow } from '../../access/memberSummary';
import type { RequestContext, ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { prepareQuery } from '../../db/database';
import { createKeyset } from '../../db/paging';
import { comments, members } from '../../db/schema';

export interface CommentRow {
  comment: typeof comments.$inferSelect;
  author: MemberSummaryRow;
}

const commentKeyset = createKeyset(comments.createdAt, comments.id, 'oldestFirst');

const commentListQuery = prepareQuery('find_comments', db =>
  db
    .select({ comment: comments, author: memberSummaryColumns, ...commentKeyset.columns })
    .from(comments)
    .innerJoin(members, eq(members.id, comments.authorId))
    .where(
      and(eq(comments.postId, sql.placeholder('postId')), commentKeyset.condition, isCommentListed),
    )
    .orderBy(...commentKeyset.order)
    .limit(commentKeyset.limit),
);

export function findComments(
  { db, viewerParams }: RequestContext,
  postId: string,
  paging: PagingQuery,
): Promise<Paged<CommentRow>> {
  return commentKeyset.readPage(paging, keysetParams =>
    commentListQuery(db).execute({ ...viewerParams, ...keysetParams, postId }),
  );
}

export async function insertComment(
  { db, clock, viewer, viewerParams }: RequestContext,
  postId: string,
  text: string,
): Promise<CommentRow> {
  const [author] = await db
    .select(memberSummaryColumns)
    .from(members)
    .where(eq(members.id, viewer.id))
    .execute(viewerParams);
  const [comment] = await db
    .insert(comments)
    .values({ postId, authorId: viewer.id, text, createdAt: clock.now() })
    .returning();
  return { comment: requireFound(comment), author: requireFound(author) };
}

export async function deleteCommentRow({ db }: ServerContext, id: string): Promise<void> {
  await db.delete(comments).where(eq(comments.id, id));
}
