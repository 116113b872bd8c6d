import { DAY_MS, endpoints, HOUR_MS } from '@carnation/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { CITY_IDS } from '../../../../dev/seed/cityIds';
import { createMemberContent } from '../../../../dev/testing/memberContent';
import { PREMIUM_DAY_COUNT } from '../../../../dev/testing/memberFactory';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { onlineMembers, presences } from '../../db/schema';
import { findWatcherIds } from './broadcast';
import { MAX_PIN_COUNT } from './pins';

const server = await setUpTestServer();
const CHICAGO_POSITION = { lat: 41.921456, lng: -87.651378 };
const BANGKOK_POSITION = { lat: 13.7286, lng: 100.534 };

const createMembers = (...options) => Promise.all(options.map(server.createMember));
const sendPresence = (member, overrides) =>
  member.api.send(endpoints.setPresence, {
    activity: 'coffee',
    durationHours: 1,
    ...CHICAGO_POSITION,
    ...overrides,
  });
const findPin = async (viewer, { id }, cityId = CITY_IDS.chicago, pinTypes) =>
  (await viewer.api.call(endpoints.listPins, { id: cityId, pinTypes })).items.find(
    pin => pin.id === id,
  );

async function connectMember(member, watchedCityId) {
  const client = await member.connect();
  await expect
    .poll(() => server.context.db.$count(onlineMembers, eq(onlineMembers.memberId, member.id)))
    .toBe(1);
  if (watchedCityId) {
    client.socket.emit('map.watch', { cityId: watchedCityId });
    await expect.poll(() => findWatcherIds(server.context, watchedCityId)).toContain(member.id);
  }
  return client;
}

test('a pin is rounded before it is stored, and is deleted after it expires', async () => {
  const [member, viewer] = await createMembers({}, {});
  await sendPresence(member);
  const readRows = () =>
    server.context.db.select().from(presences).where(eq(presences.memberId, member.id));

  expect(await readRows()).toMatchObject([{ lat: 41.921, lng: -87.651 }]);
  expect(await findPin(viewer, member)).toMatchObject({
    type: 'member',
    activity: 'coffee',
    lat: 41.921,
  });
  expect(await findPin(viewer, member, CITY_IDS.chicago, ['post', 'event'])).toBeUndefined();
  server.clock.advance(HOUR_MS);
  expect(await findPin(viewer, member)).toBeUndefined();
  await server.runDueJobs();
  expect(await readRows()).toEqual([]);
});

test.each([
  [{ durationHours: 0 }, 'invalid_input'],
  [{ durationHours: 13 }, 'invalid_input'],
  [BANGKOK_POSITION, 'premium_required'],
  [{ lat: 30, lng: -45 }, 'outside_own_city'],
])('refuses %j from a free member with %s', async (overrides, expectedCode) => {
  expect((await sendPresence(await server.createMember(), overrides)).body.code).toBe(expectedCode);
});

test('a pin in the chosen city ends with premium', async () => {
  const [member, viewer] = await createMembers({ isPremium: true }, {});
  await member.api.call(endpoints.setCityOverride, { cityId: CITY_IDS.bangkok });
  server.clock.advance(PREMIUM_DAY_COUNT * DAY_MS - HOUR_MS);
  await sendPresence(member, { ...BANGKOK_POSITION, durationHours: 12 });
  expect(await findPin(viewer, member, CITY_IDS.bangkok)).toBeDefined();

  server.clock.advance(HOUR_MS);
  await server.runDueJobs();
  expect(await findPin(viewer, member, CITY_IDS.bangkok)).toBeUndefined();
});

test('pausing removes the pin and refuses a new one', async () => {
  const member = await server.createMember();
  await sendPresence(member);
  await member.api.call(endpoints.updateMe, { isPaused: true });
  expect((await member.api.call(endpoints.getPresence)).presence).toBeNull();
  expect((await sendPresence(member)).body.code).toBe('profile_paused');
});

