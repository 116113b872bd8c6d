import { endpoints } from '@carnation/contract';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { CITY_IDS } from '../../../../dev/seed/cityIds';
import { waitUntil } from '../../../../dev/server/waitUntil';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { auditEntries } from '../../db/schema';
import { withTransaction } from '../../db/transaction';
import { relocateMember } from '../account/location';
import { CITY_RECORDS } from '../cities/directory';
import { RIGHTS_REFERENCES } from './referenceData';
import { getSources } from './sources';

const server = await setUpTestServer();
const reader = await server.createMember({ status: 'new' });
const moderator = await server.createMember({ role: 'moderator' });
const getRights = countryCode => reader.api.call(endpoints.getRights, { countryCode });
const updateRights = (countryCode, changes) =>
  moderator.api.call(endpoints.updateRights, { countryCode, ...changes });

test('has a record for the country of every city, and a credit for every source id', () => {
  expect(CITY_RECORDS.filter(city => !RIGHTS_REFERENCES.has(city.countryCode))).toEqual([]);
  const sourceIds = [...RIGHTS_REFERENCES.values()].flatMap(reference => reference.sourceIds);
  expect(sourceIds.filter(id => getSources([id]).length !== 1)).toEqual([]);
});

test('returns the summary, flags, history and sources for a code in any case', async () => {
  const rights = await getRights('es');
  expect(rights).toMatchObject({
    countryCode: 'ES',
    countryName: 'Spain',
    summary: 'Same-sex relationships are legal.',
    statusFlags: { sameSexActs: 'legal', marriage: 'yes', warning: null },
    isHighRisk: false,
    updatedAt: '2027-01-07T00:00:00.000Z',
  });
  expect(rights.history).toContainEqual({ year: 2005, text: 'Marriage opens to same-sex couples' });
  expect(rights.history[0].year).toBeGreaterThan(rights.history.at(-1).year);
  expect(rights.sources[0].name).toBe('ILGA World');
});

test.each([
  ['UG', true, 'The death penalty is possible.'],
  ['EG', true, 'prosecuted in practice'],
  ['RU', true, 'persecution'],
  ['JO', true, 'Morality or indecency laws'],
  ['KR', false, 'armed forces'],
  ['NA', false, 'could change the law'],
])('%s has isHighRisk %s and says %j', async (countryCode, isHighRisk, expectedText) => {
  expect(await getRights(countryCode)).toMatchObject({
    isHighRisk,
    summary: expect.stringContaining(expectedText),
  });
});

test('answers unknown values for a country without data, and 404 for an unknown code', async () => {
  expect(await getRights('AQ')).toMatchObject({
    summary: 'No data on the legal situation.',
    statusFlags: { sameSexActs: 'unknown', marriage: 'unknown' },
    history: [],
    sources: [],
  });
  expect((await reader.api.fetch('/rights/ZZ')).status).toBe(404);
  expect((await reader.api.fetch('/rights/Spain')).status).toBe(404);
});

test('the high-risk list agrees with the country list and includes penalty and time zones', async () => {
  const { items } = await reader.api.call(endpoints.listHighRiskCountries);
  expect(items.find(item => item.countryCode === 'UG')).toMatchObject({
    maximumPenalty: 'death',
    timeZones: ['Africa/Kampala'],
  });
  for (const country of (await reader.api.call(endpoints.listCountries)).items) {
    expect(items.some(item => item.countryCode === country.countryCode)).toBe(country.isHighRisk);
  }
});

test('gives review notes to moderators only', async () => {
  const input = { countryCode: 'AE' };
  const { reviewNote } = await moderator.api.call(endpoints.getEditableRights, input);
  expect(reviewNote).toContain('Cautious value kept');
  expect(JSON.stringify(await getRights('AE'))).not.toContain('Cautious value kept');
  const member = await server.createMember();
  expect((await member.api.send(endpoints.getEditableRights, input)).status).toBe(403);
});

