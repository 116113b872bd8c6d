import { COMING_OUT_GROUP_ID, endpoints } from '@carnation/contract';
import { expect, test } from 'vitest';
import { CITY_IDS } from '../../../../dev/seed/cityIds';
import { createGroup, createPage } from '../../../../dev/testing/communityActions';
import { createPostFixtures } from '../../../../dev/testing/postFixtures';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';

const server = await setUpTestServer();
const { createMembers } = createPostFixtures(server);
const moderator = await server.createMember({ role: 'moderator' });

const getErrorCode = async (member, name, input) =>
  (await member.api.send(endpoints[name], input)).body?.code;
const getGroup = (member, id) => member.api.call(endpoints.getGroup, { id });
const banMember = member =>
  moderator.api.call(endpoints.banMember, { memberId: member.id, reason: 'Repeated spam' });
const listMemberIds = async (member, id, endpoint = endpoints.listGroupMembers) =>
  (await member.api.listAll(endpoint, { id })).map(item => item.id);

/** The first of the returned members owns the group; the others joined in order. */
async function createJoinedGroup(memberCount, input = {}) {
  const members = await createMembers(memberCount);
  const { id } = await createGroup(members[0], input);
  for (const member of members.slice(1)) {
    server.clock.advance(1000);
    await member.api.call(endpoints.joinGroup, { id });
  }
  return [id, ...members];
}

const deleteAccount = ({ api }) => api.call(endpoints.deleteAccount);

test('a support group shows its members and owner to its members only', async () => {
  const [id, owner, member] = await createJoinedGroup(2, { category: 'support' });
  expect(await listMemberIds(member, id)).toEqual([owner.id, member.id]);
  expect((await getGroup(member, id)).ownerId).toBe(owner.id);

  await member.api.call(endpoints.leaveGroup, { id });
  expect(await getErrorCode(member, 'listGroupMembers', { id })).toBe('membership_required');
  expect(await getGroup(member, id)).toMatchObject({ ownerId: null, canListMembers: false });
  expect(JSON.stringify(await member.api.listAll(endpoints.listGroups))).not.toContain(owner.id);
  expect(await getErrorCode(owner, 'updateGroup', { id, category: 'interest' })).toBe(
    'support_category_locked',
  );
});

test('a pending member gets neither members nor the owner, and cannot join', async () => {
  const [id] = await createJoinedGroup(1);
  const pending = await server.createMember({ status: 'pending' });
  expect(await getGroup(pending, id)).toMatchObject({ ownerId: null, canListMembers: false });
  expect(await getErrorCode(pending, 'listGroupMembers', { id })).toBe('profile_under_review');
  expect(await getErrorCode(pending, 'joinGroup', { id })).toBe('profile_under_review');
});

test('blocked and banned members are not listed and cannot become the owner', async () => {
  const [id, owner, blocker, banned] = await createJoinedGroup(3);
  await blocker.api.call(endpoints.blockMember, { memberId: owner.id });
  await banMember(banned);
  expect(await listMemberIds(owner, id)).toEqual([owner.id]);
  expect(await listMemberIds(blocker, id)).toEqual([blocker.id]);
  expect((await getGroup(blocker, id)).ownerId).toBeNull();
  for (const { id: memberId } of [blocker, banned, moderator]) {
    expect(await getErrorCode(owner, 'transferGroup', { id, memberId })).toBe('not_found');
    await owner.api.call(endpoints.removeGroupMember, { id, memberId });
  }
  expect(await listMemberIds(owner, id, endpoints.listGroupRemovals)).toEqual([]);
});

test('a removed member cannot post or rejoin until the owner lifts the removal', async () => {
  const [id, owner, member] = await createJoinedGroup(2);
  const input = { id, memberId: member.id };
  await Promise.all([
    owner.api.call(endpoints.removeGroupMember, input),
    member.api.send(endpoints.joinGroup, { id }),
    owner.api.call(endpoints.removeGroupMember, input),
  ]);
  expect(await getGroup(member, id)).toMatchObject({
    isMember: false,
    isRemoved: true,
    memberCount: 1,
  });
  await member.api.call(endpoints.leaveGroup, { id });
  expect(await getErrorCode(member, 'joinGroup', { id })).toBe('removed_from_group');
  expect(
    await getErrorCode(member, 'createPost', { scope: 'group', scopeId: id, text: 'Hi' }),
  ).toBe('membership_required');
  for (const name of [
    'liftGroupRemoval',
    'listGroupRemovals',
    'removeGroupMember',
    'transferGroup',
  ]) {
    expect(await getErrorCode(member, name, input)).toBe('owner_required');
  }
  expect(await listMemberIds(owner, id, endpoints.listGroupRemovals)).toEqual([member.id]);

  await owner.api.call(endpoints.liftGroupRemoval, input);
  await member.api.call(endpoints.joinGroup, { id });
});

test('the owner leaves only after a transfer', async () => {
  const [id, owner, member] = await createJoinedGroup(2);
  expect(await getErrorCode(owner, 'leaveGroup', { id })).toBe('owner_cannot_leave');
  expect(await getErrorCode(owner, 'removeGroupMember', { id, memberId: owner.id })).toBe(
    'owner_cannot_leave',
  );
  await owner.api.call(endpoints.transferGroup, { id, memberId: member.id });
  await owner.api.call(endpoints.leaveGroup, { id });
  expect(await getGroup(member, id)).toMatchObject({ isOwner: true, memberCount: 1 });
});

test('the coming-out group cannot be edited, transferred or deleted', async () => {
  const input = { id: COMING_OUT_GROUP_ID, memberId: moderator.id, name: 'Mine' };
  await moderator.api.call(endpoints.joinGroup, input);
  for (const name of ['updateGroup', 'transferGroup', 'deleteGroup']) {
    expect(await getErrorCode(moderator, name, input)).toBe('owner_required');
  }
});

test('a meeting point is rounded, complete and near the city', async () => {
  const [id, owner] = await createJoinedGroup(1, { lat: 41.92149, lng: -87.65181 });
  expect(await getGroup(owner, id)).toMatchObject({ lat: 41.921, lng: -87.652 });
  for (const [changes, expectedCode] of [
    [{ lat: null }, 'invalid_input'],
    [{ lat: 0, lng: 0 }, 'venue_outside_city'],
    [{ cityId: CITY_IDS.berlin }, 'venue_outside_city'],
  ]) {
    expect(await getErrorCode(owner, 'updateGroup', { id, ...changes })).toBe(expectedCode);
  }
  const changes = { id, lat: null, lng: null, cityId: CITY_IDS.berlin };
  expect(await owner.api.call(endpoints.updateGroup, changes)).toMatchObject(changes);
});

test('account deletion transfers groups, and deletes empty groups and pages', async () => {
  const [id, owner, banned, successor] = await createJoinedGroup(4);
  const [emptyGroup, page] = [await createGroup(owner), await createPage(owner)];
  await banMember(banned);
  await deleteAccount(owner);
  expect(await getGroup(successor, id)).toMatchObject({ isOwner: true, memberCount: 3 });
  expect(await getErrorCode(successor, 'getGroup', emptyGroup)).toBe('not_found');
  expect(await getErrorCode(successor, 'getPage', page)).toBe('not_found');
});

test('a group keeps an owner when the owner and the successor are deleted concurrently', async () => {
  const [id, owner, successor, remainingMember] = await createJoinedGroup(3);
  await Promise.all([deleteAccount(owner), deleteAccount(successor)]);
  expect(await getGroup(remainingMember, id)).toMatchObject({ isOwner: true, memberCount: 1 });
});
