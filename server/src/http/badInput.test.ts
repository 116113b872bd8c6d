import { randomUUID } from 'node:crypto';
import {
  buildRequest,
  DEFAULT_RATE_LIMITS,
  endpoints,
  MAX_PAYLOAD_BYTES,
} from '@carnation/contract';
import { describe, expect, test } from 'vitest';
import { createChatPair } from '../../../dev/testing/chatActions';
import {
  CHICAGO_POSITION,
  createMemberContent,
  getPathParams,
} from '../../../dev/testing/memberContent';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';

const server = await setUpTestServer();
Object.keys(DEFAULT_RATE_LIMITS).forEach(
  name => (server.context.config.rateLimits[name].limit = 1e6),
);

const actor = await server.createMember({ role: 'moderator', isPremium: true });
const bannedActor = await server.createMember({ status: 'banned' });
const actorIds = await createMemberContent(server, actor, 'Own text');

const DEEP_JSON = '['.repeat(50_000) + ']'.repeat(50_000);
/** JSON that no field accepts. */
const INVALID_JSON_VALUES = [
  '"a\\u0000b"',
  '"a\\ud800b"',
  '["a\\u0000b"]',
  '1e999',
  DEEP_JSON,
  JSON.stringify('a'.repeat(200_000)),
];
/** JSON that some fields accept. */
const EXTREME_JSON_VALUES = [
  'null',
  'true',
  '-1',
  '9007199254740991',
  '""',
  '{}',
  '[]',
  '"0000-01-01"',
  '"9999-12-31T23:59:59Z"',
  '"\'%_\\\\"',
  `"${randomUUID()}"`,
];
const QUERY_VALUES = ['%00', '%ED%A0%80', '-1', '1e999', '%25_%5C', 'a'.repeat(2000)];
const CURSOR_PAYLOADS = [
  null,
  {},
  [],
  -1,
  1e30,
  '0000-01-01',
  [1e18, 'x'],
  [1, randomUUID()],
  [9007199254740991, randomUUID()],
  9007199254740991,
];

const SAMPLES_BY_NAME = {
  ...CHICAGO_POSITION,
  startAt: '2100-01-01T10:00:00Z',
  endAt: '2100-01-01T11:00:00Z',
  email: 'sample@example.com',
};
const SAMPLES = [
  'Sample',
  actorIds.cities,
  actor.id,
  '123456',
  '2100-01-01',
  'https://example.com',
  1,
  true,
  [actor.id],
  [],
  null,
];

/** Returns a valid value for each required field, so that a request gets past the other fields' checks. */
function createSampleFields(schema) {
  const requiredFields = Object.entries(schema?.shape ?? {}).filter(
    ([, field]) => !field.safeParse(undefined).success,
  );
  return Object.fromEntries(
    requiredFields.map(([name, field]) => [
      name,
      [SAMPLES_BY_NAME[name], field.options?.[0], ...SAMPLES].find(
        value => field.safeParse(value).success,
      ),
    ]),
  );
}

async function expectNoServerError(response, description) {
  const text = await response.text();
  expect(response.status, description).toBeLessThan(500);
  if (!response.ok) {
    expect(JSON.parse(text), description).toMatchObject({
      code: expect.any(String),
      message: expect.any(String),
    });
  }
  return response.status;
}

function sendRaw(endpoint, queryString, body) {
  const { method, url } = buildRequest(endpoint, getPathParams(endpoint, actorIds));
  const { api } = endpoint.access === 'banned' ? bannedActor : actor;
  return api
    .fetch(`${url}?${queryString}`, {
      method,
      body,
      headers: { 'Content-Type': 'application/json' },
    })
    .then(response => expectNoServerError(response, `${queryString}${body?.slice(-200) ?? ''}`));
}

const listEndpoints = isSelected =>
  Object.entries(endpoints).filter(([, endpoint]) => isSelected(endpoint));

describe('a bad body gets a 4xx', () => {
  test.each(listEndpoints(({ body }) => body))('%s', async (_name, endpoint) => {
    const sampleJson = JSON.stringify({ unused: 0, ...createSampleFields(endpoint.body) });
    const createBodies = values =>
      Object.keys(endpoint.body.shape).flatMap(name =>
        values.map(value => `${sampleJson.slice(0, -1)},"${name}":${value}}`),
      );

    for (const body of [
      '{',
      '"text"',
      DEEP_JSON,
      `{"a":"${'a'.repeat(MAX_PAYLOAD_BYTES)}"}`,
      ...createBodies(INVALID_JSON_VALUES),
    ]) {
      expect(await sendRaw(endpoint, '', body), body.slice(0, 400)).toBeGreaterThanOrEqual(400);
    }
    for (const body of createBodies(EXTREME_JSON_VALUES)) {
      await sendRaw(endpoint, '', body);
    }
  });
});

