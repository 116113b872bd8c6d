import { and, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { isFollowing, isMemberListed, isMemberOnline } from '../../access/memberVisibility';
import { visibleStory } from '../../access/profileVisibility';
import { viewerId } from '../../access/viewer';
import { NIL_UUID } from '../../db/paging';
import {
  MAX_NGRAM_LENGTH,
  members,
  onlineMembers,
  pinnedStories,
  pointCoordinates,
  searchPoints,
  selectNameNgrams,
  selectUnitVector,
} from '../../db/schema';

function castPlaceholder(name: string, type: string): SQL {
  return sql`${sql.placeholder(name)}::${sql.raw(type)}`;
}

/** A subquery, like `origin` below: planning for each text costs a third of the lookup. */
const queryText = sql`(select ${castPlaceholder('query', 'text')})`;
const ngramLength = sql`least(length(${queryText}), ${sql.raw(String(MAX_NGRAM_LENGTH))})`;

/** Each condition takes its value, if it has one, from the placeholder of the same name. */
export const SEARCH_CONDITIONS = {
  query: sql`strpos(${members.searchName}, ${queryText}) > 0`,
  bornOnOrBefore: sql`${members.birthDate} <= ${castPlaceholder('bornOnOrBefore', 'date')}`,
  bornAfter: sql`${members.birthDate} > ${castPlaceholder('bornAfter', 'date')}`,
  isOnline: isMemberOnline,
  identity: sql`${members.identity} = any(${castPlaceholder('identity', 'member_identity[]')})`,
  interests: sql`${members.searchInterests} && ${castPlaceholder('interests', 'text[]')}`,
  hasStory: sql`${visibleStory} is not null`,
  createdAfter: sql`${members.createdAt} > ${castPlaceholder('createdAfter', 'timestamptz')}`,
  isNotFollowed: sql`not ${isFollowing(viewerId, members.id)}`,
};

export type ConditionName = keyof typeof SEARCH_CONDITIONS;

/** The same conditions in a form that an index or a smaller table can drive. */
const LOOKUP_CONDITIONS = {
  ...SEARCH_CONDITIONS,
  query: sql`${SEARCH_CONDITIONS.query}
    and ${selectNameNgrams(members.searchName)} @> list_ngrams(${queryText}, ${ngramLength}, ${ngramLength})`,
  isOnline: sql`not ${members.hideOnlineState}
    and ${members.id} = any(array(select ${onlineMembers.memberId} from ${onlineMembers}))`,
  hasStory: sql`${SEARCH_CONDITIONS.hasStory}
    and ${members.id} = any(array(select ${pinnedStories.memberId} from ${pinnedStories}))`,
};

// A scalar subquery is evaluated once and hides its value from the planner, which then keeps one
// plan that returns the first rows early, whatever the origin and the limits are.
const origin = sql`(select ${selectUnitVector(castPlaceholder('originLat', 'float8'), castPlaceholder('originLng', 'float8'))})`;
const candidateLimit = sql`(select ${castPlaceholder('candidateLimit', 'bigint')})`;
const rowLimit = sql`(select ${castPlaceholder('rowLimit', 'bigint')})`;

const maxChord = castPlaceholder('maxChord', 'float8');
const cursorId = castPlaceholder('cursorId', 'uuid');
const cursorPoint = sql.join(
  ['cursorChord', 'cursorLat', 'cursorLng'].map(name => castPlaceholder(name, 'float8')),
  sql`, `,
);
const isResult = sql`${members.id} <> ${viewerId} and ${isMemberListed}`;

/** The index supplies the whole order. The unknown limit makes the planner prefer that to a sort. */
const nearestPoints = sql`select * from (
    select vector <-> ${origin} as chord, lat, lng from ${searchPoints}
    where vector <@ cube_enlarge(${origin}, ${maxChord}, 3)
    order by chord, ${pointCoordinates} ~> 1, ${pointCoordinates} ~> 3 limit (select null::bigint)
  ) point
  where chord < ${maxChord} and (chord, lat, lng) >= (${cursorPoint})`;

/**
 * Reads search points nearest first, and the members of each by id, until the page is full or
 * `candidateLimit` members were read. The lateral join is a nested loop, which keeps that order.
 */
export function buildScanQuery(conditionNames: ConditionName[]): SQL {
  return sql`select members.id, members.chord, false as is_truncated from (
      select members.*, point.chord from (${nearestPoints}) point
      cross join lateral (
        select * from ${members}
        where ${members.searchLat} = point.lat and ${members.searchLng} = point.lng
          and ${members.id} > case when (point.chord, point.lat, point.lng) = (${cursorPoint})
            then ${cursorId} else ${NIL_UUID}::uuid end
        order by ${members.id} limit ${candidateLimit}
      ) members
      limit ${candidateLimit}
    ) members
    where ${and(isResult, ...conditionNames.map(name => SEARCH_CONDITIONS[name]))}
    limit ${rowLimit}`;
}

/**
 * Finds the matching members by index and sorts them. When `candidateLimit` or more match, the rows
 * have `is_truncated` set and must be discarded.
 */
export function buildLookupQuery(conditionNames: ConditionName[]): SQL {
  return sql`select id, chord, is_truncated from (
      select *, ${selectUnitVector(sql`lat`, sql`lng`)} <-> ${origin} as chord,
        count(*) over () = ${candidateLimit} as is_truncated
      from (
        select ${members.id}, ${members.searchLat} as lat, ${members.searchLng} as lng from ${members}
        where ${and(isResult, ...conditionNames.map(name => LOOKUP_CONDITIONS[name]))}
        limit ${candidateLimit}
      ) candidate
    ) candidate
    where is_truncated or (chord < ${maxChord} and (chord, lat, lng, id) > (${cursorPoint}, ${cursorId}))
    order by chord, lat, lng, id limit ${rowLimit}`;
}
