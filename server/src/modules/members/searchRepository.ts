import { EARTH_RADIUS_KM, MAX_PAGE_SIZE } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import type { RequestContext, ServerContext } from '../../core/context';
import { prepareListQuery } from '../../db/listQuery';
import type { ListQuery } from '../../db/listQuery';
import { members, searchPoints } from '../../db/schema';
import { nearbyMemberColumns } from './nearbyMember';
import type { NearbyMemberRow } from './nearbyMember';
import type { SearchCursor } from './searchCursor';
import {
  INDEXED_CONDITION_NAMES,
  LOCAL_RADIUS_KM,
  QUERY_BUILDERS,
  SEARCH_CONDITIONS,
} from './searchQueries';
import type { ConditionName } from './searchQueries';

/** The most members that the bounded scan reads. */
export const SCAN_CANDIDATE_LIMIT = 1000;
/** The most members that a lookup reads. */
export const LOOKUP_CANDIDATE_LIMIT = 4000;
/** A name with more matches is looked for near the viewer first. */
const RARE_NAME_LIMIT = 1500;
/** The most matches of a name that are sorted. They are read from an index alone. */
const NAME_CANDIDATE_LIMIT = 20_000;
/** A shorter query usually matches enough of the nearest members to fill a page. */
const MIN_SELECTIVE_QUERY_LENGTH = 3;

const CONDITION_NAMES = Object.keys(SEARCH_CONDITIONS) as ConditionName[];

type Strategy = keyof typeof QUERY_BUILDERS;
type SearchRow = NearbyMemberRow & { chord: number; isTruncated: boolean };
type SearchQuery = ListQuery<SearchRow[]>;

interface SearchStep {
  strategy: Strategy;
  candidateLimit: number | null;
  sortLimit: number | null;
}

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
function getMaxChord(maxDistanceKm: number): number {
  const angle = (maxDistanceKm + 0.5) / EARTH_RADIUS_KM;
  return angle < Math.PI ? 2 * Math.sin(angle / 2) : Math.PI;
}

/** Returns the queries of bounded cost that can answer a search, cheapest first. */
function listBoundedSteps(criteria: SearchCriteria, rowLimit: number): SearchStep[] {
  const { query = '', isOnline, hasStory } = criteria;
  const hasAny = (names: ConditionName[]): boolean => names.some(name => criteria[name]);
  const isSelectiveQuery = query.length >= MIN_SELECTIVE_QUERY_LENGTH;
  const hasOtherCondition = hasAny(CONDITION_NAMES.filter(name => name !== 'query'));
  const nameSortLimit = hasOtherCondition ? undefined : 2 * rowLimit;
  const steps: [isApplicable: unknown, Strategy, candidateLimit: number, sortLimit?: number][] = [
    [hasAny(CONDITION_NAMES) && !isSelectiveQuery, 'scan', SCAN_CANDIDATE_LIMIT],
    [query, 'name', RARE_NAME_LIMIT, nameSortLimit],
    [query, 'localName', LOOKUP_CANDIDATE_LIMIT, nameSortLimit],
    [isSelectiveQuery, 'scan', SCAN_CANDIDATE_LIMIT],
    [query, 'name', NAME_CANDIDATE_LIMIT, LOOKUP_CANDIDATE_LIMIT],
    [isOnline, 'online', LOOKUP_CANDIDATE_LIMIT],
    [hasStory, 'story', LOOKUP_CANDIDATE_LIMIT],
    [hasAny(INDEXED_CONDITION_NAMES), 'index', LOOKUP_CANDIDATE_LIMIT],
  ];
  return steps
    .filter(([isApplicable]) => isApplicable)
    .map(([, strategy, candidateLimit, sortLimit = null]) => ({
      strategy,
      candidateLimit,
      sortLimit,
    }));
}

/**
 * Returns the `rowLimit` nearest matches after `cursor`. A bounded scan finds frequent matches, a
 * lookup rare ones, and an unbounded scan the rest.
 */
export async function findNearestMembers(
  { db, viewerParams }: RequestContext,
  criteria: SearchCriteria,
  cursor: SearchCursor,
  rowLimit: number,
): Promise<SearchRow[]> {
  const conditionNames = CONDITION_NAMES.filter(name => criteria[name]);
  const findRows = ({ strategy, candidateLimit, sortLimit }: SearchStep): Promise<SearchRow[]> =>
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
      maxChord: getMaxChord(
        Math.min(
          criteria.maxDistanceKm ?? Infinity,
          strategy === 'localName' ? LOCAL_RADIUS_KM : Infinity,
        ),
      ),
      candidateLimit,
      sortLimit,
      rowLimit,
      ...viewerParams,
      ...criteria,
    });

  for (const step of listBoundedSteps(criteria, rowLimit)) {
    const rows = await findRows(step);
    const coversEveryMember = step.strategy !== 'scan' && step.strategy !== 'localName';
    if ((coversEveryMember || rows.length === rowLimit) && !rows.some(row => row.isTruncated)) {
      return rows;
    }
  }
  return findRows({ strategy: 'scan', candidateLimit: null, sortLimit: null });
}

export async function deleteUnusedSearchPoints({ db }: ServerContext): Promise<void> {
  await db.delete(searchPoints).where(sql`not exists (select from ${members}
    where ${members.searchLat} = ${searchPoints.lat} and ${members.searchLng} = ${searchPoints.lng})`);
}
