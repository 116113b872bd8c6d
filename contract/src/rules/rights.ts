import type { LegalSituation, RightsEvent } from '../areas/rights';
import type { RightsTexts } from '../rightsTexts';

export function isCriminalised({ sameSexActs }: LegalSituation): boolean {
  return sameSexActs !== 'legal' && sameSexActs !== 'unknown';
}

export function isHighRisk(situation: LegalSituation): boolean {
  return (
    isCriminalised(situation) ||
    situation.warning === 'persecution_reported' ||
    situation.warning === 'morality_laws_used'
  );
}

function describePenalty(situation: LegalSituation, texts: RightsTexts): string | null {
  const { maximumPenalty } = situation;
  if (maximumPenalty === 'none' || maximumPenalty === 'unknown') {
    if (isCriminalised(situation)) {
      return texts.penalties.unknown;
    }
    // "none" covers only the statute on same-sex acts, so it must not reassure where other laws apply.
    return isHighRisk(situation) ? texts.penalties.otherCharges : null;
  }
  return texts.penalties[maximumPenalty];
}

/** `details` holds the warning and the penalty, which belong wherever `headline` is shown. */
export function describeLegalSituation(
  situation: LegalSituation,
  texts: RightsTexts,
): { headline: string; details: string[] } {
  const isLegalWithHighRisk = situation.sameSexActs === 'legal' && isHighRisk(situation);
  const details = [
    situation.warning && texts.warnings[situation.warning],
    describePenalty(situation, texts),
  ];
  return {
    headline: texts.statuses[isLegalWithHighRisk ? 'legalWithHighRisk' : situation.sameSexActs],
    details: details.filter(sentence => sentence !== null),
  };
}

export function summarizeLegalSituation(situation: LegalSituation, texts: RightsTexts): string {
  const { headline, details } = describeLegalSituation(situation, texts);
  return [`${headline}.`, ...details].join(' ');
}

export function describeRightsEvent(event: RightsEvent, texts: RightsTexts): string {
  return event.type === 'other' ? event.text : texts.events[event.type];
}
