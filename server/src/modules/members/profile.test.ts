import { randomUUID } from 'node:crypto';
import { DAY_MS, endpoints, MINUTE_MS, VISIT_RETENTION_DAY_COUNT } from '@carnation/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { PREMIUM_DAY_COUNT } from '../../../../dev/testing/memberFactory';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { posts, visits } from '../../db/schema';
import { insertProfilePhoto } from '../account/photoRepository';

const server = await setUpTestServer();

const createMembers = optionsList => Promise.all(optionsList.map(server.createMember));
const getProfile = (viewer, { id }) => viewer.api.call(endpoints.getMember, { id });
const listVisitorIds = async ({ api }) =>
  (await api.listAll(endpoints.listVisitors, { limit: 1 })).map(visitor => visitor.id);

test('responses hold only the allowlisted fields', async () => {
  const [viewer, member] = await createMembers([
    {},
    { isPremium: true, position: { lat: 41.93, lng: -87.65 } },
  ]);
  const summaryKeys = 'id displayName age photo isOnline';
  const nearbyKeys = `${summaryKeys} distanceKm cityId cityName isVisiting`;
  const expectKeys = (response, keys) =>
    expect(Object.keys(response).sort()).toEqual(keys.split(/\s+/).sort());

  expectKeys(
    await getProfile(viewer, member),
    `${nearbyKeys} identity pronouns bio interests photos city story rank
    followerCount followingCount areFollowListsHidden isFollowing isFollower`,
  );
  expectKeys((await viewer.api.call(endpoints.searchMembers)).items[0], nearbyKeys);
  expectKeys(
    (await member.api.call(endpoints.listVisitors)).items[0],
    `${summaryKeys} viewerId at`,
  );
});

test('a profile that the viewer may not see answers as an unknown id and records no visit', async () => {
  const [viewer, ...others] = await createMembers([
    {},
    {},
    { status: 'pending' },
    { status: 'rejected' },
    { status: 'banned' },
    { isHidden: true },
  ]);
  await others[0].api.call(endpoints.blockMember, { memberId: viewer.id });
  const { body } = await viewer.api.send(endpoints.getMember, { id: randomUUID() });

  for (const { id } of others) {
    expect(await viewer.api.send(endpoints.getMember, { id })).toMatchObject({ status: 404, body });
  }
  expect(await server.context.db.$count(visits, eq(visits.viewerId, viewer.id))).toBe(0);
});

test('shows approved photos, blurred until the owner follows, and only the first after premium expires', async () => {
  const [viewer, owner] = await createMembers([{}, { isPremium: true, blurPhotos: true }]);
  const states = [{}, { review: 'pending' }, { review: 'rejected' }, { isHidden: true }];
  for (const [index, state] of states.entries()) {
    const { id } = await owner.createUpload();
    await insertProfilePhoto(server.context, {
      id,
      memberId: owner.id,
      sortOrder: index + 1,
      review: 'approved',
      createdAt: server.clock.now(),
      ...state,
    });
  }

  expect((await getProfile(viewer, owner)).photos).toMatchObject([
    { isBlurred: true },
    { isBlurred: true },
  ]);
  await owner.api.call(endpoints.followTarget, { targetType: 'user', targetId: viewer.id });
  server.clock.advance(PREMIUM_DAY_COUNT * DAY_MS);
  const profile = await getProfile(viewer, owner);
  expect(profile).toMatchObject({
    photos: [{ id: profile.photo.id, isBlurred: false }],
    isFollower: true,
    isFollowing: false,
    followingCount: 1,
  });
});

test('the pinned story shows, and matches hasStory, only for a viewer who may see its post', async () => {
  const [viewer, pending, author] = await createMembers([
    { isPremium: true },
    { isPremium: true, status: 'pending' },
    {},
  ]);
  const { id, text } = await author.api.call(endpoints.createStory, {
    text: 'It took eleven seconds.',
  });
  const readStory = async reader => [
    (await getProfile(reader, author)).story,
    (await reader.api.listAll(endpoints.searchMembers, { hasStory: true })).length,
  ];

  expect(await readStory(viewer)).toEqual([{ id, text }, 1]);
  expect(await readStory(pending)).toEqual([null, 0]);
  await server.context.db.update(posts).set({ isHidden: true }).where(eq(posts.id, id));
  expect(await readStory(viewer)).toEqual([null, 0]);
});

test('lists each visitor once, latest first, without own, pending, paused or blocked visits', async () => {
  const members = await createMembers([{}, {}, {}, {}, { status: 'pending' }, { isPaused: true }]);
  const [owner, first, second, blocked, pending] = members;
  for (const viewer of [...members, first]) {
    server.clock.advance(MINUTE_MS);
    await getProfile(viewer, owner);
  }
  await owner.api.call(endpoints.blockMember, { memberId: blocked.id });

  expect(await listVisitorIds(owner)).toEqual([first.id, second.id]);
  expect(await server.context.db.$count(visits, eq(visits.viewerId, pending.id))).toBe(0);
});

test('invisible visits end with premium, and visits are deleted after the retention period', async () => {
  const [owner, viewer] = await createMembers([{}, { isPremium: true, invisible: true }]);
  await getProfile(viewer, owner);
  expect(await listVisitorIds(owner)).toEqual([]);

  server.clock.advance(PREMIUM_DAY_COUNT * DAY_MS);
  await getProfile(viewer, owner);
  await server.runDueJobs();
  expect(await listVisitorIds(owner)).toEqual([viewer.id]);

  server.clock.advance(VISIT_RETENTION_DAY_COUNT * DAY_MS);
  expect(await listVisitorIds(owner)).toEqual([]);
  await server.runDueJobs();
  expect(await server.context.db.$count(visits)).toBe(0);
});

test('suggests every listed member whom the viewer does not follow', async () => {
  const [viewer, followed] = await createMembers([{}, {}, {}]);
  await viewer.api.call(endpoints.followTarget, { targetType: 'user', targetId: followed.id });
  const listIds = async endpoint =>
    (await viewer.api.listAll(endpoint, { limit: 5 })).map(member => member.id);

  expect(await listIds(endpoints.listFollowSuggestions)).toEqual(
    (await listIds(endpoints.searchMembers)).filter(id => id !== followed.id),
  );
});
