import { DAY_MS, endpoints } from '@carnation/contract';
import { expect, test } from 'vitest';
import { createApiClient } from '../../../../dev/testing/apiClient';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { bannedAddresses } from '../../db/schema';
import { hashEmail } from './codes';

const server = await setUpTestServer();
const PIN = '042917';
const OTHER_PIN = '555555';

const getOutcome = ({ status, body }) => body?.code ?? status;
const sendRequest = (member, endpoint, input) => member.api.send(endpoint, input).then(getOutcome);

async function startSignIn({ email }) {
  await server.api.call(endpoints.requestCode, { email });
  const input = { email, code: await server.inbox.waitForCode(email) };
  return {
    input,
    verify: pin => sendRequest(server, endpoints.verifyCode, { ...input, pin }),
    requestReset: () => server.api.call(endpoints.requestPinReset, input),
  };
}

async function addDevice(member, deviceName) {
  const { input } = await startSignIn(member);
  const { token } = await server.api.call(endpoints.verifyCode, { ...input, deviceName });
  return { api: createApiClient(server.url, token) };
}

async function banAddress(email) {
  const { db, clock } = server.context;
  await db
    .insert(bannedAddresses)
    .values({ emailHash: hashEmail(server.context, email), createdAt: clock.now() });
}

async function createMemberWithPin() {
  const member = await server.createMember();
  await member.api.call(endpoints.setPin, { pin: PIN });
  return member;
}

test('requires the PIN after a correct code, and does not reveal it to a wrong code', async () => {
  const { input, verify } = await startSignIn(await createMemberWithPin());
  const wrongInput = { ...input, code: input.code === PIN ? OTHER_PIN : PIN };
  expect(await sendRequest(server, endpoints.verifyCode, wrongInput)).toBe('invalid_code');
  expect(await sendRequest(server, endpoints.requestPinReset, wrongInput)).toBe('invalid_code');
  expect(await verify()).toBe('pin_required');
  expect(await verify(OTHER_PIN)).toBe('invalid_pin');
  expect(await verify(' 042 917\n')).toBe(200);
  expect(await verify(PIN)).toBe('invalid_code');
});

test('checks 5 of 20 concurrent PINs', async () => {
  const member = await createMemberWithPin();
  const outcomes = await Promise.all(
    Array.from({ length: 20 }, () => sendRequest(member, endpoints.verifyPin, { pin: OTHER_PIN })),
  );
  expect(outcomes.sort()).toEqual([
    ...Array(5).fill('invalid_pin'),
    ...Array(15).fill('pin_locked'),
  ]);
});

test('the sign-in delay grows, outlasts a new code and does not affect a session', async () => {
  const member = await createMemberWithPin();
  const firstSignIn = await startSignIn(member);
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    expect(await firstSignIn.verify(OTHER_PIN)).toBe('invalid_pin');
  }
  const { verify } = await startSignIn(member);
  expect(await sendRequest(member, endpoints.verifyPin, { pin: PIN })).toBe(204);
  expect(await verify(PIN)).toBe('pin_locked');
  server.clock.advance(30_000);
  expect(await verify(OTHER_PIN)).toBe('invalid_pin');
  server.clock.advance(30_000);
  expect(await verify(PIN)).toBe('pin_locked');
  server.clock.advance(90_000);
  expect(await verify(PIN)).toBe(200);
});

test('setting a PIN ends other sessions, and changing or removing it needs the current one', async () => {
  const member = await server.createMember();
  const otherDevice = await addDevice(member, 'Tablet');
  await member.api.call(endpoints.setPin, { pin: PIN });
  expect(await sendRequest(otherDevice, endpoints.getMe)).toBe('unauthenticated');

  expect(await sendRequest(member, endpoints.setPin, { pin: PIN })).toBe(204);
  expect(await sendRequest(member, endpoints.setPin, { pin: OTHER_PIN })).toBe('invalid_pin');
  expect(await sendRequest(member, endpoints.setPin, { pin: OTHER_PIN, currentPin: PIN })).toBe(
    204,
  );
  expect(await sendRequest(member, endpoints.removePin, { pin: PIN })).toBe('invalid_pin');
  expect(await sendRequest(member, endpoints.removePin, { pin: OTHER_PIN })).toBe(204);
  expect(await (await startSignIn(member)).verify()).toBe(200);
});

