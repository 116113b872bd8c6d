import { DAY_MS, endpoints, getChallengeDate, MINUTE_MS } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CITY_IDS } from '../../../../dev/seed/cityIds';
import { createPostFixtures } from '../../../../dev/testing/postFixtures';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { createBankChallenge } from './bank';
import { toChallenge } from './mapper';
import { addPoints, BUCKET_CAPACITY, findRanking } from './scoreRepository';

const server = await setUpTestServer();
server.clock.set('2040-01-01T12:00:00Z');
const moderator = await server.createMember({ role: 'moderator' });

const { createMembers } = createPostFixtures(server);
const getToday = member => member.api.call(endpoints.getTodayChallenge);
const sendAnswer = (member, { id }, answer) =>
  member.api.send(endpoints.createChallengeEntry, { id, answer });
const sendSchedule = overrides =>
  moderator.api.send(endpoints.scheduleChallenge, {
    date: getChallengeDate(server.clock.now()),
    prompt: 'Which city?',
    answerType: 'text',
    correctAnswer: 'São Paulo',
    ...overrides,
  });

async function startNextDay(overrides) {
  server.clock.advance(DAY_MS);
  return (await sendSchedule(overrides)).body;
}

test('the bank supplies 60 different challenges in any 60 days', () => {
  fc.assert(
    fc.property(fc.integer({ min: 20_825, max: 30_000 }), firstDay => {
      const challenges = Array.from({ length: 60 }, (_, index) =>
        toChallenge(
          createBankChallenge(getChallengeDate(new Date((firstDay + index) * DAY_MS))),
          'en',
        ),
      );
      expect(new Set(challenges.map(challenge => challenge.prompt)).size).toBe(60);
      for (const { choices, correctAnswer, date } of challenges.filter(
        challenge => challenge.choices,
      )) {
        expect(choices).toContain(correctAnswer);
        expect(Math.max(...choices)).toBeLessThanOrEqual(Number(date.slice(0, 4)));
      }
    }),
    { numRuns: 10 },
  );
});

test('concurrent first requests of an unscheduled day get one challenge', async () => {
  const challenges = await Promise.all((await createMembers(4)).map(getToday));
  expect(new Set(challenges.map(challenge => challenge.id)).size).toBe(1);
});

test('withholds the correct answer until the entry, and counts concurrent entries once', async () => {
  const challenge = await startNextDay();
  const member = await server.createMember();
  expect(await getToday(member)).toMatchObject({ correctAnswer: null, entry: null, rank: null });

  const responses = await Promise.all(
    [1, 2, 3, 4].map(() => sendAnswer(member, challenge, ' saoPAULO\n')),
  );
  expect(responses.map(response => response.status).sort()).toEqual([201, 409, 409, 409]);
  expect(await getToday(member)).toMatchObject({
    correctAnswer: 'São Paulo',
    totalPoints: 10,
    streak: 1,
    rank: 1,
  });
  expect((await moderator.api.call(endpoints.getMember, { id: member.id })).rank).toBe(1);
});

test('refuses an answer outside the choices without using up the entry', async () => {
  const challenge = await startNextDay({
    answerType: 'choice',
    choices: ['Tea', 'Coffee', ''],
    correctAnswer: '',
  });
  const member = await server.createMember();
  expect((await sendAnswer(member, challenge, 'Milk')).status).toBe(400);
  expect((await sendAnswer(member, challenge, 'Tea')).body.points).toBe(10);
});

test('a challenge closes at midnight UTC', async () => {
  const challenge = await startNextDay();
  const [early, late] = await createMembers(2);
  server.clock.set(`${challenge.date}T23:59:00Z`);
  expect((await sendAnswer(early, challenge, 'Lima')).body).toMatchObject({ points: 0, streak: 1 });
  server.clock.advance(MINUTE_MS);
  expect((await sendAnswer(late, challenge, 'Lima')).body.code).toBe('challenge_closed');
  expect(await getToday(early)).toMatchObject({ entry: null, streak: 1 });
});

