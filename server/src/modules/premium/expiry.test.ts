import { DAY_MS, endpoints } from '@carnation/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFakeToken } from '../../../../dev/billing/fakeReceipt';
import { CITY_IDS } from '../../../../dev/seed/cityIds';
import { createChatPair } from '../../../../dev/testing/chatActions';
import { PREMIUM_DAY_COUNT } from '../../../../dev/testing/memberFactory';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { profilePhotos } from '../../db/schema';
import { getNextCheckTime, MAX_CHECK_INTERVAL_MS, RECOVERY_PERIOD_MS } from './checkSchedule';

const server = await setUpTestServer();

const buyWeek = member =>
  member.api.call(endpoints.confirmReceipt, {
    store: 'google',
    planId: '1w',
    token: createFakeToken('1w'),
  });

async function readExtras(member, partner) {
  const visitedMember = await server.createMember();
  await member.api.call(endpoints.getMember, { id: visitedMember.id });
  return {
    cityId: (await member.api.call(endpoints.getMe)).currentCity.id,
    isInvisible: (await visitedMember.api.listAll(endpoints.listVisitors)).length === 0,
    hasReadTick: (await member.listMessages())[0].readAt !== null,
    hasAds: (await member.api.listAll(endpoints.listAds)).length > 0,
    photoCount: (await partner.api.call(endpoints.getMember, { id: member.id })).photos.length,
    filterStatus: (await member.api.send(endpoints.searchMembers, { hasStory: true })).status,
  };
}

test('all six extras stop at premiumUntil, and a new purchase restores the hidden photos', async () => {
  const freeExtras = {
    cityId: CITY_IDS.chicago,
    isInvisible: false,
    hasReadTick: false,
    hasAds: true,
    photoCount: 1,
    filterStatus: 403,
  };
  const premiumExtras = {
    cityId: CITY_IDS.berlin,
    isInvisible: true,
    hasReadTick: true,
    hasAds: false,
    photoCount: 2,
    filterStatus: 200,
  };
  const [member, partner] = await createChatPair(server);
  const { premiumUntil } = await buyWeek(member);
  await member.api.call(endpoints.setCityOverride, { cityId: CITY_IDS.berlin });
  await member.api.call(endpoints.updateMe, { invisible: true });
  await member.api.call(endpoints.addProfilePhoto, { photoUrl: (await member.createUpload()).url });
  await server.context.db.update(profilePhotos).set({ review: 'approved' });
  await member.sendText('Hello');
  await partner.markRead();

  server.clock.advance(6.99 * DAY_MS);
  await server.runDueJobs();
  expect(await readExtras(member, partner)).toEqual(premiumExtras);

  server.clock.set(premiumUntil);
  expect(await readExtras(member, partner)).toEqual(freeExtras);
  await server.runDueJobs();
  expect(await readExtras(member, partner)).toEqual(freeExtras);

  await buyWeek(member);
  expect(await readExtras(member, partner)).toEqual({
    ...premiumExtras,
    cityId: CITY_IDS.chicago,
    isInvisible: false,
  });
});

test('the chosen city is reset although the expiry job first ran before premiumUntil', async () => {
  const member = await server.createMember({ isPremium: true, cityOverrideId: CITY_IDS.berlin });
  const viewer = await server.createMember();
  await server.context.pool.query(
    `select from graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where key = $1), run_at := now())`,
    [`end_expired_premium:${member.id}`],
  );
  await server.waitForJobs();
  const getCityId = async () =>
    (await viewer.api.call(endpoints.getMember, { id: member.id })).cityId;
  expect(await getCityId()).toBe(CITY_IDS.berlin);

  server.clock.advance(PREMIUM_DAY_COUNT * DAY_MS);
  await server.runDueJobs();

  expect(await getCityId()).toBe(CITY_IDS.chicago);
});

test('getNextCheckTime is in the future, within MAX_CHECK_INTERVAL_MS, until the recovery period ends', () => {
  const now = new Date('2027-01-01');
  fc.assert(
    fc.property(fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS }), remainingMs => {
      const nextCheckAt = getNextCheckTime(new Date(now.getTime() + remainingMs), now);
      const delayMs = nextCheckAt && nextCheckAt.getTime() - now.getTime();
      return remainingMs < -RECOVERY_PERIOD_MS
        ? delayMs === null
        : delayMs > 0 && delayMs <= MAX_CHECK_INTERVAL_MS;
    }),
  );
});
