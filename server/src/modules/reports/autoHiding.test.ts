import { COMING_OUT_GROUP_ID, endpoints } from '@carnation/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { openChat } from '../../../../dev/testing/chatActions';
import { createEventFixtures } from '../../../../dev/testing/eventFixtures';
import {
  createModerationFixtures,
  sendReport,
  sendReports,
} from '../../../../dev/testing/moderationFixtures';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';

const server = await setUpTestServer({ environment: { RATE_LIMIT_REPORTS: '1000' } });
const { moderator, createMembers, createPost, createGroup, createPage, findCase } =
  await createModerationFixtures(server);

const isMemberHidden = async member => (await member.api.call(endpoints.getMe)).isHidden;

const TARGET_FACTORIES = {
  user: async owner => owner,
  photo: async owner => (await owner.api.call(endpoints.getMe)).photos[0],
  post: owner => createPost(owner),
  comment: async owner =>
    owner.api.call(endpoints.createComment, { id: (await createPost(owner)).id, text: 'Hi' }),
  group: async owner => ({ id: (await createGroup([owner])).scopeId }),
  page: async owner => ({ id: (await createPage(owner)).scopeId }),
  event: owner => createEventFixtures(server).createEvent(owner),
};

describe.each(Object.entries(TARGET_FACTORIES))('targetType %s', (targetType, createTarget) => {
  test('is hidden by 3 concurrent reports, restored by dismissal, immune to the same reporters, and removable', async () => {
    const [owner, viewer, ...reporters] = await createMembers(5);
    const target = await createTarget(owner);

    expect(await sendReports(reporters, targetType, target)).toEqual([201, 201, 201]);
    const reportCase = await findCase(target);
    expect(reportCase).toMatchObject({ targetType, reportCount: 3, hidden: true });
    expect((await sendReport(viewer, targetType, target)).status).toBe(404);

    await moderator.api.call(endpoints.dismissReportCase, { id: reportCase.id });
    expect(await findCase(target)).toBeUndefined();
    expect(await sendReports(reporters, targetType, target)).toEqual([201, 201, 201]);
    const { id, hidden } = await findCase(target);
    expect(hidden).toBe(false);

    await moderator.api.call(endpoints.removeReportedTarget, { id, reason: 'Spam' });
    expect((await sendReport(viewer, targetType, target)).status).toBe(404);
  });
});

test('counts neither pending reporters nor repeated reports', async () => {
  const [target, first, second] = await createMembers(3);
  const pendingMember = await server.createMember({ status: 'pending' });
  await sendReports([first, first, second, pendingMember], 'user', target);
  await sendReport(first, 'user', target, { reason: 'hate' });
  expect(await findCase(target)).toMatchObject({ reportCount: 4, hidden: false });
});

test('counts a message report against its sender', async () => {
  const [sender, profileReporter, ...recipients] = await createMembers(4);
  const client = await sender.connect();
  let message;
  for (const recipient of recipients) {
    message = await (await openChat(sender, recipient)).sendText('Buy now');
    await sendReport(recipient, 'message', message);
  }
  await sendReport(profileReporter, 'user', sender);
  await client.waitForEvent('account.changed');
  expect(await isMemberHidden(sender)).toBe(true);

  await moderator.api.call(endpoints.dismissReportCase, { id: (await findCase(message)).id });
  expect(await isMemberHidden(sender)).toBe(false);
});

test('neither hides nor removes the coming-out group', async () => {
  const group = { id: COMING_OUT_GROUP_ID };
  expect(await sendReports(await createMembers(4), 'group', group)).toEqual([201, 201, 201, 201]);
  const { id, hidden } = await findCase(group);
  expect(hidden).toBe(false);
  expect((await moderator.api.send(endpoints.removeReportedTarget, { id })).status).toBe(403);
  expect((await findCase(group)).reports).toHaveLength(4);
});

test('a hidden moderator moderates, but cannot read or decide the case about themselves', async () => {
  const target = await server.createMember({ role: 'moderator' });
  const applicant = await server.createMember({ status: 'pending' });
  await sendReports(await createMembers(3), 'user', target);
  const { id, hidden } = await findCase(target);

  expect(hidden).toBe(true);
  await target.api.call(endpoints.approveProfile, { memberId: applicant.id });
  expect((await target.api.listAll(endpoints.listReportCases)).map(item => item.id)).not.toContain(
    id,
  );
  expect(
    await target.api.listAll(endpoints.listMemberReportCases, { memberId: target.id }),
  ).toEqual([]);
  for (const name of [
    'getReportCase',
    'dismissReportCase',
    'removeReportedTarget',
    'banReportedMember',
  ]) {
    expect((await target.api.send(endpoints[name], { id, reason: 'No' })).status, name).toBe(404);
  }
});

test('a member is hidden exactly while 3 eligible reporters have an open report', async () => {
  const stepArbitrary = fc.tuple(
    fc.constantFrom('report', 'report', 'report', 'dismiss', 'ban'),
    fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 1, maxLength: 2 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 8, maxLength: 12 }), async steps => {
      const [target, ...reporters] = await createMembers(7);
      const [openIndexes, dismissedIndexes] = [new Set(), new Set()];
      for (const [action, indexes] of steps) {
        if (action === 'report') {
          const statuses = await sendReports(
            indexes.map(index => reporters[index]),
            'user',
            target,
          );
          expect(statuses.filter(status => status >= 500)).toEqual([]);
          indexes
            .filter((_, position) => statuses[position] === 201)
            .forEach(index => openIndexes.add(index));
        } else if (action === 'ban') {
          await moderator.api.send(endpoints.banMember, {
            memberId: reporters[indexes[0]].id,
            reason: 'Spam',
          });
          openIndexes.delete(indexes[0]);
        } else if (openIndexes.size > 0) {
          await moderator.api.call(endpoints.dismissReportCase, {
            id: (await findCase(target)).id,
          });
          openIndexes.forEach(index => dismissedIndexes.add(index));
          openIndexes.clear();
        }
        const eligibleCount = [...openIndexes].filter(index => !dismissedIndexes.has(index)).length;
        expect(await isMemberHidden(target)).toBe(eligibleCount >= 3);
        expect((await findCase(target))?.reportCount).toBe(openIndexes.size || undefined);
      }
    }),
    { numRuns: 6 },
  );
});
