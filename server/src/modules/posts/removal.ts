import type { ServerContext } from '../../core/context';
import { withTransaction } from '../../db/transaction';
import { deleteUnusedUploads } from '../uploads/cleanup';
import { deleteCommentRow } from './commentRepository';
import { deletePostRow } from './writeRepository';

/** Deletes a post with its likes, comments, pin and photo. The caller checks access. */
export function removePost(context: ServerContext, id: string): Promise<void> {
  return withTransaction(context, async transaction => {
    await deleteUnusedUploads(transaction, [await deletePostRow(transaction, id)]);
  });
}

/** The caller checks access. The transaction is retried after a deadlock with `removePost`. */
export function removeComment(context: ServerContext, id: string): Promise<void> {
  return withTransaction(context, transaction => deleteCommentRow(transaction, id));
}
