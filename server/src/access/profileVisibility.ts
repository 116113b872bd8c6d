import type { MemberProfile } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import { members, pinnedStories, posts } from '../db/schema';
import { nestSql } from '../db/sqlFragments';
import { isPostVisible } from './contentVisibility';

/** The pinned story of the row of `members`. Null when there is none that the viewer may see. */
export const visibleStory = nestSql(sql<MemberProfile['story']>`
  select json_build_object('id', ${posts.id}, 'text', ${posts.text})
  from ${pinnedStories} join ${posts} on ${posts.id} = ${pinnedStories.postId}
  where ${pinnedStories.memberId} = ${members.id} and ${isPostVisible}`);
