import { randomUUID } from 'node:crypto';
import { DAY_MS, endpoints } from '@carnation/contract';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { CITY_IDS } from '../../../../dev/seed/cityIds';
import { createEventFixtures } from '../../../../dev/testing/eventFixtures';
import { createPostFixtures } from '../../../../dev/testing/postFixtures';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { follows, groups, members, pages, posts } from '../../db/schema';
import { MIN_PROBE_FOLLOW_COUNT, MIN_SCAN_FOLLOW_COUNT } from './feedRepository';

const server = await setUpTestServer();
const { db } = server.context;
const { createMembers, createGroup, createPage, createPost, followSource } =
  createPostFixtures(server);
const listTexts = async (viewer, endpoint, id) =>
  (await viewer.api.listAll(endpoint, { id, limit: 2 })).map(post => post.text);
const createPostRow = (author, values) => ({
  id: randomUUID(),
  authorId: author.id,
  scope: 'profile',
  scopeId: author.id,
  text: 'Hello',
  cityId: CITY_IDS.chicago,
  createdAt: server.clock.now(),
  ...values,
});

test('the feed has own and followed posts once each, newest first', async () => {
  const [viewer, friend, stranger] = await createMembers(3);
  const [group, page] = [await createGroup([friend, stranger]), await createPage(stranger)];
  await Promise.all([friend, group, page].map(source => followSource(viewer, source)));
  await createPost(viewer, { text: 'own' });
  await createPost(friend, { text: 'friend' });
  await createPost(friend, { ...group, text: 'friend in group' });
  await createPost(stranger, { text: 'stranger' });
  await createPost(stranger, { ...group, text: 'group' });
  await createPost(stranger, { ...page, text: 'page' });

  expect(await listTexts(viewer, endpoints.getFeed)).toEqual([
    'page',
    'group',
    'friend in group',
    'friend',
    'own',
  ]);
});

test('following a member reveals neither support groups nor pages, only the pinned story', async () => {
  const [viewer, author] = await createMembers(2);
  const [formerSupportGroup, laterSupportGroup] = [
    await createGroup([author], 'support'),
    await createGroup([author]),
  ];
  await followSource(viewer, author);
  await createPost(author, { ...formerSupportGroup, text: 'private' });
  await createPost(author, { ...laterSupportGroup, text: 'private' });
  await createPost(author, { ...(await createPage(author)), text: 'page' });
  await author.api.call(endpoints.createStory, { text: 'private' });
  const story = await author.api.call(endpoints.createStory, { text: 'pinned' });
  await db
    .update(groups)
    .set({ category: 'interest' })
    .where(eq(groups.id, formerSupportGroup.scopeId));
  await db
    .update(groups)
    .set({ category: 'support' })
    .where(eq(groups.id, laterSupportGroup.scopeId));

  expect(await listTexts(viewer, endpoints.getFeed)).toEqual(['pinned']);
  expect(await listTexts(viewer, endpoints.listMemberPosts, author.id)).toEqual(['pinned']);
  const cityTexts = await listTexts(viewer, endpoints.listCityPosts, CITY_IDS.chicago);
  expect(cityTexts[0]).toBe('page');
  expect(cityTexts).not.toContain('private');
  await author.api.call(endpoints.unpinStory, { id: story.id });
  expect(await listTexts(viewer, endpoints.getFeed)).toEqual([]);
});

test('a page is full although the newest posts are those of a banned member', async () => {
  const [viewer, author, spammer] = await createMembers(3);
  const group = await createGroup([author, spammer]);
  await followSource(viewer, group);
  await Promise.all([1, 2, 3].map(() => createPost(author, group)));
  await db.insert(posts).values(Array.from({ length: 40 }, () => createPostRow(spammer, group)));
  await db.update(members).set({ status: 'banned' }).where(eq(members.id, spammer.id));

  expect(await viewer.api.call(endpoints.getFeed, { limit: 2 })).toMatchObject({
    items: [{ authorId: author.id }, { authorId: author.id }],
    nextCursor: expect.any(String),
  });
});

test('a pending member reads no support group, protected member or high-risk city', async () => {
  const [approved, author] = await createMembers(2);
  const pending = await server.createMember({ status: 'pending' });
  const protectedAuthor = await server.createMember({ cityId: CITY_IDS.kampala });
  const group = await createGroup([author, protectedAuthor]);
  const cases = [
    [
      endpoints.listStories,
      undefined,
      await author.api.call(endpoints.createStory, { text: 'story' }),
    ],
    [endpoints.listGroupPosts, group.scopeId, await createPost(protectedAuthor, group)],
    [
      endpoints.listCityPosts,
      CITY_IDS.kampala,
      await createPost(author, { lat: 0.316, lng: 32.582 }),
    ],
  ];
  for (const [endpoint, id, post] of cases) {
    expect(await listTexts(approved, endpoint, id)).toContain(post.text);
    expect(await listTexts(pending, endpoint, id)).toEqual([]);
    expect((await pending.api.send(endpoints.getPost, { id: post.id })).status).toBe(404);
  }
});

