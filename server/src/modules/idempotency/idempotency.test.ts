import { randomUUID } from 'node:crypto';
import { DAY_MS, endpoints, IDEMPOTENCY_KEY_HEADER } from '@carnation/contract';
import { expect, test } from 'vitest';
import { CITY_IDS } from '../../../../dev/seed/cityIds';
import { createEventFixtures } from '../../../../dev/testing/eventFixtures';
import { listNotifications } from '../../../../dev/testing/notificationActions';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { events, feedback, groups, pages, posts, storedResponses } from '../../db/schema';

const server = await setUpTestServer();
const POST_INPUT = { scope: 'profile', text: 'Meet me by the lake' } as const;
const COMMUNITY_INPUT = { name: 'Lavender', cityId: CITY_IDS.chicago };

const createHeaders = (key: string = randomUUID()) => ({ [IDEMPOTENCY_KEY_HEADER]: key });

test.each([
  ['createPost', posts, POST_INPUT],
  ['createStory', posts, { text: 'I told my brother first.' }],
  ['createEvent', events, createEventFixtures(server).createEventInput()],
  ['createGroup', groups, { ...COMMUNITY_INPUT, category: 'interest' }],
  ['createPage', pages, { ...COMMUNITY_INPUT, type: 'bar' }],
  ['createFeedback', feedback, { text: 'Thank you' }],
] as const)('concurrent %s requests with one key insert one row', async (name, table, input) => {
  const { api } = await server.createMember();
  const headers = createHeaders();
  const rowCount = await server.context.db.$count(table);
  const sendRequest = () => api.send(endpoints[name], input as never, headers);
  const [first, second] = await Promise.all([sendRequest(), sendRequest()]);
  expect([first.status, second.status]).toEqual([201, 201]);
  expect(second.body).toEqual(first.body);
  expect(await server.context.db.$count(table)).toBe(rowCount + 1);
});

test('a comment that is repeated after a restart is stored and notified once', async () => {
  const [author, { api }] = [await server.createMember(), await server.createMember()];
  const { id } = await author.api.call(endpoints.createPost, POST_INPUT);
  const headers = createHeaders();
  await api.send(endpoints.createComment, { id, text: 'On my way' }, headers);
  await server.restart();
  const { body } = await api.send(endpoints.createComment, { id, text: 'On my way' }, headers);
  expect(await api.listAll(endpoints.listComments, { id })).toMatchObject([{ id: body.id }]);
  expect(await listNotifications(author)).toHaveLength(1);
});

test('another key, input or member makes a new request', async () => {
  const [member, otherMember] = [await server.createMember(), await server.createMember()];
  const headers = createHeaders();
  const responses = [
    await member.api.send(endpoints.createPost, POST_INPUT, headers),
    await member.api.send(endpoints.createPost, POST_INPUT, createHeaders()),
    await member.api.send(endpoints.createPost, { ...POST_INPUT, text: 'Edited' }, headers),
    await otherMember.api.send(endpoints.createPost, POST_INPUT, headers),
  ];
  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(4);
});

test('a refusal is not stored', async () => {
  const [owner, { api }] = [await server.createMember(), await server.createMember()];
  const { id } = await owner.api.call(endpoints.createGroup, {
    ...COMMUNITY_INPUT,
    category: 'interest',
  });
  const headers = createHeaders();
  const input = { ...POST_INPUT, scope: 'group', scopeId: id } as const;
  expect((await api.send(endpoints.createPost, input, headers)).status).toBe(403);
  await api.call(endpoints.joinGroup, { id });
  expect((await api.send(endpoints.createPost, input, headers)).status).toBe(201);
});

test('refuses a key that is not a UUID', async () => {
  const { api } = await server.createMember();
  const { status, body } = await api.send(endpoints.createPost, POST_INPUT, createHeaders('1'));
  expect(status).toBe(400);
  expect(body.details).toHaveProperty(IDEMPOTENCY_KEY_HEADER);
});

test('a response is stored encrypted, and deleted after a day', async () => {
  const { api } = await server.createMember();
  await api.send(endpoints.createPost, POST_INPUT, createHeaders());
  await server.runDueJobs();
  const rows = await server.context.db.select().from(storedResponses);
  expect(rows).not.toHaveLength(0);
  expect(rows.map(row => atob(row.encryptedBody)).join()).not.toContain(POST_INPUT.text);

  server.clock.advance(DAY_MS);
  await server.runDueJobs();
  expect(await server.context.db.$count(storedResponses)).toBe(0);
});
