import { endpoints } from '@carnation/contract';
import { describe, expect, test } from 'vitest';
import { createEventFixtures } from '../../../dev/testing/eventFixtures';
import { sendReport } from '../../../dev/testing/moderationFixtures';
import { createPostFixtures } from '../../../dev/testing/postFixtures';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';

const server = await setUpTestServer();
const { createGroup, createMembers, createPage, createPost } = createPostFixtures(server);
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

test('refuses a position in a high-risk country with the cityId of a neighbouring country', async () => {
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

test('a member who was removed from a group can delete a post in it, but neither edit nor comment', async () => {
  const [owner, member] = await createMembers(2);
  const destination = await createGroup([owner, member]);
  const { id } = await createPost(member, destination);
  await owner.api.call(endpoints.removeGroupMember, {
    id: destination.scopeId,
    memberId: member.id,
  });

  for (const endpoint of [endpoints.createComment, endpoints.updatePost]) {
    expect((await member.api.send(endpoint, { id, text: 'Changed' })).body.code).toBe(
      'removed_from_group',
    );
  }
  expect((await member.api.send(endpoints.deletePost, { id })).status).toBe(204);
});

test("a block does not reveal who created a deleted support group's event", async () => {
  const [creator, outsider] = await createMembers(2);
  const { scopeId: hostId } = await createGroup([creator], 'support');
  const { id } = await createEvent(creator, { hostType: 'group', hostId });
  await creator.api.call(endpoints.deleteGroup, { id: hostId });
  const expected = await outsider.api.call(endpoints.getEvent, { id });

  await outsider.api.call(endpoints.blockMember, { memberId: creator.id });

  expect(await outsider.api.call(endpoints.getEvent, { id })).toEqual(expected);
});

describe.each(['owner', 'author'])('a block by the %s', blockerName => {
  async function createScenario() {
    const [owner, author, reader] = await createMembers(3);
    const [blocker, blocked] = blockerName === 'owner' ? [owner, author] : [author, owner];
    return {
      owner,
      author,
      reader,
      setBlocked: isBlocked =>
        blocker.api.call(isBlocked ? endpoints.blockMember : endpoints.unblockMember, {
          memberId: blocked.id,
        }),
    };
  }
  const countItems = async ({ api }, endpoint, input) =>
    (await api.listAll(endpoint, input)).length;

  test("hides the author's posts, comments and events in the owner's group from others while it lasts", async () => {
    const { owner, author, reader, setBlocked } = await createScenario();
    const group = await createGroup([owner, author, reader]);
    const { id } = await createPost(reader, group);
    await createPost(author, group);
    await author.api.call(endpoints.createComment, { id, text: 'Insult' });
    await createEvent(author, { hostType: 'group', hostId: group.scopeId });
    const countContent = async viewer => ({
      postCount: await countItems(viewer, endpoints.listGroupPosts, { id: group.scopeId }),
      commentCount: await countItems(viewer, endpoints.listComments, { id }),
      eventCount: await countItems(viewer, endpoints.listEvents, { hostId: group.scopeId }),
    });
    const fullCounts = { postCount: 3, commentCount: 1, eventCount: 1 };

    await setBlocked(true);
    expect(await countContent(reader)).toEqual({ postCount: 1, commentCount: 0, eventCount: 0 });
    expect(await countContent(author)).toEqual(fullCounts);

    await setBlocked(false);
    expect(await countContent(reader)).toEqual(fullCounts);
  });

  test("hides the author's comments on the owner's posts, unless the post withholds its owner", async () => {
    const { owner, author, reader, setBlocked } = await createScenario();
    const { scopeId: hostId } = await createGroup([reader, owner], 'support');
    await createEvent(owner, { hostType: 'group', hostId });
    const posts = [
      await createPost(owner),
      await createPost(owner, await createPage(owner)),
      ...(await reader.api.listAll(endpoints.listGroupPosts, { id: hostId })),
    ];
    await Promise.all(
      posts.map(({ id }) => author.api.call(endpoints.createComment, { id, text: 'Insult' })),
    );

    await setBlocked(true);

    expect(
      await Promise.all(posts.map(({ id }) => countItems(reader, endpoints.listComments, { id }))),
    ).toEqual([0, 1, 1]);
  });
});
