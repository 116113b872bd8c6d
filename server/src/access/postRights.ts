import { sql } from 'drizzle-orm';
import { groups, pages, posts } from '../db/schema';
import { nestSql } from '../db/sqlFragments';
import { viewerId } from './viewer';

/** The viewer wrote the post or owns its group or page. The query must join `groups` and `pages`. */
export const canDeletePost = nestSql(
  sql<boolean>`coalesce(${viewerId} in (${posts.authorId}, ${groups.ownerId}, ${pages.ownerId}), false)`,
);