test('a reset takes 7 days, keeps its time when repeated, and ends the earlier sessions', async () => {
  const member = await createMemberWithPin();
  const reset = await (await startSignIn(member)).requestReset();
  server.clock.advance(6.9 * DAY_MS);
  const earlySignIn = await startSignIn(member);
  expect(await earlySignIn.verify()).toBe('pin_required');
  expect(await earlySignIn.requestReset()).toEqual(reset);

  server.clock.advance(0.2 * DAY_MS);
  const newDevice = await addDevice(member, 'New phone');
  expect(await newDevice.api.call(endpoints.getPinStatus)).toEqual({
    hasPin: false,
    resetAt: null,
  });
  expect(await sendRequest(member, endpoints.getMe)).toBe('unauthenticated');
});

test('the correct PIN at sign-in cancels a reset', async () => {
  const member = await createMemberWithPin();
  const { requestReset, verify } = await startSignIn(member);
  await requestReset();
  expect(await verify(PIN)).toBe(200);
  server.clock.advance(8 * DAY_MS);
  expect(await (await startSignIn(member)).verify()).toBe('pin_required');
});

test('only its account revokes a session, which closes its socket', async () => {
  const [member, otherMember] = [await server.createMember(), await server.createMember()];
  const connection = await member.connect();
  server.clock.advance(1000);
  const tablet = await addDevice(member, 'Tablet');
  const sessions = await tablet.api.listAll(endpoints.listSessions, { limit: 1 });
  expect(sessions).toMatchObject([{ deviceName: 'Tablet', isCurrent: true }, { isCurrent: false }]);

  await otherMember.api.call(endpoints.revokeSession, { id: sessions[1].id });
  expect(await sendRequest(member, endpoints.getMe)).toBe(200);
  await tablet.api.call(endpoints.revokeSession, { id: sessions[1].id });
  await connection.waitForEvent('session.ended');
  await expect.poll(() => connection.socket.connected).toBe(false);
  expect(await sendRequest(member, endpoints.getMe)).toBe('unauthenticated');
});

test('changes the e-mail address with the PIN and a code that is valid for nothing else', async () => {
  const member = await createMemberWithPin();
  const email = 'changed@example.com';
  expect(await sendRequest(member, endpoints.requestEmailChange, { email })).toBe('pin_required');
  const signIn = await startSignIn({ email });
  expect(await sendRequest(member, endpoints.confirmEmailChange, signIn.input)).toBe(
    'invalid_code',
  );

  await member.api.call(endpoints.requestEmailChange, { email: ' Changed@Example.com ', pin: PIN });
  const input = { email, code: await server.inbox.waitForCode(email) };
  expect(await sendRequest(await server.createMember(), endpoints.confirmEmailChange, input)).toBe(
    'invalid_code',
  );
  expect(await member.api.call(endpoints.confirmEmailChange, input)).toMatchObject({
    id: member.id,
    email,
  });
  expect(await signIn.verify()).toBe('pin_required');
});

test('the codes of sign-ins and of e-mail changes by any account share the limit of their address', async () => {
  const email = 'target@example.com';
  await Promise.all([1, 2, 3, 4].map(() => server.api.call(endpoints.requestCode, { email })));

  for (const expectedOutcome of [204, 'rate_limited']) {
    expect(
      await sendRequest(await server.createMember(), endpoints.requestEmailChange, { email }),
    ).toBe(expectedOutcome);
  }
});

test('refuses a used or banned address only after its code', async () => {
  const [member, owner] = [await server.createMember(), await server.createMember()];
  await banAddress('banned@example.com');
  for (const email of [owner.email, 'banned@example.com']) {
    expect(await sendRequest(member, endpoints.requestEmailChange, { email })).toBe(204);
    const code = await server.inbox.waitForCode(email);
    expect(await sendRequest(member, endpoints.confirmEmailChange, { email, code })).toBe(
      'email_unavailable',
    );
  }
  expect((await member.api.call(endpoints.getMe)).email).toBe(member.email);
});

test('a PIN and a ban outlast a change of SECRET_KEY, and the PIN moves to the new key', async () => {
  const { config } = server.context;
  const member = await createMemberWithPin();
  await banAddress('rotated@example.com');
  Object.assign(config, {
    secretKey: `${config.secretKey}2`,
    previousSecretKeys: [config.secretKey],
  });
  expect(await (await startSignIn({ email: 'rotated@example.com' })).verify()).toBe(
    'account_banned',
  );
  expect(await sendRequest(member, endpoints.verifyPin, { pin: PIN })).toBe(204);
  config.previousSecretKeys = [];
  expect(await sendRequest(member, endpoints.verifyPin, { pin: PIN })).toBe(204);
  expect(await (await startSignIn({ email: 'rotated@example.com' })).verify()).toBe(200);
});
