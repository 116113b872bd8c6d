import { and, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { isFollowing, isMemberListed, isMemberOnline } from '../../access/memberVisibility';
import { visibleStory } from '../../access/profileVisibility';
import { viewerId } from '../../access/viewer';
import { matchesNameSuffix } from '../../db/nameSearch';
import { NIL_UUID } from '../../db/paging';
import {
  AREA_EDGE_LENGTH,
  members,
  nameSuffixes,
  onlineMembers,
  pinnedStories,
  pointCoordinates,
  searchPoints,
  selectArea,
  selectUnitVector,
} from '../../db/schema';

function castPlaceholder(name: string, type: string): SQL {
  return sql`${sql.placeholder(name)}::${sql.raw(type)}`;
}

const queryText = castPlaceholder('query', 'text');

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

/** The conditions that an index of `members` can drive. */
export const INDEXED_CONDITION_NAMES: ConditionName[] = [
  'bornOnOrBefore',
  'bornAfter',
  'identity',
  'interests',
  'createdAfter',
];

// A scalar subquery is evaluated once and hides its value from the planner, which then keeps one
// plan that returns the first rows early, whatever the origin and the limits are.
const origin = sql`(select ${selectUnitVector(castPlaceholder('originLat', 'float8'), castPlaceholder('originLng', 'float8'))})`;
const candidateLimit = sql`(select ${castPlaceholder('candidateLimit', 'bigint')})`;
const sortLimit = sql`(select ${castPlaceholder('sortLimit', 'bigint')})`;
const rowLimit = sql`(select ${castPlaceholder('rowLimit', 'bigint')})`;

const maxChord = castPlaceholder('maxChord', 'float8');
const cursorId = castPlaceholder('cursorId', 'uuid');
const cursorPoint = sql.join(
  ['cursorChord', 'cursorLat', 'cursorLng'].map(name => castPlaceholder(name, 'float8')),
  sql`, `,
);

function matchesConditions(conditionNames: ConditionName[]): SQL | undefined {
  return and(...conditionNames.map(name => SEARCH_CONDITIONS[name]));
}

function isResult(conditionNames: ConditionName[]): SQL | undefined {
  return and(sql`${members.id} <> ${viewerId}`, isMemberListed, matchesConditions(conditionNames));
}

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
function buildScanQuery(conditionNames: ConditionName[]): SQL {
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
    where ${isResult(conditionNames)}
    limit ${rowLimit}`;
}

/**
 * Sorts `candidates` (id, lat, lng, vector) and checks the nearest until the page is full. A row
 * has `is_truncated` set when `source`, the FROM clause that drives them, has more than
 * `candidateLimit` rows, or when the nearest `sortLimit` do not fill the page.
 */
function buildLookupQuery(source: SQL, candidates: SQL, conditionNames: ConditionName[]): SQL {
  return sql`with excess as materialized (select from ${source} offset ${candidateLimit} limit (select 1))
    select ${viewerId} as id, 0 as chord, true as is_truncated from excess
    union all (
      select id, chord, is_truncated from (
        select id, chord, row_number() over (rows unbounded preceding) = ${sortLimit} as is_truncated from (
          select * from (select id, lat, lng, vector <-> ${origin} as chord from (${candidates}) candidate offset 0) candidate
          where (chord, lat, lng, id) > (${cursorPoint}, ${cursorId}) and chord < ${maxChord}
            and not exists (select from excess)
          order by chord, lat, lng, id limit ${sortLimit}
        ) candidate
      ) candidate
      where is_truncated or (select true from ${members} where ${members.id} = candidate.id and ${isResult(conditionNames)})
      limit ${rowLimit})`;
}

function selectMemberCandidates(condition: SQL | undefined): SQL {
  return sql`select ${members.id}, ${members.searchLat} as lat, ${members.searchLng} as lng,
    ${selectUnitVector(members.searchLat, members.searchLng)} as vector from ${members} where ${condition}`;
}

/** Less than half the edge of an area, so that the eight areas around the origin contain it. */
export const LOCAL_RADIUS_KM = 49;
const isInLocalAreas = sql`${nameSuffixes.area} = any(array(select ${selectArea(sql`x`, sql`y`, sql`z`)}
  from cube_enlarge(${origin}, ${sql.raw(String(AREA_EDGE_LENGTH / 2))}, 3) box,
    unnest(array[box ~> 1, box ~> 2]) x, unnest(array[box ~> 3, box ~> 4]) y, unnest(array[box ~> 5, box ~> 6]) z))`;

function buildNameLookupQuery(conditionNames: ConditionName[], isInArea = sql`true`): SQL {
  const source = sql`${nameSuffixes} where ${matchesNameSuffix(queryText)} and ${isInArea}`;
  const candidates = sql`select member_id as id, lat, lng, vector from ${source}`;
  return buildLookupQuery(source, candidates, conditionNames);
}

function buildTableLookupQuery(
  table: typeof onlineMembers | typeof pinnedStories,
  conditionNames: ConditionName[],
): SQL {
  const isInTable = sql`${members.id} = any(array(select ${table.memberId} from ${table}))`;
  return buildLookupQuery(sql`${table}`, selectMemberCandidates(isInTable), conditionNames);
}

function buildIndexLookupQuery(conditionNames: ConditionName[]): SQL {
  const condition = matchesConditions(
    conditionNames.filter(name => INDEXED_CONDITION_NAMES.includes(name)),
  );
  const source = sql`${members} where ${condition}`;
  return buildLookupQuery(source, selectMemberCandidates(condition), conditionNames);
}

/** Each query returns (id, chord, is_truncated). */
export const QUERY_BUILDERS = {
  scan: buildScanQuery,
  name: buildNameLookupQuery,
  /** Complete only within `LOCAL_RADIUS_KM`. */
  localName: conditionNames => buildNameLookupQuery(conditionNames, isInLocalAreas),
  online: conditionNames => buildTableLookupQuery(onlineMembers, conditionNames),
  story: conditionNames => buildTableLookupQuery(pinnedStories, conditionNames),
  index: buildIndexLookupQuery,
} satisfies Record<string, (conditionNames: ConditionName[]) => SQL>;
