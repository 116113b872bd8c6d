import { randomUUID } from 'node:crypto';
import { endpoints } from '@carnation/contract';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import { serverModules } from '../modules';

const server = await setUpTestServer();

// Written out, not derived from hasAccess, so that the test checks that function too.
const ALLOWED_STATES = {
  public: ['signedOut', 'new', 'pending', 'rejected', 'approved', 'moderator', 'banned'],
  signedIn: ['new', 'pending', 'rejected', 'approved', 'moderator', 'banned'],
  notBanned: ['new', 'pending', 'rejected', 'approved', 'moderator'],
  profileOwner: ['pending', 'rejected', 'approved', 'moderator'],
  reader: ['pending', 'approved', 'moderator'],
  approved: ['approved', 'moderator'],
  moderator: ['moderator'],
  banned: ['banned'],
};
const REFUSAL_CODES = {
  signedOut: 'unauthenticated',
  new: 'onboarding_required',
  pending: 'profile_under_review',
  rejected: 'profile_rejected',
  approved: 'moderator_required',
  moderator: 'forbidden',
  banned: 'account_banned',
};

const clients = { signedOut: server.api };

/** Returns a client in `state`. An endpoint can end the session, so a stale client is replaced. */
async function getClient(state) {
  if (state !== 'signedOut' && (await clients[state]?.send(endpoints.getMe))?.status !== 200) {
    // Every account but the approved one has the moderator role, which must grant nothing by itself.
    const options = {
      status: state === 'moderator' ? 'approved' : state,
      role: state === 'approved' ? 'member' : 'moderator',
    };
    clients[state] = (await server.createMember(options)).api;
  }
  return clients[state];
}

test('every endpoint has exactly one route', () => {
  const describeEndpoint = ({ method, path }) => `${method} ${path}`;
  const routes = serverModules
    .flatMap(module => module.routes ?? [])
    .map(route => describeEndpoint(route.endpoint));
  expect(routes.sort()).toEqual(
    [...new Set(Object.values(endpoints).map(describeEndpoint))].sort(),
  );
});

test('every /moderation endpoint requires the moderator role', () => {
  const moderationEndpoints = Object.values(endpoints).filter(({ path }) =>
    path.startsWith('/moderation'),
  );
  expect(moderationEndpoints.filter(({ access }) => access !== 'moderator')).toEqual([]);
});

describe('admits exactly the account states of its access level', () => {
  test.each(Object.entries(endpoints))('%s', async (_name, { method, path, access }) => {
    for (const state of ALLOWED_STATES.public) {
      const client = await getClient(state);
      const response = await client.fetch(path.replace(/:\w+/g, randomUUID()), { method });
      const text = await response.text();
      const refusal = [401, 403].includes(response.status) ? JSON.parse(text).code : null;
      const stateCode =
        access === 'banned' && state !== 'signedOut' ? 'forbidden' : REFUSAL_CODES[state];

      expect(response.status, state).toBeLessThan(500);
      expect(refusal, state).toBe(ALLOWED_STATES[access].includes(state) ? null : stateCode);
    }
  });
});
