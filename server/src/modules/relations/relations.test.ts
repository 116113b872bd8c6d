import { randomUUID } from 'node:crypto';
import { endpoints } from '@carnation/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPostFixtures } from '../../../../dev/testing/postFixtures';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';

const server = await setUpTestServer();

const { createMembers } = createPostFixtures(server);
const sendFollow = (actor, target) =>
  actor.api.send(endpoints.followTarget, { targetType: 'user', targetId: target.id });
const sendUnfollow = (actor, target) =>
  actor.api.send(endpoints.unfollowTarget, { targetType: 'user', targetId: target.id });
const sendBlock = (actor, target) => actor.api.send(endpoints.blockMember, { memberId: target.id });
const sendUnblock = (actor, target) =>
  actor.api.send(endpoints.unblockMember, { memberId: target.id });
const listFollowers = (viewer, { id }) =>
  viewer.api.listAll(endpoints.listFollowers, { id, limit: 2 });

test('a block removes both follows, and unblocking restores neither', async () => {
  const [first, second] = await createMembers(2);
  await Promise.all([sendFollow(first, second), sendFollow(second, first)]);
  await sendBlock(first, second);
  expect(await first.api.listAll(endpoints.listBlockedMembers)).toMatchObject([
    { id: second.id, displayName: second.displayName },
  ]);
  await sendUnblock(first, second);

  for (const { api } of [first, second]) {
    expect(await api.call(endpoints.getMe)).toMatchObject({ followerCount: 0, followingCount: 0 });
  }
});

test('a blocking, pending, banned or hidden member answers exactly as an unknown id', async () => {
  const [viewer, blocker] = await createMembers(2);
  await sendBlock(blocker, viewer);
  const others = await Promise.all(
    [{ status: 'pending' }, { status: 'banned' }, { isHidden: true }].map(server.createMember),
  );
  const { status, body } = await sendFollow(viewer, { id: randomUUID() });

  expect(status).toBe(404);
  for (const target of [blocker, ...others]) {
    expect(await sendFollow(viewer, target)).toMatchObject({ status, body });
  }
});

test('a follower list pages through everyone but blocked members, paused members and those who hide follows', async () => {
  const [viewer, owner, blocker, ...listed] = await createMembers(8);
  const unlisted = await Promise.all(
    [{ isPaused: true }, { hideFollowLists: true }].map(server.createMember),
  );
  await Promise.all([blocker, ...listed, ...unlisted].map(member => sendFollow(member, owner)));
  await sendBlock(blocker, viewer);

  const getSortedIds = members => members.map(member => member.id).sort();
  expect(getSortedIds(await listFollowers(viewer, owner))).toEqual(getSortedIds(listed));
  await owner.api.call(endpoints.updateMe, { hideFollowLists: true });
  expect(await listFollowers(viewer, owner)).toEqual([]);
  expect(await listFollowers(owner, owner)).toHaveLength(7);
});

test('blurred photos are clear only for those whom their owner follows', async () => {
  const viewer = await server.createMember();
  const member = await server.createMember({ blurPhotos: true });
  await sendFollow(viewer, member);
  const getPhoto = async () =>
    (await viewer.api.call(endpoints.listFollowing, { id: viewer.id })).items[0].photo;

  expect(await getPhoto()).toMatchObject({
    isBlurred: true,
    thumbnailUrl: expect.stringContaining('/blurred?'),
  });
  await sendFollow(member, viewer);
  expect(await getPhoto()).toMatchObject({
    isBlurred: false,
    url: expect.stringContaining('/full?'),
  });
});

test('isOnline follows the socket, and is null when hidden', async () => {
  const [viewer, member] = await createMembers(2);
  await sendFollow(member, viewer);
  const getIsOnline = async () => (await listFollowers(viewer, viewer))[0].isOnline;

  const { socket } = await member.connect();
  await expect.poll(getIsOnline).toBe(true);
  socket.close();
  await expect.poll(getIsOnline).toBe(false);
  await member.api.call(endpoints.updateMe, { hideOnlineState: true });
  expect(await getIsOnline()).toBeNull();
});

test('counters equal their lists after any concurrent follows and blocks', async () => {
  const members = await createMembers(3);
  const requestArbitrary = fc.tuple(
    fc.constantFrom(sendFollow, sendFollow, sendUnfollow, sendBlock, sendUnblock, sendUnblock),
    fc.shuffledSubarray([0, 1, 2], { minLength: 2, maxLength: 2 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(requestArbitrary, { minLength: 6 }), async requests => {
      const responses = await Promise.all(
        requests.map(([send, [actor, target]]) => send(members[actor], members[target])),
      );
      expect(responses.filter(({ status }) => status !== 204 && status !== 404)).toEqual([]);
      for (const { id, api } of members) {
        expect(await api.call(endpoints.getMe)).toMatchObject({
          followerCount: (await api.listAll(endpoints.listFollowers, { id })).length,
          followingCount: (await api.listAll(endpoints.listFollowing, { id })).length,
        });
      }
    }),
    { numRuns: 12 },
  );
});