test('presence.changed reaches local members and watchers, and nobody who may not see the pin', async () => {
  const inBerlin = { cityId: CITY_IDS.berlin };
  const [member, friend, watcher, ...excluded] = await createMembers(
    { blurPhotos: true },
    {},
    inBerlin,
    {},
    { status: 'pending' },
    inBerlin,
  );
  const [blocked, pending, distant] = excluded;
  await member.api.call(endpoints.followTarget, { targetType: 'user', targetId: friend.id });
  await member.api.call(endpoints.blockMember, { memberId: blocked.id });
  const friendClient = await connectMember(friend);
  const [watcherClient, ...excludedClients] = await Promise.all(
    [watcher, ...excluded].map(viewer =>
      connectMember(viewer, viewer !== distant && CITY_IDS.chicago),
    ),
  );

  await sendPresence(member);
  expect((await friendClient.waitForEvent('presence.changed')).pin).toEqual(
    await findPin(friend, member),
  );
  expect((await watcherClient.waitForEvent('presence.changed')).pin.member.photo.isBlurred).toBe(
    true,
  );
  expect([await findPin(blocked, member), await findPin(pending, member)]).toEqual([
    undefined,
    undefined,
  ]);

  await member.api.call(endpoints.blockMember, { memberId: watcher.id });
  await member.api.call(endpoints.clearPresence);
  expect(await watcherClient.waitForEvent('presence.changed')).toEqual(
    await friendClient.waitForEvent('presence.changed'),
  );
  for (const client of excludedClients) {
    // The answer to a malformed event arrives after everything that was sent earlier.
    client.socket.emit('map.watch', 42);
    await client.waitForEvent('error');
    expect(client.getPayloads('presence.changed')).toEqual([]);
  }
});

test('a post stays on the map for 7 days, and pending viewers get none in a high-risk country', async () => {
  const [author, viewer, pending] = await createMembers({}, {}, { status: 'pending' });
  const createPost = position =>
    author.api.call(endpoints.createPost, { scope: 'profile', text: 'Hello', ...position });
  const post = await createPost(CHICAGO_POSITION);
  const kampalaPost = await createPost({ lat: 0.316, lng: 32.582 });

  expect(await findPin(pending, post)).toMatchObject({ type: 'post', excerpt: 'Hello' });
  expect(await findPin(viewer, kampalaPost, CITY_IDS.kampala)).toBeDefined();
  expect(await findPin(pending, kampalaPost, CITY_IDS.kampala)).toBeUndefined();
  server.clock.advance(7 * DAY_MS);
  expect(await findPin(viewer, post)).toBeUndefined();
});

test('a group has a pin at its meeting point, and a weekly event one for its next date', async () => {
  const [host, viewer] = await createMembers({}, {});
  const ids = await createMemberContent(server, host, 'Picnic');
  const getTime = hourCount =>
    new Date(server.clock.now().getTime() + hourCount * HOUR_MS).toISOString();
  const event = await host.api.call(endpoints.createEvent, {
    title: 'Quiz',
    venue: 'Bar',
    startAt: getTime(1),
    endAt: getTime(2),
    dateCount: 3,
    ...CHICAGO_POSITION,
  });
  const listQuizPins = async () =>
    (await viewer.api.call(endpoints.listPins, { id: CITY_IDS.chicago })).items.filter(
      pin => pin.title === 'Quiz',
    );

  expect(await findPin(viewer, { id: ids.groups })).toMatchObject({
    type: 'group',
    memberCount: 1,
  });
  expect(await listQuizPins()).toMatchObject([{ id: event.id }]);
  server.clock.advance(2 * HOUR_MS);
  expect(await listQuizPins()).toEqual([expect.not.objectContaining({ id: event.id })]);
});

test('a full map has the soonest events, and leaves the other types their share', async () => {
  const [member, viewer] = await createMembers({}, {});
  server.clock.advance(DAY_MS);
  await sendPresence(member);
  await server.context.pool.query('delete from events');
  await server.context.pool.query(
    `insert into events (host_type, title, venue, start_at, end_at, lat, lng, city_id, created_at)
      select 'user', n, 'Park', start_at, start_at + interval '1 hour', $3, $4, $5, now()
      from generate_series(0, $1::integer) n, lateral (select $2::timestamptz + n * interval '1 minute' as start_at) period`,
    [
      MAX_PIN_COUNT,
      server.clock.now(),
      CHICAGO_POSITION.lat,
      CHICAGO_POSITION.lng,
      CITY_IDS.chicago,
    ],
  );
  for (const [pinTypes, length] of [
    [['event'], MAX_PIN_COUNT],
    [['event', 'member'], MAX_PIN_COUNT / 2],
  ]) {
    const { items } = await viewer.api.call(endpoints.listPins, { id: CITY_IDS.chicago, pinTypes });
    expect(items.filter(pin => pin.type === 'event').map(pin => pin.title)).toEqual(
      Array.from({ length }, (_, index) => String(index)),
    );
  }
  expect(await findPin(viewer, member)).toBeDefined();
});