test('an edit protects members at once and is audited, and a revert undoes it', async () => {
  const member = await server.createMember({ cityId: CITY_IDS.montevideo });
  const socket = await member.connect();
  const originalRights = await getRights('UY');
  await updateRights('UY', { warning: 'persecution_reported' });
  await socket.waitForEvent('account.changed');
  expect(await member.api.call(endpoints.getMe)).toMatchObject({
    isProtected: true,
    blurPhotos: true,
  });
  expect(
    await server.context.db.select().from(auditEntries).where(eq(auditEntries.targetId, 'UY')),
  ).toMatchObject([
    {
      action: 'rights_updated',
      moderatorId: moderator.id,
      details: 'UY: warning=persecution_reported',
    },
  ]);

  await updateRights('UY', { revertedFields: ['warning'] });
  expect((await member.api.call(endpoints.getMe)).isProtected).toBe(false);
  expect(await getRights('UY')).toEqual(originalRights);
});

test('an edit protects a member whose move to the country commits after the edit began', async () => {
  const member = await server.createMember();
  const { pool } = server.context;
  let isEditFinished = false;
  const isEditWaiting = async () =>
    (
      await pool.query(
        `select from pg_stat_activity where datname = current_database() and wait_event = 'relation'`,
      )
    ).rowCount > 0;

  const { edit } = await withTransaction(server.context, async transaction => {
    await relocateMember(transaction, member.id, { homeCityId: CITY_IDS.bangkok });
    const response = updateRights('TH', { warning: 'persecution_reported' }).finally(() => {
      isEditFinished = true;
    });
    await waitUntil(
      'the edit to finish or to wait for a lock',
      async () => isEditFinished || isEditWaiting(),
    );
    return { edit: response };
  });
  await edit;

  expect((await member.api.call(endpoints.getMe)).isProtected).toBe(true);
});

test('overrides survive a restart with updated data, and other fields follow the update', async () => {
  const events = [{ year: 2026, type: 'other', text: 'A court ruling' }];
  await updateRights('AZ', { marriage: 'yes', warning: null, note: '2026', events });
  const reference = RIGHTS_REFERENCES.get('AZ');
  const originalFacts = reference.facts;
  onTestFinished(() => {
    reference.facts = originalFacts;
  });
  reference.facts = { ...originalFacts, marriage: 'unknown', civilUnion: 'yes' };
  await server.restart();
  expect(await getRights('AZ')).toMatchObject({
    statusFlags: { marriage: 'yes', warning: null, civilUnion: 'yes' },
    note: '2026',
    history: [{ year: 2026, text: 'A court ruling' }],
    isEdited: true,
  });
  const { items } = await reader.api.call(endpoints.listCountries);
  expect(items.find(country => country.countryCode === 'AZ').isHighRisk).toBe(false);
});

test('concurrent edits lose no field and no high-risk country', async () => {
  await Promise.all([
    updateRights('FR', { sameSexActs: 'criminalised' }),
    updateRights('FR', { marriage: 'no' }),
    updateRights('IT', { sameSexActs: 'varies_by_region' }),
  ]);
  expect((await getRights('FR')).statusFlags).toMatchObject({
    sameSexActs: 'criminalised',
    marriage: 'no',
  });
  const { items } = await reader.api.call(endpoints.listCountries);
  expect(items.filter(item => item.isHighRisk).map(item => item.countryCode)).toEqual(
    expect.arrayContaining(['FR', 'IT']),
  );
});

test.each([
  { sameSexActs: 'safe' },
  { note: 'x'.repeat(501) },
  { events: [{ year: 20, type: 'marriage' }] },
  { events: [{ year: 2020, type: 'other', text: ' ' }] },
  { revertedFields: ['summary'] },
])('rejects invalid edit %# and changes nothing', async changes => {
  expect(
    (await moderator.api.send(endpoints.updateRights, { countryCode: 'PT', ...changes })).status,
  ).toBe(400);
  expect((await getRights('PT')).isEdited).toBe(false);
});
