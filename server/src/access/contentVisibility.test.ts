import { endpoints } from '@carnation/contract';
import { expect, test } from 'vitest';
import { createEventFixtures } from '../../../dev/testing/eventFixtures';
import { sendReport } from '../../../dev/testing/moderationFixtures';
import { createPostFixtures } from '../../../dev/testing/postFixtures';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';

const server = await setUpTestServer();
const { createGroup, createMembers, createPost } = createPostFixtures(server);
const { createEvent } = createEventFixtures(server);

test("a block does not reveal who created a support group's event", async () => {
  const [creator, insider, outsider] = await createMembers(3);
  const { scopeId: groupId } = await createGroup([creator, insider], 'support');
  const { id } = await createEvent(creator, { hostType: 'group', hostId: groupId });
  const readEvent = async ({ api }) => ({
    event: await api.call(endpoints.getEvent, { id }),
    announcements: await api.listAll(endpoints.listGroupPosts, { id: groupId }),
  });
  const outsiderView = await readEvent(outsider);
  expect(outsiderView.announcements).toHaveLength(1);
  expect(JSON.stringify(await readEvent(insider))).toContain(creator.displayName);

  await Promise.all(
    [insider, outsider].map(({ api }) => api.call(endpoints.blockMember, { memberId: creator.id })),
  );
  expect(await readEvent(outsider)).toEqual(outsiderView);
  expect(JSON.stringify(await readEvent(insider))).not.toContain(creator.id);
});

test("a report of a support group's announcement does not name its creator", async () => {
  const [creator, outsider] = await createMembers(2);
  const { scopeId: id } = await createGroup([creator], 'support');
  await createEvent(creator, { hostType: 'group', hostId: id });
  const [announcement] = await outsider.api.listAll(endpoints.listGroupPosts, { id });
  expect(await sendReport(outsider, 'post', announcement)).toMatchObject({
    status: 201,
    body: { blockableMemberId: null },
  });
});

test('reports of different dates add up and hide every date of a weekly event', async () => {
  const [host, ...reporters] = await createMembers(4);
  await createEvent(host, { dateCount: 4 });
  const listDates = () => reporters[0].api.listAll(endpoints.listEvents, { hostId: host.id });
  const dates = await listDates();
  expect(dates).toHaveLength(4);
  await Promise.all(
    reporters.map((reporter, index) => sendReport(reporter, 'event', dates[index + 1])),
  );
  expect(await listDates()).toEqual([]);
});

test('a spot in a high-risk country cannot be filed under a city across the border', async () => {
  const [host] = await createMembers(1);
  const johorBahruInSingapore = { cityId: '1880252', lat: 1.466, lng: 103.758 };
  await expect(createEvent(host, johorBahruInSingapore)).rejects.toThrow('venue_outside_city');
  await expect(
    host.api.call(endpoints.createGroup, {
      name: 'Walks',
      category: 'interest',
      ...johorBahruInSingapore,
    }),
  ).rejects.toThrow('venue_outside_city');
});

test('a member who was removed from a group cannot comment in it', async () => {
  const [owner, member] = await createMembers(2);
  const destination = await createGroup([owner, member]);
  const { id } = await createPost(owner, destination);
  await owner.api.call(endpoints.removeGroupMember, {
    id: destination.scopeId,
    memberId: member.id,
  });
  expect((await member.api.send(endpoints.createComment, { id, text: 'Hello' })).status).toBe(403);
});
