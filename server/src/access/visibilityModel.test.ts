import { randomUUID } from 'node:crypto';
import { buildRequest, endpoints } from '@carnation/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { trySendMessage } from '../../../dev/testing/chatActions';
import {
  CHICAGO_POSITION,
  createMemberContent,
  getPathParams,
} from '../../../dev/testing/memberContent';
import { sendReports } from '../../../dev/testing/moderationFixtures';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import { updateAccount } from '../modules/account/repository';

const server = await setUpTestServer({
  environment: { RATE_LIMIT_READS: '100000', RATE_LIMIT_REPORTS: '1000' },
});
const moderator = await server.createMember({ role: 'moderator' });
const reporters = await Promise.all([1, 2, 3].map(() => server.createMember()));
await moderator.api.call(endpoints.scheduleChallenge, {
  date: server.clock.now().toISOString().slice(0, 10),
  prompt: 'Any answer',
  answerType: 'text',
});

const MEMBER_COUNT = 4;
const READ_ENDPOINTS = Object.values(endpoints).filter(
  ({ method, access, path }) => method === 'GET' && access !== 'moderator' && path !== '/me/export',
);
const CHAT_SOURCE = /conversations|^socket message\./;

/** Each command sends its request and, if the server accepts it, updates the model. */
const COMMANDS = {
  follow: (actor, target) =>
    actor.api.send(endpoints.followTarget, { targetType: 'user', targetId: target.id }),
  async block(actor, target) {
    if ((await actor.api.send(endpoints.blockMember, { memberId: target.id })).status === 204) {
      actor.blockedIds.add(target.id);
    }
  },
  async unblock(actor, target) {
    if ((await actor.api.send(endpoints.unblockMember, { memberId: target.id })).status === 204) {
      actor.blockedIds.delete(target.id);
    }
  },
  async report(member) {
    member.isHidden ||= (await sendReports(reporters, 'user', member)).every(
      status => status === 201,
    );
  },
  async ban(member) {
    member.isRemoved = true;
    await moderator.api.send(endpoints.banMember, { memberId: member.id, reason: 'Spam' });
  },
  async pause(member) {
    member.isPaused = true;
    await member.api.send(endpoints.updateMe, { isPaused: true });
  },
  async expirePremium(member) {
    member.hasPremium = false;
    await updateAccount(server.context, member.id, { premiumUntil: server.clock.now() });
  },
  async deleteAccount(member) {
    member.isRemoved = true;
    member.isDeleted = true;
    await member.api.send(endpoints.deleteAccount);
  },
};

async function createModelMember(index) {
  const token = randomUUID().slice(0, 8);
  const birthDate = `198${index}-07-23`;
  const member = await server.createMember({
    displayName: `Name${token}`,
    birthDate,
    isPremium: true,
    position: CHICAGO_POSITION,
  });
  const extraPhoto = await member.createUpload();
  await member.api.call(endpoints.addProfilePhoto, { photoUrl: extraPhoto.url });
  await moderator.api.call(endpoints.approvePhoto, { id: extraPhoto.id });
  const text = `Text${token}`;
  const ids = await createMemberContent(server, member, text);
  const client = await member.connect();
  client.socket.emit('map.watch', { cityId: ids.cities });
  return {
    ...member,
    birthDate,
    text,
    ids,
    client,
    extraPhotoId: extraPhoto.id,
    hasPremium: true,
    blockedIds: new Set(),
    conversationIds: {},
  };
}

/** `actor` tries everything that could reach another member. Refusals are expected. */
async function contactOtherMembers(actor, members) {
  const { api, text } = actor;
  await api.send(endpoints.setPresence, {
    activity: 'coffee',
    durationHours: 1,
    ...CHICAGO_POSITION,
  });
  await api.send(endpoints.createChallengeEntry, { id: actor.ids.challenges, answer: text });
  for (const target of members.filter(member => member !== actor)) {
    const { id, ids } = target;
    actor.conversationIds[id] ??= (await api.call(endpoints.openConversation, { memberId: id })).id;
    await Promise.all([
      COMMANDS.follow(actor, target),
      api.send(endpoints.getMember, { id }),
      api.send(endpoints.createComment, { id: ids.posts, text }),
      api.send(endpoints.joinGroup, { id: ids.groups }),
      api.send(endpoints.setAttendance, { id: ids.events, state: 'going' }),
      api.send(endpoints.inviteToEvent, { id: actor.ids.events, memberIds: [id] }),
      !actor.isRemoved &&
        trySendMessage(actor.client, { conversationId: actor.conversationIds[id], text }),
    ]);
  }
}

