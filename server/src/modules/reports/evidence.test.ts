import { randomUUID } from 'node:crypto';
import { endpoints, REPORT_TARGET_TYPES } from '@carnation/contract';
import { expect, test } from 'vitest';
import { createChatPair } from '../../../../dev/testing/chatActions';
import { createEventFixtures } from '../../../../dev/testing/eventFixtures';
import {
  createModerationFixtures,
  sendReport,
  sendReports,
} from '../../../../dev/testing/moderationFixtures';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import {
  appeals,
  auditEntries,
  bans,
  members,
  reportCases,
  reportEvidence,
  reports,
} from '../../db/schema';

const server = await setUpTestServer();
const {
  moderator,
  createMembers,
  createPost,
  createGroup,
  createPage,
  findCase,
  isFileStored,
  deleteAccount,
} = await createModerationFixtures(server);

async function dumpTables() {
  const tables = [appeals, auditEntries, bans, members, reportCases, reportEvidence, reports];
  return JSON.stringify(
    await Promise.all(tables.map(table => server.context.db.select().from(table))),
  );
}

test('answers for what the reporter cannot see exactly as for an unknown id', async () => {
  const [reporter, blocker] = await createMembers(2);
  const [sender] = await createChatPair(server, { isPremium: true });
  const pendingPhoto = await sender.api.call(endpoints.addProfilePhoto, {
    photoUrl: (await sender.createUpload()).url,
  });
  await blocker.api.call(endpoints.blockMember, { memberId: reporter.id });
  const targets = [
    ...REPORT_TARGET_TYPES.map(targetType => [targetType, { id: randomUUID() }]),
    ['user', blocker],
    ['post', await createPost(blocker)],
    ['photo', pendingPhoto],
    ['message', await sender.sendText('For someone else')],
  ];
  for (const [targetType, target] of targets) {
    expect(await sendReport(reporter, targetType, target), targetType).toMatchObject({
      status: 404,
      body: { code: 'not_found', message: 'resource not found' },
    });
  }
});

test('rejects a report of oneself and a note of more than 1000 characters', async () => {
  const [reporter, target] = await createMembers(2);
  expect((await sendReport(reporter, 'user', reporter)).body.details).toHaveProperty('targetId');
  expect(
    (await sendReport(reporter, 'user', target, { note: 'a'.repeat(1001) })).body.details,
  ).toHaveProperty('note');
});

test('keeps a post and its photo through edit and deletion, and erases them with the decision', async () => {
  const [author, reporter] = await createMembers(2);
  const photo = await author.createUpload();
  const post = await createPost(author, { text: 'Original wording', photoUrl: photo.url });
  await sendReport(reporter, 'post', post, { note: 'Private note' });
  await author.api.call(endpoints.updatePost, { id: post.id, text: 'Harmless' });
  await author.api.call(endpoints.deletePost, { id: post.id });

  const reportCase = await findCase(post);
  expect(reportCase.reports).toMatchObject([
    { note: 'Private note', evidence: [{ text: 'Original wording', photo: { id: photo.id } }] },
  ]);
  expect(await isFileStored(photo)).toBe(true);

  await moderator.api.call(endpoints.removeReportedTarget, { id: reportCase.id });
  expect(await isFileStored(photo)).toBe(false);
  expect(await dumpTables()).not.toMatch(/Original wording|Private note/);
});

test('copies only the reported message of an active conversation, and keeps it after an unsend', async () => {
  const [sender, recipient] = await createChatPair(server);
  await sender.sendText('Unreported');
  const message = await sender.sendText('Threat');
  await sendReport(recipient, 'message', message);
  await sender.api.call(endpoints.unsendMessage, { id: message.id });
  expect((await findCase(message)).reports[0].evidence).toMatchObject([{ text: 'Threat' }]);
});

test('a member who blocks after sending remains reportable, with earlier messages', async () => {
  const [sender, recipient] = await createChatPair(server);
  await sender.sendText('Threat');
  await recipient.sendText('Reply');
  const message = await sender.sendText('Bye');
  await sender.api.call(endpoints.blockMember, { memberId: recipient.id });

  expect((await sendReport(recipient, 'user', sender)).status).toBe(201);
  await sendReport(recipient, 'message', message);
  expect((await findCase(message)).reports[0].evidence).toMatchObject([
    { text: 'Bye' },
    { text: 'Threat' },
  ]);
  expect(JSON.stringify(await findCase(sender))).not.toContain('Threat');
});

