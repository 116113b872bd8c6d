import { hash, randomInt } from 'node:crypto';
import { DAY_MS, DEFAULT_CHALLENGE_POINTS } from '@carnation/contract';
import { RIGHTS_REFERENCES } from '../rights/referenceData';
import type { NewChallenge } from './repository';
import { getChallengeTexts } from './texts';

const QUESTION_KINDS = ['marriage', 'decriminalised', 'civil_union'] as const;
const CHOICE_COUNT = 4;
const YEARS_BETWEEN_CHOICES = 5;

/** One question per undisputed event in the rights data, in a fixed order that mixes the countries. */
const QUESTIONS = [...RIGHTS_REFERENCES.values()]
  .filter(({ reviewNote, facts }) => reviewNote === null && facts.sameSexActs === 'legal')
  .flatMap(({ countryCode, facts }) =>
    QUESTION_KINDS.flatMap(kind => {
      const events = facts.events.filter(event => event.type === kind);
      return events.length === 1
        ? events.map(({ year }) => ({
            kind,
            countryCode,
            year,
            sortKey: hash('sha256', kind + countryCode),
          }))
        : [];
    }),
  )
  .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));

/** Returns ascending years, none after `maxYear`, with `year` at a random index. */
function createYearChoices(year: number, maxYear: number): string[] {
  const maxLaterCount = Math.min(
    CHOICE_COUNT - 1,
    Math.floor(Math.max(0, maxYear - year) / YEARS_BETWEEN_CHOICES),
  );
  const correctIndex = CHOICE_COUNT - 1 - randomInt(maxLaterCount + 1);
  return Array.from({ length: CHOICE_COUNT }, (_, index) =>
    String(year + (index - correctIndex) * YEARS_BETWEEN_CHOICES),
  );
}

/** Supplies the challenge of a day that no moderator scheduled. Questions and tasks alternate. */
export function createBankChallenge(date: string): NewChallenge {
  const dayNumber = Date.parse(date) / DAY_MS;
  const index = Math.floor(dayNumber / 2);
  const question = dayNumber % 2 === 0 ? QUESTIONS[index % QUESTIONS.length] : undefined;
  const points = DEFAULT_CHALLENGE_POINTS;
  if (!question) {
    return {
      date,
      points,
      prompt: { kind: 'task', taskIndex: index % getChallengeTexts('en').tasks.length },
    };
  }
  const { kind, countryCode, year } = question;
  return {
    date,
    points,
    prompt: { kind, countryCode },
    choices: createYearChoices(year, new Date(date).getUTCFullYear()),
    correctAnswer: String(year),
  };
}
