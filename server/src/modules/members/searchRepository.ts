import { EARTH_RADIUS_KM, MAX_PAGE_SIZE } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import type { RequestContext, ServerContext } from '../../core/context';
import { prepareListQuery } from '../../db/listQuery';
import type { ListQuery } from '../../db/listQuery';
import { MAX_NGRAM_LENGTH, members, searchPoints } from '../../db/schema';
import { nearbyMemberColumns } from './nearbyMember';
import type { NearbyMemberRow } from './nearbyMember';
import type { SearchCursor } from './searchCursor';
import { buildLookupQuery, buildScanQuery, SEARCH_CONDITIONS } from './searchQueries';
import type { ConditionName } from './searchQueries';

/** The most members that the bounded scan reads. */
export const SCAN_CANDIDATE_LIMIT = 1000;
/** The most matches that the index lookup sorts. */
export const LOOKUP_CANDIDATE_LIMIT = 4000;

const QUERY_BUILDERS = { scan: buildScanQuery, lookup: buildLookupQuery };
const CONDITION_NAMES = Object.keys(SEARCH_CONDITIONS) as ConditionName[];

type Strategy = keyof typeof QUERY_BUILDERS;
type SearchRow = NearbyMemberRow & { chord: number; isTruncated: boolean };
type SearchQuery = ListQuery<SearchRow[]>;

/** A condition applies when its value is truthy. */
export type SearchCriteria = Partial<Record<ConditionName, string | string[] | boolean>> & {
  query?: string;
  maxDistanceKm?: number;
};

const queriesByName = new Map<string, SearchQuery>();

/** Each combination of conditions is a prepared statement of its own, with its own plan. */
function getSearchQuery(strategy: Strategy, conditionNames: ConditionName[]): SearchQuery {
  const conditionKey = conditionNames.map(name => CONDITION_NAMES.indexOf(name)).join('_');
  const queryName = `search_members_${strategy}_${conditionKey}`;
  const query =
    queriesByName.get(queryName) ??
    prepareListQuery(queryName, db =>
      db
        .select({
          ...nearbyMemberColumns,
          chord: sql<number>`result.chord`,
          isTruncated: sql<boolean>`result.is_truncated`,
        })
        .from(members)
        .innerJoin(
          // The constant limit tells the planner to join by primary key.
          sql`(select * from (${QUERY_BUILDERS[strategy](conditionNames)}) result
            limit ${sql.raw(String(MAX_PAGE_SIZE + 1))}) result`,
          sql`result.id = ${members.id}`,
        )
        .orderBy(sql`result.chord`, members.searchLat, members.searchLng, members.id),
    );
  queriesByName.set(queryName, query);
  return query;
}

/** Returns the chord of the unit sphere below which a distance rounds to `maxDistanceKm` or less. */
function getMaxChord(maxDistanceKm = Infinity): number {
  const angle = (maxDistanceKm + 0.5) / EARTH_RADIUS_KM;
  return angle < Math.PI ? 2 * Math.sin(angle / 2) : Math.PI;
}

/**
 * Returns the `rowLimit` nearest matches after `cursor`, in at most three queries: a bounded scan
 * for frequent matches, an index lookup for rare ones, and an unbounded scan for the rest.
 */
export async function findNearestMembers(
  { db, viewerParams }: RequestContext,
  criteria: SearchCriteria,
  cursor: SearchCursor,
  rowLimit: number,
): Promise<SearchRow[]> {
  const conditionNames = CONDITION_NAMES.filter(name => criteria[name]);
  const findRows = (strategy: Strategy, candidateLimit: number | null): Promise<SearchRow[]> =>
    getSearchQuery(
      strategy,
      conditionNames,
    )(db).execute({
      originLat: cursor.origin.lat,
      originLng: cursor.origin.lng,
      cursorChord: cursor.chord,
      cursorLat: cursor.lat,
      cursorLng: cursor.lng,
      cursorId: cursor.id,
      maxChord: getMaxChord(criteria.maxDistanceKm),
      candidateLimit,
      rowLimit,
      ...viewerParams,
      ...criteria,
    });

  if (conditionNames.length === 0) {
    return findRows('scan', null);
  }
  if ((criteria.query ?? '').length < MAX_NGRAM_LENGTH) {
    const nearestRows = await findRows('scan', SCAN_CANDIDATE_LIMIT);
    if (nearestRows.length === rowLimit) {
      return nearestRows;
    }
  }
  const rows = await findRows('lookup', LOOKUP_CANDIDATE_LIMIT);
  return rows[0]?.isTruncated ? findRows('scan', null) : rows;
}

export async function deleteUnusedSearchPoints({ db }: ServerContext): Promise<void> {
  await db.delete(searchPoints).where(sql`not exists (select from ${members}
    where ${members.searchLat} = ${searchPoints.lat} and ${members.searchLng} = ${searchPoints.lng})`);
}