test('a moderator cannot change a past day, a challenge with entries, or set an impossible answer', async () => {
  const challenge = await startNextDay();
  expect((await sendSchedule({ date: '2030-01-01' })).status).toBe(400);
  expect(
    (await sendSchedule({ answerType: 'choice', choices: ['Lima', 'Quito'] })).body.details,
  ).toHaveProperty('correctAnswer');
  await sendAnswer(moderator, challenge, 'Lima');
  expect((await sendSchedule()).body.code).toBe('challenge_has_entries');
  expect((await moderator.api.send(endpoints.deleteChallenge, { id: challenge.id })).status).toBe(
    409,
  );
});

test('the top list hides blocking and paused members, and protected members from pending viewers', async () => {
  const challenge = await startNextDay();
  const options = [{}, { isPaused: true }, { cityId: CITY_IDS.kampala }, {}, { status: 'pending' }];
  const [blocker, paused, protectedMember, viewer, pending] = await Promise.all(
    options.map(server.createMember),
  );
  for (const member of [blocker, paused, protectedMember, viewer]) {
    await sendAnswer(member, challenge, 'São Paulo');
  }
  await blocker.api.call(endpoints.blockMember, { memberId: viewer.id });
  const listRanks = async ({ api }) =>
    (await api.listAll(endpoints.getLeaderboard, { limit: 1 })).map(item => item.rank);
  expect([await listRanks(viewer), await listRanks(pending)]).toEqual([
    [3, 4],
    [1, 4],
  ]);
});

test('streaks, totals and order match a model over any sequence of days', async () => {
  const dayArbitrary = fc.uniqueArray(fc.tuple(fc.nat(2), fc.boolean()), {
    selector: ([index]) => index,
    maxLength: 3,
  });
  await fc.assert(
    fc.asyncProperty(fc.array(dayArbitrary, { minLength: 4, maxLength: 6 }), async days => {
      const models = (await createMembers(3)).map(member => ({
        member,
        streak: 0,
        totalPoints: 0,
        sequence: 0,
      }));
      let sequence = 0;
      for (const entries of days) {
        const challenge = await startNextDay();
        const streaks = models.map(model => model.streak);
        models.forEach(model => (model.streak = 0));
        for (const [index, isCorrect] of entries) {
          const model = models[index];
          await sendAnswer(model.member, challenge, isCorrect ? 'São Paulo' : 'Lima');
          Object.assign(
            model,
            { streak: streaks[index] + 1 },
            isCorrect && { totalPoints: model.totalPoints + 10, sequence: (sequence += 1) },
          );
        }
      }
      await startNextDay();
      await server.runDueJobs();

      const items = await moderator.api.listAll(endpoints.getLeaderboard, {
        period: 'allTime',
        limit: 7,
      });
      const getRank = ({ member }) => items.find(item => item.userId === member.id)?.rank ?? null;
      for (const model of models) {
        expect(await getToday(model.member)).toMatchObject({
          streak: model.streak,
          totalPoints: model.totalPoints,
          rank: getRank(model),
        });
      }
      const ranks = models
        .filter(model => model.totalPoints)
        .sort((a, b) => b.totalPoints - a.totalPoints || a.sequence - b.sequence)
        .map(getRank);
      expect(ranks).toEqual(ranks.toSorted((a, b) => a - b));
    }),
    { numRuns: 4 },
  );
});

test('a rank counts the scores in earlier full buckets', async () => {
  const [first, second] = await createMembers(2);
  await addPoints(server.context, first.id, 'test', 10);
  await server.context.db.execute(
    sql`update score_buckets set score_count = ${BUCKET_CAPACITY} where board = 'test'`,
  );
  await addPoints(server.context, second.id, 'test', 10);
  expect(await findRanking(server.context, second.id, 'test')).toEqual({
    points: 10,
    rank: BUCKET_CAPACITY + 1,
  });
});
