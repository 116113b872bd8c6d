import { COMING_OUT_GROUP_ID, normalizeSearchText } from '@carnation/contract';
import { and, eq } from 'drizzle-orm';
import type { RequestContext, ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { events, groups, pages, pinnedStories, postLikes, posts } from '../../db/schema';

export type StoredPost = typeof posts.$inferSelect;
export type NewPost = Omit<typeof posts.$inferInsert, 'createdAt'>;

const COMING_OUT_GROUP_NAME = 'Coming-out stories';

export async function insertComingOutGroup({ db, clock }: ServerContext): Promise<void> {
  await db
    .insert(groups)
    .values({
      id: COMING_OUT_GROUP_ID,
      name: COMING_OUT_GROUP_NAME,
      searchName: normalizeSearchText(COMING_OUT_GROUP_NAME),
      category: 'support',
      description: 'Read how others came out, and share your own story if and when you are ready.',
      createdAt: clock.now(),
    })
    .onConflictDoNothing();
}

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

export async function upsertPin({ db, viewer }: RequestContext, postId: string): Promise<void> {
  await db
    .insert(pinnedStories)
    .values({ memberId: viewer.id, postId })
    .onConflictDoUpdate({ target: pinnedStories.memberId, set: { postId } });
}

export async function deletePin({ db }: ServerContext, postId: string): Promise<void> {
  await db.delete(pinnedStories).where(eq(pinnedStories.postId, postId));
}

interface HostedEvent {
  event: typeof events.$inferSelect;
  groupOwnerId: string | null;
  pageOwnerId: string | null;
}

export async function findHostedEvent(
  { db }: ServerContext,
  eventId: string,
): Promise<HostedEvent | undefined> {
  const [row] = await db
    .select({ event: events, groupOwnerId: groups.ownerId, pageOwnerId: pages.ownerId })
    .from(events)
    .leftJoin(groups, eq(groups.id, events.hostGroupId))
    .leftJoin(pages, eq(pages.id, events.hostPageId))
    .where(eq(events.id, eventId));
  return row;
}

export async function deleteUncommentedUpdates(
  { db }: ServerContext,
  eventId: string,
): Promise<void> {
  await db
    .delete(posts)
    .where(
      and(eq(posts.eventId, eventId), eq(posts.eventChange, 'updated'), eq(posts.commentCount, 0)),
    );
}
