import { DAY_MS, getChallengeDate, getCurrentStreak, isSameAnswer } from '@carnation/contract';
import type { ChallengeEntry, Input, TodayChallenge } from '@carnation/contract';
import type { RequestContext, ServerContext } from '../../core/context';
import { ApiError, InvalidFieldError, requireFound } from '../../core/errors';
import { withTransaction } from '../../db/transaction';
import { createBankChallenge } from './bank';
import { toChallenge, toChallengeEntry } from './mapper';
import {
  findChallenge,
  findLatestEntry,
  insertChallenge,
  insertEntry,
  lockChallenges,
} from './repository';
import type { ChallengeRow } from './repository';
import { addPoints, ALL_TIME_BOARD, findRanking } from './scoreRepository';

export async function ensureChallenge(context: ServerContext, date: string): Promise<ChallengeRow> {
  const scheduledChallenge = await findChallenge(context, { date });
  if (scheduledChallenge) {
    return scheduledChallenge;
  }
  await insertChallenge(context, createBankChallenge(date));
  return requireFound(await findChallenge(context, { date }));
}

export async function getTodayChallenge(
  context: RequestContext,
  { language }: Input<'getTodayChallenge'>,
): Promise<TodayChallenge> {
  const now = context.clock.now();
  const today = getChallengeDate(now);
  const challenge = toChallenge(await ensureChallenge(context, today), language);
  const latestEntry = await findLatestEntry(context, context.viewer.id);
  const ranking = await findRanking(context, context.viewer.id);
  const entry = latestEntry?.date === today ? toChallengeEntry(latestEntry) : null;
  const endMs = Date.parse(today) + DAY_MS;
  return {
    ...challenge,
    correctAnswer: entry && challenge.correctAnswer,
    endsAt: new Date(endMs).toISOString(),
    remainingMs: endMs - now.getTime(),
    entry,
    streak: getCurrentStreak(latestEntry, today),
    totalPoints: ranking?.points ?? 0,
    rank: ranking?.rank ?? null,
  };
}

function scoreAnswer({ choices, correctAnswer, points }: ChallengeRow, answer: string): number {
  if (choices && !choices.some(choice => isSameAnswer(choice, answer))) {
    throw new InvalidFieldError('answer', 'must be one of the choices');
  }
  return correctAnswer === null || isSameAnswer(correctAnswer, answer) ? points : 0;
}

export function createChallengeEntry(
  context: RequestContext,
  { id, answer }: Input<'createChallengeEntry'>,
): Promise<ChallengeEntry> {
  const memberId = context.viewer.id;
  return withTransaction(context, async transaction => {
    await lockChallenges(transaction);
    const createdAt = context.clock.now();
    const date = getChallengeDate(createdAt);
    const challenge = requireFound(await findChallenge(transaction, { id }));
    const latestEntry = await findLatestEntry(transaction, memberId);
    if (latestEntry?.challengeId === id) {
      throw new ApiError('already_answered', `the viewer has an entry for ${challenge.date}`);
    }
    if (challenge.date !== date) {
      throw new ApiError(
        'challenge_closed',
        `the challenge is for ${challenge.date}; the UTC date is ${date}`,
      );
    }
    const points = scoreAnswer(challenge, answer);
    const entry = {
      memberId,
      date,
      challengeId: id,
      answer,
      points,
      streak: getCurrentStreak(latestEntry, date) + 1,
      createdAt,
    };
    await insertEntry(transaction, entry);
    if (points > 0) {
      await addPoints(transaction, memberId, date, points);
      await addPoints(transaction, memberId, ALL_TIME_BOARD, points);
    }
    return toChallengeEntry(entry);
  });
}
