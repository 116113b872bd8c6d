import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LEGAL_STATUSES, PENALTIES, RIGHTS_WARNINGS } from '../areas/rights';
import { getRightsTexts } from '../rightsTexts';
import { isHighRisk, summarizeLegalSituation } from './rights';

test.each([
  ['criminalised', null, true],
  ['de_facto_criminalised', null, true],
  ['varies_by_region', 'change_pending', true],
  ['legal', 'persecution_reported', true],
  ['unknown', 'morality_laws_used', true],
  ['legal', 'change_pending', false],
  ['legal', 'offence_in_armed_forces', false],
  ['legal', 'higher_age_limit', false],
  ['legal', null, false],
  ['unknown', null, false],
])('isHighRisk for %s with warning %s is %s', (sameSexActs, warning, expected) => {
  expect(isHighRisk({ sameSexActs, warning, maximumPenalty: 'unknown' })).toBe(expected);
});

test('a summary always has its warning, has a penalty sentence when high-risk, and never says "safe"', () => {
  const texts = getRightsTexts('en');
  const situationArbitrary = fc.record({
    sameSexActs: fc.constantFrom(...LEGAL_STATUSES),
    maximumPenalty: fc.constantFrom(...PENALTIES),
    warning: fc.constantFrom(null, ...RIGHTS_WARNINGS),
  });
  fc.assert(
    fc.property(situationArbitrary, situation => {
      const summary = summarizeLegalSituation(situation, texts);
      const hasPenalty = Object.values(texts.penalties).some(text => summary.includes(text));
      expect(summary).not.toMatch(/safe|undefined|null/i);
      expect(
        situation.warning === null || summary.includes(texts.warnings[situation.warning]),
      ).toBe(true);
      expect(hasPenalty || !isHighRisk(situation)).toBe(true);
    }),
  );
});
