import { getChallengeDate } from '@carnation/contract';
import type { Input, Output } from '@carnation/contract';
import { z } from 'zod';
import { toMemberSummary } from '../../access/memberSummary';
import type { RequestContext } from '../../core/context';
import { withIndexOrder } from '../../db/indexOrder';
import { createPage, decodeCursor, mapPage } from '../../db/paging';
import { withTransaction } from '../../db/transaction';
import type { Job } from '../../jobs/job';
import { lockChallenges } from './repository';
import {
  ALL_TIME_BOARD,
  deleteUnusedBuckets,
  findRankedMembers,
  findRanking,
} from './scoreRepository';

const cursorSchema = z.object({
  rank: z.int().min(0).max(1e9),
  points: z.int32().min(0),
  sequence: z.int(),
});

export async function getLeaderboard(
  context: RequestContext,
  { period, cursor, limit }: Input<'getLeaderboard'>,
): Promise<Output<'getLeaderboard'>> {
  const board = period === 'daily' ? getChallengeDate(context.clock.now()) : ALL_TIME_BOARD;
  const after = cursor ? decodeCursor(cursor, cursorSchema) : undefined;
  // The planner does not pass the limit into the subquery that numbers the scores.
  const rows = await withIndexOrder(context, transaction =>
    findRankedMembers(transaction, board, after, limit + 1),
  );
  const page = createPage(rows, limit, ({ rank, points, sequence }) => ({
    rank,
    points,
    sequence,
  }));
  return {
    ...mapPage(page, ({ rank, points, member }) => ({
      rank,
      points,
      userId: member.id,
      member: toMemberSummary(context, member),
    })),
    own: await findRanking(context, context.viewer.id, board),
  };
}

export const pruneLeaderboardsJob: Job = {
  name: 'prune_leaderboards',
  schedule: '23 2 * * *',
  run: context =>
    withTransaction(context, async transaction => {
      await lockChallenges(transaction);
      await deleteUnusedBuckets(transaction);
    }),
};
