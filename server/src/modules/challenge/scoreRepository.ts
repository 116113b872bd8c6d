import { getChallengeDate } from '@carnation/contract';
import type { Ranking } from '@carnation/contract';
import { and, desc, eq, notInArray, or, sql } from 'drizzle-orm';
import { memberSummaryColumns } from '../../access/memberSummary';
import type { MemberSummaryRow } from '../../access/memberSummary';
import { isMemberListed } from '../../access/memberVisibility';
import type { RequestContext, ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { prepareQuery } from '../../db/database';
import { members, scoreBuckets, scores } from '../../db/schema';
import { nestSql } from '../../db/sqlFragments';

export const ALL_TIME_BOARD = 'allTime';
export const BUCKET_CAPACITY = 1000;

export interface RankedRow extends Ranking {
  sequence: number;
}

const rankingQuery = prepareQuery('find_ranking', db =>
  db
    .select({
      points: scores.points,
      rank: nestSql(sql<number>`(
        (select coalesce(sum(bucket.score_count), 0) from score_buckets bucket
          where bucket.board = ${scores.board} and bucket.points >= ${scores.points}
          and (bucket.points > ${scores.points} or bucket.id < ${scores.bucketId}))
        + (select count(*) from scores peer
          where peer.bucket_id = ${scores.bucketId} and peer.sequence <= ${scores.sequence}))::integer`),
    })
    .from(scores)
    .where(
      and(
        eq(scores.memberId, sql.placeholder('memberId')),
        eq(scores.board, sql.placeholder('board')),
      ),
    ),
);

/** Resolves to null for a member without points on `board`. */
export async function findRanking(
  { db }: ServerContext,
  memberId: string,
  board = ALL_TIME_BOARD,
): Promise<Ranking | null> {
  const [ranking] = await rankingQuery(db).execute({ memberId, board });
  return ranking ?? null;
}

async function getOpenBucketId(
  { db }: ServerContext,
  board: string,
  points: number,
): Promise<number> {
  const [lastBucket] = await db
    .select()
    .from(scoreBuckets)
    .where(and(eq(scoreBuckets.board, board), eq(scoreBuckets.points, points)))
    .orderBy(desc(scoreBuckets.id))
    .limit(1);
  if (lastBucket && lastBucket.scoreCount < BUCKET_CAPACITY) {
    return lastBucket.id;
  }
  const [newBucket] = await db.insert(scoreBuckets).values({ board, points }).returning();
  return requireFound(newBucket).id;
}

/** Ranks the member last among those with the new total. The caller holds `lockChallenges`. */
export async function addPoints(
  context: ServerContext,
  memberId: string,
  board: string,
  addedPoints: number,
): Promise<void> {
  const [previous] = await context.db
    .delete(scores)
    .where(and(eq(scores.memberId, memberId), eq(scores.board, board)))
    .returning();
  const points = (previous?.points ?? 0) + addedPoints;
  await context.db
    .insert(scores)
    .values({ memberId, board, points, bucketId: await getOpenBucketId(context, board, points) });
}

/** Numbers the scores before it drops hidden members, so that a rank is the same for every viewer. */
export function findRankedMembers(
  { db, viewerParams }: RequestContext,
  board: string,
  after: RankedRow | undefined,
  rowLimit: number,
): Promise<(RankedRow & { member: MemberSummaryRow })[]> {
  const ranked = db
    .select({
      memberId: scores.memberId,
      points: scores.points,
      negatedPoints: scores.negatedPoints,
      sequence: scores.sequence,
      rank: sql<number>`${after?.rank ?? 0} + (row_number() over (order by ${scores.negatedPoints}, ${scores.sequence}))::integer`.as(
        'rank',
      ),
    })
    .from(scores)
    .where(
      and(
        eq(scores.board, board),
        after &&
          sql`(${scores.negatedPoints}, ${scores.sequence}) > (${-after.points}, ${after.sequence})`,
      ),
    )
    .as('ranked');
  return db
    .select({
      rank: ranked.rank,
      points: ranked.points,
      sequence: ranked.sequence,
      member: memberSummaryColumns,
    })
    .from(ranked)
    .innerJoin(members, and(eq(members.id, ranked.memberId), isMemberListed))
    .orderBy(ranked.negatedPoints, ranked.sequence)
    .limit(rowLimit)
    .execute(viewerParams);
}

/** Deletes the daily lists of past days, and empty buckets. The caller holds `lockChallenges`. */
export async function deleteUnusedBuckets({ db, clock }: ServerContext): Promise<void> {
  await db
    .delete(scoreBuckets)
    .where(
      or(
        eq(scoreBuckets.scoreCount, 0),
        notInArray(scoreBuckets.board, [ALL_TIME_BOARD, getChallengeDate(clock.now())]),
      ),
    );
}
