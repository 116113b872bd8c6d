import type { Challenge, ChallengeEntry, Language } from '@carnation/contract';
import { requireFound } from '../../core/errors';
import type { ChallengePrompt } from '../../db/schema';
import { getCountryName } from '../cities/countries';
import type { ChallengeRow, EntryRow } from './repository';
import { getChallengeTexts } from './texts';

function formatPrompt(prompt: ChallengePrompt, language: Language): string {
  const { tasks, questions } = getChallengeTexts(language);
  switch (prompt.kind) {
    case 'custom':
      return prompt.text;
    case 'task':
      return requireFound(tasks[prompt.taskIndex]);
    default:
      return questions[prompt.kind](getCountryName(prompt.countryCode, language));
  }
}

export function toChallenge(row: ChallengeRow, language: Language): Challenge {
  return {
    ...row,
    prompt: formatPrompt(row.prompt, language),
    answerType: row.choices ? 'choice' : 'text',
  };
}

export function toChallengeEntry(row: EntryRow): ChallengeEntry {
  return { ...row, userId: row.memberId, at: row.createdAt.toISOString() };
}