test.each(['group', 'page'])(
  'a change of a %s event is announced once, without an author',
  async hostType => {
    const [viewer, host] = await createMembers(2);
    const source = await (hostType === 'group' ? createGroup([host]) : createPage(host));
    await followSource(viewer, source);
    const { id, startAt } = await createEventFixtures(server).createEvent(host, {
      hostType,
      hostId: source.scopeId,
      dateCount: 2,
    });
    for (const venue of ['Park', 'Roof']) {
      server.clock.advance(1000);
      await host.api.call(endpoints.updateEvent, { id, venue, includesLaterDates: true });
    }

    expect(await viewer.api.listAll(endpoints.getFeed)).toMatchObject(
      ['updated', 'created'].map(change => ({
        authorId: null,
        event: { id, change, startAt, timeZone: 'America/Chicago' },
      })),
    );
  },
);

test.each([
  [0, 2],
  [MIN_SCAN_FOLLOW_COUNT, 2],
  [0, MIN_PROBE_FOLLOW_COUNT + 1],
])(
  'paging neither skips nor repeats a post while others write, with %i followed pages without posts and followingCount %i',
  async (emptyPageCount, followingCount) => {
    const [viewer, ...authors] = await createMembers(4);
    const group = await createGroup(authors);
    await Promise.all([authors[0], authors[1], group].map(source => followSource(viewer, source)));
    await db.update(members).set({ followingCount }).where(eq(members.id, viewer.id));
    if (emptyPageCount > 0) {
      const [page] = await db
        .select()
        .from(pages)
        .where(eq(pages.id, (await createPage(authors[0])).scopeId));
      const copies = Array.from({ length: emptyPageCount }, () => ({ ...page, id: randomUUID() }));
      await db.insert(pages).values(copies);
      await db.insert(follows).values(
        copies.map(({ id, createdAt }) => ({
          followerId: viewer.id,
          targetType: 'page',
          targetId: id,
          createdAt,
        })),
      );
    }
    const postArbitrary = fc.record({
      authorIndex: fc.nat(2),
      isInGroup: fc.boolean(),
      isHidden: fc.boolean(),
      ageMs: fc.nat(3),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(postArbitrary, { minLength: 15, maxLength: 40 }),
        fc.integer({ min: 2, max: 7 }),
        async (samples, limit) => {
          await db.delete(posts);
          const startMs = server.clock.now().getTime();
          server.clock.advance(DAY_MS);
          const rows = samples.map(({ authorIndex, isInGroup, isHidden, ageMs }) =>
            createPostRow(authors[authorIndex], {
              ...(isInGroup && group),
              isHidden,
              createdAt: new Date(startMs - ageMs),
            }),
          );
          await db.insert(posts).values(rows);
          const expectedIds = rows
            .filter(row => !row.isHidden && row.scopeId !== authors[2].id)
            .sort(
              (first, second) =>
                second.createdAt - first.createdAt || (first.id < second.id ? 1 : -1),
            )
            .map(row => row.id);

          const receivedIds = [];
          let cursor;
          do {
            const page = await viewer.api.call(endpoints.getFeed, { cursor, limit });
            receivedIds.push(...page.items.map(post => post.id));
            cursor = page.nextCursor;
            await createPost(authors[0], group);
            await db.delete(posts).where(eq(posts.id, receivedIds.at(-1) ?? randomUUID()));
          } while (cursor);
          expect(receivedIds).toEqual(expectedIds);
        },
      ),
      { numRuns: 10 },
    );
  },
);

test('each list makes the same number of queries for 1 and for 30 items', async () => {
  const [viewer, author] = await createMembers(2);
  const [group, page] = [await createGroup([author]), await createPage(author)];
  await followSource(viewer, author);
  const story = await author.api.call(endpoints.createStory, { text: 'story' });
  const destinations = [{}, group, page, { scope: 'group', scopeId: story.scopeId }];
  await db
    .insert(posts)
    .values(
      destinations.flatMap(values =>
        Array.from({ length: 30 }, () => createPostRow(author, values)),
      ),
    );
  await Promise.all(
    Array.from({ length: 30 }, () =>
      author.api.call(endpoints.createComment, { id: story.id, text: 'Hi' }),
    ),
  );
  const querySpy = vi.spyOn(pg.Pool.prototype, 'query');

  // Each count includes the session query.
  for (const [endpoint, id, expectedCount] of [
    [endpoints.getFeed, undefined, 2],
    [endpoints.listCityPosts, CITY_IDS.chicago, 3],
    [endpoints.listGroupPosts, group.scopeId, 4],
    [endpoints.listPagePosts, page.scopeId, 4],
    [endpoints.listMemberPosts, author.id, 4],
    [endpoints.listStories, undefined, 4],
    [endpoints.listComments, story.id, 3],
  ]) {
    for (const limit of [1, 30]) {
      querySpy.mockClear();
      expect((await viewer.api.call(endpoint, { id, limit })).items).toHaveLength(limit);
      const selectCalls = querySpy.mock.calls.filter(([query]) => query.text?.startsWith('select'));
      expect(selectCalls, endpoint.path).toHaveLength(expectedCount);
    }
  }
  querySpy.mockRestore();
});