describe('a bad query never gets a 5xx', () => {
  test.each(listEndpoints(({ query }) => query))('%s', async (_name, endpoint) => {
    for (const name of Object.keys(endpoint.query.shape)) {
      await Promise.all(
        [...QUERY_VALUES, `1&${name}=2`].map(value => sendRaw(endpoint, `${name}=${value}`)),
      );
    }
    if ('cursor' in endpoint.query.shape) {
      expect(await sendRaw(endpoint, 'cursor=broken')).toBeGreaterThanOrEqual(400);
      await Promise.all(
        CURSOR_PAYLOADS.map(payload =>
          sendRaw(endpoint, `cursor=${Buffer.from(JSON.stringify(payload)).toString('base64url')}`),
        ),
      );
    }
  });
});

test("requests with another member's ids change and reveal nothing of theirs", async () => {
  const [owner] = await createChatPair(server);
  const message = await owner.sendText('Private message');
  const ids = {
    ...(await createMemberContent(server, owner, 'Original')),
    conversations: owner.conversationId,
    messages: message.id,
  };
  const { api } = await server.createMember();
  const readOwnedResources = async () => {
    const paths = ['posts', 'groups', 'pages', 'events'].map(type => `/${type}/${ids[type]}`);
    paths.push(
      '/me',
      `/members/${owner.id}`,
      `/conversations/${ids.conversations}`,
      `/conversations/${ids.conversations}/messages`,
    );
    const texts = await Promise.all(paths.map(async path => (await owner.api.fetch(path)).text()));
    // Likes, comments, follows and joins by others are allowed, and change only counts and previews.
    return texts.map(text =>
      JSON.parse(text, (key, value) =>
        /Count$|attendeePhotos|url$/i.test(key) ? undefined : value,
      ),
    );
  };
  await expect
    .poll(async () => (await api.call(endpoints.getMember, { id: owner.id })).isOnline)
    .toBe(true);
  const originalResources = await readOwnedResources();

  for (const [name, endpoint] of listEndpoints(({ params }) => params)) {
    const changes = { text: 'Changed', name: 'Changed', title: 'Changed', lifetimeHours: 24 };
    const { status, body } = await api.send(endpoint, {
      ...createSampleFields(endpoint.body),
      ...changes,
      ...getPathParams(endpoint, ids),
    });
    expect(status, name).toBeLessThan(500);
    expect(JSON.stringify(body ?? ''), name).not.toContain('Private message');
  }
  expect(await readOwnedResources()).toEqual(originalResources);
  expect(await api.listAll(endpoints.listComments, { id: ids.posts })).toContainEqual(
    expect.objectContaining({ id: ids.comments }),
  );
});

test.each(['message.send', 'map.watch'])(
  'a bad %s payload gets an error event, and the socket keeps working',
  async eventName => {
    const [sender] = await createChatPair(server);
    const validFields =
      eventName === 'map.watch'
        ? { cityId: null }
        : {
            conversationId: sender.conversationId,
            clientId: randomUUID(),
            text: 'Hello',
            photoUrl: null,
          };
    const invalidValues = [
      'a\0b',
      'a\ud800b',
      7,
      {},
      JSON.parse('['.repeat(500) + ']'.repeat(500)),
      'a'.repeat(100_000),
    ];
    const payloads = [
      undefined,
      null,
      'text',
      [],
      Buffer.from('binary'),
      ...Object.keys(validFields).flatMap(name =>
        invalidValues.map(value => ({ ...validFields, [name]: value })),
      ),
    ];

    for (const payload of payloads) {
      sender.client.socket.emit(eventName, payload);
      expect(await sender.client.waitForEvent('error')).toMatchObject({
        code: expect.stringMatching(/invalid_input|conversation_unavailable/),
      });
    }
    sender.client.socket.io.engine.write(`2["${eventName}",${DEEP_JSON}]`);
    await sender.client.waitForEvent('error');
    expect(await sender.sendText('Still connected')).toHaveProperty('id');
  },
);

test('an oversized frame closes only its own socket', async () => {
  const [sender, partner] = await createChatPair(server);
  sender.client.socket.emit('message.send', { text: 'a'.repeat(MAX_PAYLOAD_BYTES) });
  await expect.poll(() => sender.client.socket.connected).toBe(false);
  expect(await partner.sendText('Still connected')).toHaveProperty('id');
});
