import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import { idParamsSchema, languageSchema, timestampSchema } from '../core/primitives';
import { createPagedSchema, pagingQuerySchema } from '../core/query';
import { createNameSchema, createTextSchema } from '../core/validation';
import { isSameAnswer } from '../rules/challenge';
import { memberSummarySchema } from './memberSummary';

export const MAX_PROMPT_LENGTH = 300;
export const MAX_ANSWER_LENGTH = 500;
export const MAX_CHOICE_COUNT = 4;
export const DEFAULT_CHALLENGE_POINTS = 10;
export const ANSWER_TYPES = ['choice', 'text'] as const;
export const LEADERBOARD_PERIODS = ['daily', 'allTime'] as const;
export type LeaderboardPeriod = (typeof LEADERBOARD_PERIODS)[number];

const challengeSchema = z.object({
  id: z.string(),
  /** The UTC day, YYYY-MM-DD. */
  date: z.string(),
  prompt: z.string(),
  answerType: z.enum(ANSWER_TYPES),
  choices: z.array(z.string()).nullable(),
  /** Null when every answer is accepted, and for a member who has not answered. */
  correctAnswer: z.string().nullable(),
  points: z.number(),
});
export type Challenge = z.infer<typeof challengeSchema>;

const challengeEntrySchema = z.object({
  challengeId: z.string(),
  userId: z.string(),
  answer: z.string(),
  points: z.number(),
  streak: z.number(),
  at: timestampSchema,
});
export type ChallengeEntry = z.infer<typeof challengeEntrySchema>;

const todayChallengeSchema = challengeSchema.extend({
  endsAt: timestampSchema,
  /** Lets a device with a wrong clock count down correctly. */
  remainingMs: z.number(),
  entry: challengeEntrySchema.nullable(),
  streak: z.number(),
  totalPoints: z.number(),
  /** The all-time rank. */
  rank: z.number().nullable(),
});
export type TodayChallenge = z.infer<typeof todayChallengeSchema>;

const rankingSchema = z.object({ rank: z.number(), points: z.number() });
export type Ranking = z.infer<typeof rankingSchema>;

/** Blank choices are dropped. A blank `correctAnswer` accepts every answer. */
export const challengeInputSchema = z
  .object({
    date: z.iso.date(),
    prompt: createTextSchema(1, MAX_PROMPT_LENGTH),
    answerType: z.enum(ANSWER_TYPES),
    choices: z
      .array(createNameSchema(0, 100))
      .max(MAX_CHOICE_COUNT)
      .overwrite(choices => choices.filter(Boolean))
      .default([]),
    correctAnswer: createNameSchema(0, 100).default(''),
    points: z.int().min(1).max(100).default(DEFAULT_CHALLENGE_POINTS),
  })
  .refine(
    ({ answerType, choices }) =>
      answerType === 'text' ||
      (choices.length >= 2 &&
        choices.every(
          (choice, index) => choices.findIndex(other => isSameAnswer(choice, other)) === index,
        )),
    {
      path: ['answerType'],
      message: '"choice" requires at least 2 distinct choices',
      params: { rule: 'distinctChoices' },
    },
  )
  .refine(
    ({ answerType, choices, correctAnswer }) =>
      answerType === 'text' ||
      !correctAnswer ||
      choices.some(choice => isSameAnswer(choice, correctAnswer)),
    { path: ['correctAnswer'], message: 'must be one of choices', params: { rule: 'notAChoice' } },
  );

export const challengeEndpoints = {
  getTodayChallenge: defineEndpoint({
    summary: "Get the challenge of the current UTC day, with the viewer's entry, streak and rank",
    method: 'GET',
    path: '/challenges/today',
    access: 'reader',
    query: z.object({ language: languageSchema.default('en') }),
    response: todayChallengeSchema,
  }),
  createChallengeEntry: defineEndpoint({
    summary: "Answer today's challenge, once",
    method: 'POST',
    path: '/challenges/:id/entries',
    access: 'approved',
    isCreation: true,
    params: idParamsSchema,
    body: z.object({ answer: createTextSchema(1, MAX_ANSWER_LENGTH) }),
    response: challengeEntrySchema,
  }),
  getLeaderboard: defineEndpoint({
    summary: 'List members by points, then by earlier entry',
    method: 'GET',
    path: '/leaderboard',
    access: 'reader',
    query: pagingQuerySchema.extend({ period: z.enum(LEADERBOARD_PERIODS).default('daily') }),
    response: createPagedSchema(
      rankingSchema.extend({ userId: z.string(), member: memberSummarySchema }),
    ).extend({ own: rankingSchema.nullable() }),
  }),
  listScheduledChallenges: defineEndpoint({
    summary: "List today's challenge and the scheduled ones",
    method: 'GET',
    path: '/moderation/challenges',
    access: 'moderator',
    query: pagingQuerySchema,
    response: createPagedSchema(challengeSchema.extend({ hasEntries: z.boolean() })),
  }),
  scheduleChallenge: defineEndpoint({
    summary: 'Set the challenge of a day that has not ended and has no entries',
    method: 'PUT',
    path: '/moderation/challenges',
    access: 'moderator',
    body: challengeInputSchema,
    response: challengeSchema,
  }),
  deleteChallenge: defineEndpoint({
    summary: 'Delete a challenge without entries. The built-in bank supplies its day',
    method: 'DELETE',
    path: '/moderation/challenges/:id',
    access: 'moderator',
    params: idParamsSchema,
    response: z.void(),
  }),
};
