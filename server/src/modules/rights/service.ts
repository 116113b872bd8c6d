import {
  describeRightsEvent,
  getRightsTexts,
  isHighRisk,
  RIGHTS_FIELDS,
  summarizeLegalSituation,
} from '@carnation/contract';
import type {
  CountryRights,
  EditableRights,
  Input,
  Output,
  RightsFacts,
} from '@carnation/contract';
import type { RequestContext, ServerContext } from '../../core/context';
import { withTransaction } from '../../db/transaction';
import { emitToAccount } from '../../realtime/emit';
import { getCountryName } from '../cities/countries';
import { setHighRiskCountries } from '../cities/repository';
import { recordAuditEntry } from '../moderation/auditRepository';
import { getRightsReference, REFERENCE_DATE, RIGHTS_REFERENCES } from './referenceData';
import { findAllOverrides, findOverride, lockOverrides, upsertOverride } from './repository';
import { getSources } from './sources';
import { getExclusiveTimeZones } from './timeZones';

export async function getRights(
  context: ServerContext,
  { countryCode, language }: Input<'getRights'>,
): Promise<CountryRights> {
  const reference = getRightsReference(countryCode);
  const override = await findOverride(context, countryCode);
  const isEdited = override !== undefined && Object.keys(override.fields).length > 0;
  const { note, events, ...statusFlags } = { ...reference.facts, ...override?.fields };
  const texts = getRightsTexts(language);
  return {
    countryCode,
    countryName: getCountryName(countryCode, language),
    summary: `${summarizeLegalSituation(statusFlags, texts)} ${note}`.trim(),
    statusFlags,
    isHighRisk: isHighRisk(statusFlags),
    note: note || null,
    history: events
      .map(event => ({ year: event.year, text: describeRightsEvent(event, texts) }))
      .sort((first, second) => second.year - first.year),
    sources: getSources(reference.sourceIds),
    asOfYear: statusFlags.sameSexActs === reference.facts.sameSexActs ? reference.asOfYear : null,
    isEdited,
    updatedAt: (isEdited && override.updatedAt > REFERENCE_DATE
      ? override.updatedAt
      : REFERENCE_DATE
    ).toISOString(),
  };
}

async function findHighRiskCountries(
  context: ServerContext,
): Promise<(RightsFacts & { countryCode: string })[]> {
  const overrides = new Map(
    (await findAllOverrides(context)).map(row => [row.countryCode, row.fields]),
  );
  return [...RIGHTS_REFERENCES.values()]
    .map(({ countryCode, facts }) => ({ countryCode, ...facts, ...overrides.get(countryCode) }))
    .filter(isHighRisk);
}

export async function listHighRiskCountries(
  context: ServerContext,
  { language }: Input<'listHighRiskCountries'>,
): Promise<Output<'listHighRiskCountries'>> {
  const items = (await findHighRiskCountries(context)).map(country => ({
    ...country,
    countryName: getCountryName(country.countryCode, language),
    timeZones: getExclusiveTimeZones(country.countryCode),
  }));
  return { items, nextCursor: null };
}

/** Applies the current facts to cities and members. Must run in a transaction. */
export async function deriveHighRiskCountries(context: ServerContext): Promise<void> {
  await lockOverrides(context);
  const countries = await findHighRiskCountries(context);
  const memberIds = await setHighRiskCountries(
    context,
    countries.map(country => country.countryCode),
  );
  memberIds.forEach(memberId => emitToAccount(context, memberId, 'account.changed'));
}

export async function getEditableRights(
  context: ServerContext,
  { countryCode }: Input<'getEditableRights'>,
): Promise<EditableRights> {
  const { facts, reviewNote } = getRightsReference(countryCode);
  const fields = (await findOverride(context, countryCode))?.fields ?? {};
  return {
    countryCode,
    facts: { ...facts, ...fields },
    referenceFacts: facts,
    overriddenFields: RIGHTS_FIELDS.filter(field => field in fields),
    reviewNote,
  };
}

export function updateRights(
  context: RequestContext,
  { countryCode, revertedFields, ...changes }: Input<'updateRights'>,
): Promise<EditableRights> {
  return withTransaction(context, async transaction => {
    getRightsReference(countryCode);
    await lockOverrides(transaction);
    const changedFields = RIGHTS_FIELDS.filter(
      field => field in changes || revertedFields.includes(field),
    );
    if (changedFields.length === 0) {
      return getEditableRights(transaction, { countryCode });
    }
    const keptFields = { ...(await findOverride(transaction, countryCode))?.fields };
    revertedFields.forEach(field => delete keptFields[field]);
    await upsertOverride(transaction, {
      countryCode,
      fields: { ...keptFields, ...changes },
      updatedAt: transaction.clock.now(),
    });
    await deriveHighRiskCountries(transaction);
    const rights = await getEditableRights(transaction, { countryCode });
    const descriptions = changedFields.map(field =>
      field === 'events' || field === 'note' ? field : `${field}=${rights.facts[field]}`,
    );
    await recordAuditEntry(transaction, {
      action: 'rights_updated',
      targetId: countryCode,
      details: `${countryCode}: ${descriptions.join(', ')}`,
    });
    return rights;
  });
}
