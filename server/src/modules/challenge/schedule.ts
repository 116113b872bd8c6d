import { DAY_MS, getChallengeDate } from '@carnation/contract';
import type { Challenge, Input, Output, PagingQuery } from '@carnation/contract';
import { z } from 'zod';
import type { RequestContext } from '../../core/context';
import { ApiError, InvalidFieldError } from '../../core/errors';
import { createPage, decodeCursor, mapPage } from '../../db/paging';
import { withTransaction } from '../../db/transaction';
import { recordAuditEntry } from '../moderation/auditRepository';
import { ensureChallenge } from './entries';
import { toChallenge } from './mapper';
import {
  deleteUnansweredChallenge,
  findChallenge,
  findChallengesFrom,
  insertChallenge,
  lockChallenges,
} from './repository';
import type { ChallengeRow } from './repository';

export async function listScheduledChallenges(
  context: RequestContext,
  { cursor, limit }: PagingQuery,
): Promise<Output<'listScheduledChallenges'>> {
  const today = getChallengeDate(context.clock.now());
  await ensureChallenge(context, today);
  const cursorDate = cursor ? decodeCursor(cursor, z.iso.date()) : today;
  const rows = await findChallengesFrom(
    context,
    cursorDate > today ? cursorDate : today,
    limit + 1,
  );
  const page = createPage(rows, limit, ({ challenge }) =>
    getChallengeDate(new Date(Date.parse(challenge.date) + DAY_MS)),
  );
  return mapPage(page, ({ challenge, hasEntries }) => ({
    ...toChallenge(challenge, 'en'),
    hasEntries,
  }));
}

/** Resolves to the deleted challenge, or to undefined when `key` names none. */
async function removeChallenge(
  transaction: RequestContext,
  key: { id: string } | { date: string },
): Promise<ChallengeRow | undefined> {
  await lockChallenges(transaction);
  const challenge = await findChallenge(transaction, key);
  if (challenge && !(await deleteUnansweredChallenge(transaction, challenge.id))) {
    throw new ApiError('challenge_has_entries', `the challenge of ${challenge.date} has entries`);
  }
  return challenge;
}

export function scheduleChallenge(
  context: RequestContext,
  { date, prompt, answerType, choices, correctAnswer, points }: Input<'scheduleChallenge'>,
): Promise<Challenge> {
  const today = getChallengeDate(context.clock.now());
  if (date < today) {
    throw new InvalidFieldError('date', `must be ${today} or later, received ${date}`);
  }
  return withTransaction(context, async transaction => {
    await removeChallenge(transaction, { date });
    await insertChallenge(transaction, {
      date,
      points,
      prompt: { kind: 'custom', text: prompt },
      choices: answerType === 'choice' ? choices : null,
      correctAnswer: correctAnswer || null,
    });
    await recordAuditEntry(transaction, {
      action: 'challenge_scheduled',
      targetId: date,
      details: `${date}: ${prompt}`,
    });
    return toChallenge(await ensureChallenge(transaction, date), 'en');
  });
}

export function deleteChallenge(
  context: RequestContext,
  { id }: Input<'deleteChallenge'>,
): Promise<void> {
  return withTransaction(context, async transaction => {
    const challenge = await removeChallenge(transaction, { id });
    if (challenge) {
      await recordAuditEntry(transaction, {
        action: 'challenge_deleted',
        targetId: challenge.date,
        details: challenge.date,
      });
    }
  });
}
