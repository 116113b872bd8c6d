import { COMING_OUT_GROUP_ID, normalizeSearchText } from '@carnation/contract';
import { eq } from 'drizzle-orm';
import type { RequestContext, ServerContext } from '../../core/context';
import { groups, pinnedStories } from '../../db/schema';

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

export async function upsertPinnedStory(
  { db, viewer }: RequestContext,
  postId: string,
): Promise<void> {
  await db
    .insert(pinnedStories)
    .values({ memberId: viewer.id, postId })
    .onConflictDoUpdate({ target: pinnedStories.memberId, set: { postId } });
}

export async function deletePinnedStory({ db }: ServerContext, postId: string): Promise<void> {
  await db.delete(pinnedStories).where(eq(pinnedStories.postId, postId));
}
