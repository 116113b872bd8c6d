import { DAY_MS, endpoints, MINUTE_MS } from '@carnation/contract';
import { expect, test } from 'vitest';
import { createApiClient } from '../../../../dev/testing/apiClient';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { createLogger } from '../../core/logger';
import { sessions, signInCodes } from '../../db/schema';

const server = await setUpTestServer({ dependencies: { logger: createLogger('silent') } });

async function requestCode(email, typedEmail = email) {
  await server.api.call(endpoints.requestCode, { email: typedEmail });
  return server.inbox.waitForCode(email);
}

const sendCode = (email, code) => server.api.send(endpoints.verifyCode, { email, code });
const getWrongCode = code => String((Number(code) + 1) % 1e6).padStart(6, '0');
const getMe = token => createApiClient(server.url, token).call(endpoints.getMe);

test('differently typed addresses and a pasted code sign in to one account', async () => {
  const first = await sendCode(
    'Sam@Example.com',
    await requestCode('sam@example.com', 'Sam@Example.com'),
  );
  const code = await requestCode('sam@example.com', ' sam@example.com ');
  const second = await sendCode(' sam@example.com ', ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  const me = await getMe(first.body.token);
  expect(me).toMatchObject({ email: 'sam@example.com', status: 'new' });
  expect((await getMe(second.body.token)).id).toBe(me.id);
});

test('answers identically for known and unknown addresses', async () => {
  const member = await server.createMember();
  const known = await server.api.send(endpoints.requestCode, { email: member.email });
  const unknown = await server.api.send(endpoints.requestCode, { email: 'unknown@example.com' });
  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
});

test('accepts a code once, also when it is sent twice at the same time', async () => {
  const code = await requestCode('once@example.com');
  const responses = await Promise.all([1, 2].map(() => sendCode('once@example.com', code)));
  expect(responses.map(response => response.status).sort()).toEqual([200, 401]);
});

test('rejects a code after 10 minutes', async () => {
  const code = await requestCode('expired@example.com');
  server.clock.advance(10 * MINUTE_MS);
  expect(await sendCode('expired@example.com', code)).toMatchObject({
    status: 401,
    body: { code: 'invalid_code' },
  });
});

test.each([
  [4, 200],
  [5, 401],
  [30, 401],
])(
  'after %i concurrent wrong guesses the right code gets %i',
  async (guessCount, expectedStatus) => {
    const email = `guesses-${guessCount}@example.com`;
    const code = await requestCode(email);
    await Promise.all(
      Array.from({ length: guessCount }, () => sendCode(email, getWrongCode(code))),
    );
    expect((await sendCode(email, code)).status).toBe(expectedStatus);
  },
);

test('limits codes to 5 an hour per address and names the limit', async () => {
  await Promise.all(Array.from({ length: 5 }, () => requestCode('limit@example.com')));
  const { status, headers, body } = await server.api.send(endpoints.requestCode, {
    email: 'LIMIT@example.com',
  });
  expect(status).toBe(429);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(3000);
  expect(body.details).toMatchObject({ name: 'codesPerAddress', limit: 5, windowSeconds: 3600 });
});

test('answers 503 while the mail server is down, without counting against the limit', async () => {
  server.inbox.isAvailable = false;
  for (let attempt = 0; attempt < 6; attempt += 1) {
    expect(
      (await server.api.send(endpoints.requestCode, { email: 'outage@example.com' })).status,
    ).toBe(503);
  }
  server.inbox.isAvailable = true;
  expect(await requestCode('outage@example.com')).toHaveLength(6);
});

test('stores neither the code, its address nor the token in clear', async () => {
  const code = await requestCode('stored@example.com');
  const storedCodes = JSON.stringify(await server.context.db.select().from(signInCodes));
  const { token } = (await sendCode('stored@example.com', code)).body;
  expect(storedCodes).not.toMatch(new RegExp(`${code}|stored@`));
  expect(JSON.stringify(await server.context.db.select().from(sessions))).not.toContain(token);
});

test('a session lasts until 90 days after its last use', async () => {
  const { api } = await server.createMember();
  for (const [dayCount, expectedStatus] of [
    [89, 200],
    [89, 200],
    [90, 401],
  ]) {
    server.clock.advance(dayCount * DAY_MS);
    expect((await api.send(endpoints.getMe)).status).toBe(expectedStatus);
  }
});

test('sign-out revokes the token and closes its socket', async () => {
  const member = await server.createMember();
  const client = await member.connect();
  await member.api.call(endpoints.signOut);

  await client.waitForEvent('session.ended');
  await expect.poll(() => client.socket.connected).toBe(false);
  expect((await member.api.send(endpoints.getMe)).status).toBe(401);
  await expect(member.connect()).rejects.toThrow('unauthenticated');
});
