import type { Paged, PagingQuery } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { isPostVisible } from '../../access/contentVisibility';
import { viewerId } from '../../access/viewer';
import type { RequestContext } from '../../core/context';
import { prepareQuery } from '../../db/database';
import { mapPage } from '../../db/paging';
import { follows, posts } from '../../db/schema';
import { findVisiblePosts, postKeyset, rowLimit } from './readRepository';
import type { PostRow } from './readRepository';

/** From this many follows, scanning the newest posts is cheaper than one index probe per follow. */
export const MIN_SCAN_FOLLOW_COUNT = 300;
/** Bounds that scan to about the cost of the probes that it can replace. */
const SCANNED_POSTS_PER_FOLLOW = 8;
/** Candidates beyond the page size, which replace those that the viewer may not see. */
const EXTRA_CANDIDATE_COUNT = 4;

const newestFirst = sql`order by created_at desc, id desc`;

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
  return sql`(
    with sources as materialized (
      select ${follows.targetId} as source_id,
        case when ${follows.targetType} = 'user' then 'member' else 'scope' end as kind
      from ${follows} where ${follows.followerId} = ${viewerId}
      union all select ${viewerId}, 'viewer'
    ), scanned as materialized (
      select id, created_at from (
        select * from ${posts} where ${postKeyset.condition} ${newestFirst}
        limit (select case when count(*) > ${sql.raw(String(MIN_SCAN_FOLLOW_COUNT))}
          then count(*) * ${sql.raw(String(SCANNED_POSTS_PER_FOLLOW))} else 0 end from sources)
      ) ${posts}
      where (${posts.authorId} = ${viewerId} or ${posts.scopeId} in (select source_id from sources)
        or ${posts.profileId} in (select source_id from sources)) and ${filter}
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
    union all select id from merged where (select count(*) from scanned) < ${rowLimit}) feed`;
}

const idColumns = { id: sql<string>`feed.id` };
const candidateIdQuery = prepareQuery('find_feed_candidates', db =>
  db.select(idColumns).from(selectFeedIds(sql`true`)),
);
const visibleIdQuery = prepareQuery('find_feed_ids', db =>
  db.select(idColumns).from(selectFeedIds(isPostVisible)),
);

/**
 * Reads candidates from indexes alone and checks the visibility of only those. When too few
 * remain for a page, it reads again with the check inside the index scans.
 */
export async function findFeedPosts(
  context: RequestContext,
  paging: PagingQuery,
): Promise<Paged<PostRow>> {
  const { db, viewerParams } = context;
  const findRows = (candidates: { id: string }[]): Promise<PostRow[]> =>
    findVisiblePosts(
      context,
      candidates.map(({ id }) => id),
    );

  const page = await postKeyset.readPage(paging, async keysetParams => {
    const params = { ...viewerParams, ...keysetParams };
    const candidateCount = params.rowLimit + EXTRA_CANDIDATE_COUNT;
    const candidates = await candidateIdQuery(db).execute({ ...params, rowLimit: candidateCount });
    let rows = await findRows(candidates);
    if (rows.length < params.rowLimit && candidates.length === candidateCount) {
      rows = await findRows(
        await visibleIdQuery(db).execute({ ...params, rowLimit: 2 * candidateCount }),
      );
    }
    return rows.map(row => ({ row, cursorTime: row.createdAt, cursorId: row.id }));
  });
  return mapPage(page, ({ row }) => row);
}
