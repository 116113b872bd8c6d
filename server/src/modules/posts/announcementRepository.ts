import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { events, groups, pages, posts } from '../../db/schema';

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
