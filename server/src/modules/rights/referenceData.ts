import { readFileSync } from 'node:fs';
import path from 'node:path';
import { rightsFactsSchema } from '@carnation/contract';
import type { RightsFacts } from '@carnation/contract';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { InvalidFieldError, requireFound } from '../../core/errors';
import { DATA_DIRECTORY } from '../../paths';

/** The day on which the files in data/rights were compiled. */
export const REFERENCE_DATE = new Date('2027-01-07T00:00:00Z');

export interface RightsReference {
  countryCode: string;
  facts: RightsFacts;
  asOfYear: number | null;
  sourceIds: string[];
  reviewNote: string | null;
}

type CsvRow = { country_code: string; source_ids: string } & Record<string, string>;

function readCsvRows(fileName: string): CsvRow[] {
  return parse<CsvRow>(readFileSync(path.join(DATA_DIRECTORY, 'rights', fileName)), {
    columns: true,
    bom: true,
    skip_empty_lines: true,
  });
}

function toReference(row: CsvRow, allEventRows: CsvRow[]): RightsReference {
  const eventRows = allEventRows.filter(event => event.country_code === row.country_code);
  const result = rightsFactsSchema.safeParse({
    sameSexActs: row.same_sex_acts,
    maximumPenalty: row.maximum_penalty,
    warning: row.warning || null,
    marriage: row.marriage,
    civilUnion: row.civil_union,
    jointAdoption: row.joint_adoption,
    employmentProtection: row.employment_protection,
    conversionTherapyBan: row.conversion_therapy_ban,
    expressionRestricted: row.expression_restricted,
    note: '',
    events: eventRows.map(event => ({ year: Number(event.year), type: event.event_type })),
  });
  if (!result.success) {
    throw new Error(
      `invalid rights data for country_code ${row.country_code}: ${z.prettifyError(result.error)}`,
    );
  }
  return {
    countryCode: row.country_code,
    facts: result.data,
    asOfYear: Number(row.as_of_year) || null,
    sourceIds: [row, ...eventRows].flatMap(entry => entry.source_ids.split(';')).filter(Boolean),
    reviewNote: row.review_note || null,
  };
}

function readReferences(): RightsReference[] {
  const eventRows = readCsvRows('country-rights-events.csv');
  return readCsvRows('country-rights-facts.csv').map(row => toReference(row, eventRows));
}

/** Every ISO 3166 country and Kosovo, by country code. One without data has unknown values. */
export const RIGHTS_REFERENCES: ReadonlyMap<string, RightsReference> = new Map(
  readReferences().map(reference => [reference.countryCode, reference]),
);

/** Throws 404 when `countryCode` names no country. */
export function getRightsReference(countryCode: string): RightsReference {
  return requireFound(RIGHTS_REFERENCES.get(countryCode));
}

/** Throws 400 when the optional field `countryCode` names no country. */
export function requireKnownCountry(countryCode: string | null): void {
  if (countryCode !== null && !RIGHTS_REFERENCES.has(countryCode)) {
    throw new InvalidFieldError('countryCode', `must name a country, received "${countryCode}"`);
  }
}
