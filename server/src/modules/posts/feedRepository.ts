import type { Paged, PagingQuery } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import { isPostVisible } from '../../access/contentVisibility';
import { isFollowing } from '../../access/memberVisibility';
import { viewerId } from '../../access/viewer';
import type { RequestContext } from '../../core/context';
import { mapPage } from '../../db/paging';
import { follows, members, posts } from '../../db/schema';
import { postKeyset, prepareVisiblePostQuery, rowLimit } from './readRepository';
import type { PostRow } from './readRepository';

/** From this many follows, scanning the newest posts is cheaper than one index probe per follow. */
export const MIN_SCAN_FOLLOW_COUNT = 300;
/** Bounds that scan to about the cost of the probes that it can replace. */
const SCANNED_POSTS_PER_FOLLOW = 8;
/** From this many follows, one index probe per scanned post is cheaper than reading every follow. */
export const MIN_PROBE_FOLLOW_COUNT = 5000;
/** Candidates beyond the page size, which replace those that the viewer may not see. */
const EXTRA_CANDIDATE_COUNT = 4;

const newestFirst = sql`order by created_at desc, id desc`;

/** Null unless the viewer follows enough members for the scan to probe the index of follows. */
const probedPostCount = sql`(select ${members.followingCount} from ${members}
  where ${members.id} = ${viewerId} and ${members.followingCount} > ${sql.raw(String(MIN_PROBE_FOLLOW_COUNT))})`;

const scanLimit = sql`coalesce(${probedPostCount},
  (select case when count(*) > ${sql.raw(String(MIN_SCAN_FOLLOW_COUNT))}
    then count(*) * ${sql.raw(String(SCANNED_POSTS_PER_FOLLOW))} else 0 end from sources))`;

function isSource(id: SQLWrapper): SQL {
  return sql`case when ${probedPostCount} is null then ${id} in (select source_id from sources)
    else ${isFollowing(viewerId, id)} end`;
}

/** The newest `limit` posts after the cursor that match `filter`, for the outer row `source`. */
function selectSourcePosts(filter: SQL, limit: SQL): SQL {
  const branches = [
    sql`source.kind = 'member' and ${posts.profileId} = source.source_id`,
    sql`source.kind = 'scope' and ${posts.scopeId} = source.source_id`,
    sql`source.kind = 'viewer' and ${posts.authorId} = source.source_id`,
  ].map(
    isFromSource => sql`(select ${posts.id}, ${posts.createdAt} from ${posts}
      where ${isFromSource} and ${postKeyset.condition} and ${filter} ${newestFirst} limit ${limit})`,
  );
  return sql.join(branches, sql` union all `);
}

/**
 * The ids of the next `rowLimit` feed posts that match `filter`. `scanned` answers for a viewer
 * with many active follows. Otherwise `merged` does: only the `rowLimit` sources with the newest
 * posts can contribute, so every other source costs one index probe.
 */
function selectFeedIds(filter: SQL): SQL {
  return sql`array(
    with sources as materialized (
      select ${follows.targetId} as source_id,
        case when ${follows.targetType} = 'user' then 'member' else 'scope' end as kind
      from ${follows} where ${follows.followerId} = ${viewerId}
      union all select ${viewerId}, 'viewer'
    ), scanned as materialized (
      select id, created_at from (
        select * from ${posts} where ${postKeyset.condition} ${newestFirst}
        limit ${scanLimit}
      ) ${posts}
      where (${posts.authorId} = ${viewerId} or ${isSource(posts.scopeId)} or ${isSource(posts.profileId)})
        and ${filter}
      ${newestFirst} limit ${rowLimit}
    ), newest_sources as (
      select source.* from sources source cross join lateral (${selectSourcePosts(filter, sql`1`)}) post
      ${newestFirst} limit ${rowLimit}
    ), merged as (
      select distinct id, created_at
      from newest_sources source cross join lateral (${selectSourcePosts(filter, rowLimit)}) post
      ${newestFirst} limit ${rowLimit}
    )
    select id from scanned where (select count(*) from scanned) = ${rowLimit}
    union all select id from merged where (select count(*) from scanned) < ${rowLimit})`;
}

const candidateQuery = prepareVisiblePostQuery('find_feed_candidates', selectFeedIds(sql`true`));
const visibleQuery = prepareVisiblePostQuery('find_feed_posts', selectFeedIds(isPostVisible));

/**
 * Reads candidates from indexes alone and checks the visibility of only those. When too few
 * remain for a page, it reads again with the check inside the index scans.
 */
export async function findFeedPosts(
  { db, viewerParams }: RequestContext,
  paging: PagingQuery,
): Promise<Paged<PostRow>> {
  const page = await postKeyset.readPage(paging, async keysetParams => {
    const params = { ...viewerParams, ...keysetParams };
    const candidateCount = params.rowLimit + EXTRA_CANDIDATE_COUNT;
    let rows = await candidateQuery(db).execute({ ...params, rowLimit: candidateCount });
    if (rows.length < params.rowLimit) {
      rows = await visibleQuery(db).execute({ ...params, rowLimit: 2 * candidateCount });
    }
    return rows.map(row => ({ row, cursorTime: row.createdAt, cursorId: row.id }));
  });
  return mapPage(page, ({ row }) => row);
}
