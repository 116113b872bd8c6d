import { and, eq } from 'drizzle-orm';
import type { RequestContext, ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { postLikes, posts } from '../../db/schema';

export type StoredPost = typeof posts.$inferSelect;
export type NewPost = Omit<typeof posts.$inferInsert, 'createdAt'>;

/** Returns the id of the new post. */
export async function insertPost({ db, clock }: ServerContext, post: NewPost): Promise<string> {
  const [row] = await db
    .insert(posts)
    .values({ ...post, createdAt: clock.now() })
    .returning({ id: posts.id });
  return requireFound(row).id;
}

/** Serialises the edits of the post `id` until the transaction ends. */
export async function lockPost({ db }: ServerContext, id: string): Promise<void> {
  await db.select({ id: posts.id }).from(posts).where(eq(posts.id, id)).for('no key update');
}

export async function updatePostRow(
  { db, clock }: ServerContext,
  id: string,
  changes: Partial<NewPost>,
): Promise<void> {
  await db
    .update(posts)
    .set({ ...changes, editedAt: clock.now() })
    .where(eq(posts.id, id));
}

/** Returns the id of the deleted post's photo. */
export async function deletePostRow({ db }: ServerContext, id: string): Promise<string | null> {
  const [row] = await db
    .delete(posts)
    .where(eq(posts.id, id))
    .returning({ photoId: posts.photoId });
  return row?.photoId ?? null;
}

export async function insertLike({ db, viewer }: RequestContext, postId: string): Promise<void> {
  await db.insert(postLikes).values({ postId, memberId: viewer.id }).onConflictDoNothing();
}

export async function deleteLike({ db, viewer }: RequestContext, postId: string): Promise<void> {
  await db
    .delete(postLikes)
    .where(and(eq(postLikes.postId, postId), eq(postLikes.memberId, viewer.id)));
}
