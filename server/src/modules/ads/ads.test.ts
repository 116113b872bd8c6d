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
  const german = await server.createMember({ role: 'moderator', cityId: CITY_IDS.berlin });
  const american = await server.createMember({ role: 'moderator' });
  const input = { ...AD_INPUT, countryCode: 'de', photoUrl: (await german.createUpload()).url };
  const { id, photo } = await german.api.call(endpoints.createAd, input);
  expect(await listAdIds(german)).toEqual([id]);
  expect(await listAdIds(american)).toEqual(HOUSE_AD_KEYS);

  expect(
    await american.api.call(endpoints.updateAd, { ...input, id, isActive: false }),
  ).toMatchObject({ photo: { id: photo.id } });
  expect(await listAdIds(german)).toEqual(HOUSE_AD_KEYS);
  await american.api.call(endpoints.deleteAd, { id });
  expect(await german.api.listAll(endpoints.listManagedAds)).toEqual([]);
  expect(
    (await server.context.db.select().from(auditEntries)).map(entry => entry.action).sort(),
  ).toEqual(['ad_created', 'ad_deleted', 'ad_updated']);
});

test.each(['http://books.example', 'tel:123', 'https://', 'https://a.example@b.example'])(
  'refuses linkUrl %s',
  async linkUrl => {
    const moderator = await server.createMember({ role: 'moderator' });
    expect((await moderator.api.send(endpoints.createAd, { ...AD_INPUT, linkUrl })).status).toBe(
      400,
    );
  },
);
