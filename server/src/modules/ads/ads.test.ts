import { DAY_MS, endpoints, HOUSE_AD_KEYS } from '@carnation/contract';
import { expect, test } from 'vitest';
import { CITY_IDS } from '../../../../dev/seed/cityIds';
import { PREMIUM_DAY_COUNT } from '../../../../dev/testing/memberFactory';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { auditEntries } from '../../db/schema';

const server = await setUpTestServer();
const AD_INPUT = {
  advertiser: 'Books',
  title: 'Sale',
  text: 'Half price',
  linkUrl: 'https://books.example',
};
const listAdIds = async member => (await member.api.listAll(endpoints.listAds)).map(ad => ad.id);

test('a premium member gets no ads until premium expires', async () => {
  const member = await server.createMember({ isPremium: true });
  expect(await listAdIds(member)).toEqual([]);
  server.clock.advance(PREMIUM_DAY_COUNT * DAY_MS);
  expect(await listAdIds(member)).toEqual(HOUSE_AD_KEYS);
});

test('an active ad replaces the house ads in its country, and each change is audited', async () => {
  const berlinModerator = await server.createMember({ role: 'moderator', cityId: CITY_IDS.berlin });
  const chicagoModerator = await server.createMember({ role: 'moderator' });
  const input = {
    ...AD_INPUT,
    countryCode: 'de',
    photoUrl: (await berlinModerator.createUpload()).url,
  };
  const { id, photo } = await berlinModerator.api.call(endpoints.createAd, input);
  expect(await listAdIds(berlinModerator)).toEqual([id]);
  expect(await listAdIds(chicagoModerator)).toEqual(HOUSE_AD_KEYS);

  expect(
    await chicagoModerator.api.call(endpoints.updateAd, { ...input, id, isActive: false }),
  ).toMatchObject({ photo: { id: photo.id } });
  expect(await listAdIds(berlinModerator)).toEqual(HOUSE_AD_KEYS);
  await chicagoModerator.api.call(endpoints.deleteAd, { id });
  expect(await berlinModerator.api.listAll(endpoints.listManagedAds)).toEqual([]);
  expect(
    (await server.context.db.select().from(auditEntries)).map(entry => entry.action).sort(),
  ).toEqual(['ad_created', 'ad_deleted', 'ad_updated']);
});

test.each([
  ['linkUrl', 'http://books.example'],
  ['linkUrl', 'tel:123'],
  ['linkUrl', 'https://'],
  ['linkUrl', 'https://a.example@b.example'],
  ['countryCode', 'UK'],
])('refuses %s %s', async (fieldName, value) => {
  const { api } = await server.createMember({ role: 'moderator' });
  const { status, body } = await api.send(endpoints.createAd, { ...AD_INPUT, [fieldName]: value });

  expect([status, Object.keys(body.details)]).toEqual([400, [fieldName]]);
});