test('removes a reported message for both members', async () => {
  const [sender, recipient] = await createChatPair(server);
  const message = await sender.sendText('Insult');
  await sendReport(recipient, 'message', message);
  await moderator.api.call(endpoints.removeReportedTarget, { id: (await findCase(message)).id });
  for (const side of [sender, recipient]) {
    expect(await side.listMessages()).toMatchObject([{ id: message.id, text: '' }]);
  }
});

test('a reporter can block the member whom the report has hidden', async () => {
  const [target, bystander, ...reporters] = await createMembers(5);
  await sendReports(reporters, 'user', target);
  const sendBlock = ({ api }) => api.send(endpoints.blockMember, { memberId: target.id });
  expect((await sendBlock(reporters[0])).status).toBe(204);
  expect((await sendBlock(bystander)).status).toBe(404);
});

test("a report of a page's post reveals the owner to neither reporter nor moderator", async () => {
  const [owner, reporter] = await createMembers(2);
  const post = await createPost(owner, await createPage(owner));
  const { body } = await sendReport(reporter, 'post', post);
  const reportCase = await findCase(post);
  expect(
    await moderator.api.listAll(endpoints.listMemberReportCases, { memberId: owner.id }),
  ).toEqual([]);
  await moderator.api.call(endpoints.removeReportedTarget, { id: reportCase.id });
  expect(
    JSON.stringify([body, reportCase, await moderator.api.listAll(endpoints.listAuditEntries)]),
  ).not.toContain(owner.id);
});

test('a report of a support group or of its event names the owner to no moderator', async () => {
  const [owner, reporter] = await createMembers(2);

  for (const [category, expectedOwnerId] of [
    ['support', undefined],
    ['interest', owner.id],
  ]) {
    const { scopeId: hostId } = await createGroup([owner], category);
    const event = await createEventFixtures(server).createEvent(owner, {
      hostType: 'group',
      hostId,
    });
    for (const [targetType, target] of Object.entries({ group: { id: hostId }, event })) {
      await sendReport(reporter, targetType, target);
      expect((await findCase(target)).owner?.id).toBe(expectedOwnerId);
    }
  }
});

test("keeps a deleted member's name only as evidence, until the decision", async () => {
  const target = await server.createMember({ displayName: 'Quillon' });
  const [reporter] = await createMembers(1);
  const memberId = target.id;
  await moderator.api.call(endpoints.banMember, { memberId, reason: 'Quillon was rude' });
  await moderator.api.call(endpoints.unbanMember, { memberId });
  await sendReport(reporter, 'user', target, { note: 'Quillon again' });
  await deleteAccount(target);

  const {
    id,
    owner,
    reports: [
      {
        evidence: [{ title, photo }],
      },
    ],
  } = await findCase(target);
  expect({ owner, title }).toEqual({ owner: null, title: 'Quillon' });
  expect(await isFileStored(photo)).toBe(true);

  await moderator.api.call(endpoints.removeReportedTarget, { id, reason: 'Quillon is fake' });
  expect(await dumpTables()).not.toContain('Quillon');
  expect(await isFileStored(photo)).toBe(false);
});

test.each(['Zephyrin', 'Z(e)*[p+', '王小明'])(
  'erases the deleted reporter %s from ban reasons and appeals',
  async displayName => {
    const reporter = await server.createMember({ displayName });
    const [target] = await createMembers(1);
    await sendReport(reporter, 'user', target);
    await moderator.api.call(endpoints.banMember, {
      memberId: target.id,
      reason: `Insulted ${displayName} twice`,
    });
    await target.api.call(endpoints.createAppeal, { text: `${displayName} started it` });
    await deleteAccount(reporter);

    expect(await dumpTables()).not.toContain(displayName);
    expect((await target.api.call(endpoints.getMe)).statusReason).toBe('Insulted … twice');
  },
);

test("a report of a comment does not single out the page's owner among the commenters", async () => {
  const [owner, reporter] = await createMembers(2);
  const { id } = await createPost(owner, await createPage(owner));
  const comment = await owner.api.call(endpoints.createComment, { id, text: 'See you there' });
  expect((await sendReport(reporter, 'comment', comment)).body.blockableMemberId).toBe(owner.id);
});