/** Returns `[source, text]` for every read endpoint on every member's resources, and for each socket event. */
async function readAllSources(viewer, members) {
  const urls = READ_ENDPOINTS.flatMap(endpoint =>
    members.map(
      ({ id, ids }) =>
        buildRequest(endpoint, {
          limit: 100,
          afterSequence: 0,
          ...getPathParams(endpoint, { ...ids, conversations: viewer.conversationIds[id] }),
        }).url,
    ),
  );
  const responses = await Promise.all(
    [...new Set(urls)].map(async url => [url, await (await viewer.api.fetch(url)).text()]),
  );
  return [
    ...responses,
    ...viewer.client.events.map(({ name, payload }) => [
      `socket ${name}`,
      JSON.stringify(payload) ?? '',
    ]),
  ];
}

/** The product's rules: which of the subject's values the viewer must not get from `source`. */
function listHiddenValues(viewer, subject, source) {
  const { displayName, text, ids } = subject;
  const isBlocked = viewer.blockedIds.has(subject.id) || subject.blockedIds.has(viewer.id);
  const isOwnBlockList = source.startsWith('/blocks') && viewer.blockedIds.has(subject.id);
  const isCancelledEvent = subject.isDeleted && /events|notification/.test(source);
  const isList =
    /limit=|\/pins|suggestions|^socket presence/.test(source) && !/notification/.test(source);
  const isUnlisted =
    !CHAT_SOURCE.test(source) &&
    ((subject.isHidden && !/notification/.test(source)) || (subject.isPaused && isList));
  return [
    subject.email,
    subject.birthDate,
    ...(subject.hasPremium ? [] : [subject.extraPhotoId]),
    ...(viewer.isRemoved || subject.isRemoved || isBlocked || isUnlisted
      ? [...(isCancelledEvent ? [] : [text]), ids.photos, ...(isOwnBlockList ? [] : [displayName])]
      : []),
  ];
}

async function runScenario(commands) {
  const members = await Promise.all(
    Array.from({ length: MEMBER_COUNT }, (_, index) => createModelMember(index)),
  );
  const runContactRound = async () => {
    for (const member of members) {
      await contactOtherMembers(member, members);
    }
    await server.runDueJobs();
  };
  await runContactRound();
  for (const [name, [actorIndex, targetIndex]] of commands) {
    await COMMANDS[name](members[actorIndex], members[targetIndex]);
  }
  members.forEach(member => member.client.events.splice(0));
  await runContactRound();

  const leaks = [];
  for (const viewer of members) {
    const results = await readAllSources(viewer, members);
    for (const subject of members.filter(member => member !== viewer)) {
      for (const [source, text] of results) {
        leaks.push(
          ...listHiddenValues(viewer, subject, source)
            .filter(value => text.includes(value))
            .map(value => `${source} has ${value}`),
        );
      }
      // The converse keeps the test from passing on empty responses.
      const profileUrl = `/members/${subject.id}`;
      const isProfileHidden = listHiddenValues(viewer, subject, profileUrl).includes(
        subject.displayName,
      );
      expect(new Map(results).get(profileUrl).includes(subject.displayName)).toBe(!isProfileHidden);
    }
  }
  expect(leaks).toEqual([]);
}

test('no read, socket event or notification reveals what a sequence of commands has hidden', async () => {
  const commandArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(COMMANDS)),
    fc.shuffledSubarray([...Array(MEMBER_COUNT).keys()], { minLength: 2, maxLength: 2 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(commandArbitrary, { minLength: 3, maxLength: 7 }), runScenario),
    {
      numRuns: 8,
      endOnFailure: true,
      // prettier-ignore
      examples: [
      [[['block', [0, 1]], ['pause', [2, 0]], ['report', [3, 0]], ['expirePremium', [1, 0]]]],
      [[['ban', [0, 1]], ['deleteAccount', [1, 0]]]],
    ],
    },
  );
}, 240_000);
