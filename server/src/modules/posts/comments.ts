import type { Input, Paged, PostComment } from '@carnation/contract';
import { requireVisibleComment, requireVisiblePost } from '../../access/contentVisibility';
import { toMemberSummary } from '../../access/memberSummary';
import { requireNotRemoved } from '../../access/publishingRights';
import { publishEvent } from '../../core/context';
import type { RequestContext } from '../../core/context';
import { ApiError } from '../../core/errors';
import { mapPage } from '../../db/paging';
import { withTransaction } from '../../db/transaction';
import { findComments, insertComment } from './commentRepository';
import type { CommentRow } from './commentRepository';
import { getPost } from './posts';
import { removeComment } from './removal';

function toComment(
  context: RequestContext,
  { comment, author }: CommentRow,
  canDeletePost = false,
): PostComment {
  return {
    ...comment,
    author: toMemberSummary(context, author),
    canDelete: canDeletePost || comment.authorId === context.viewer.id,
    hidden: comment.isHidden,
    createdAt: comment.createdAt.toISOString(),
  };
}

export async function listComments(
  context: RequestContext,
  { id, ...paging }: Input<'listComments'>,
): Promise<Paged<PostComment>> {
  const { canDelete } = await getPost(context, { id });
  return mapPage(await findComments(context, id, paging), row =>
    toComment(context, row, canDelete),
  );
}

export function createComment(
  context: RequestContext,
  { id: postId, text }: Input<'createComment'>,
): Promise<PostComment> {
  return withTransaction(context, async transaction => {
    const post = await requireVisiblePost(transaction, postId);
    await requireNotRemoved(transaction, post);
    const row = await insertComment(transaction, postId, text);
    await publishEvent(transaction, 'comment.created', {
      commentId: row.comment.id,
      postId,
      authorId: context.viewer.id,
      postAuthorId: post.authorId,
    });
    return toComment(context, row);
  });
}

export async function deleteComment(
  context: RequestContext,
  { id }: Input<'deleteComment'>,
): Promise<void> {
  const { authorId, postId } = await requireVisibleComment(context, id);
  if (authorId !== context.viewer.id && !(await getPost(context, { id: postId })).canDelete) {
    throw new ApiError(
      'forbidden',
      `the viewer neither wrote comment ${id} nor may delete its post`,
    );
  }
  await removeComment(context, id);
}
