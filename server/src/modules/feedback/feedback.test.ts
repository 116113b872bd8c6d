import { endpoints, MAX_FEEDBACK_LENGTH } from '@carnation/contract';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';

const server = await setUpTestServer({ environment: { RATE_LIMIT_FEEDBACK: '2' } });
const moderator = await server.createMember({ role: 'moderator' });

test("a pending member's feedback reaches the inbox, and each change of state is audited once", async () => {
  const member = await server.createMember({ status: 'pending' });
  const diagnostics = { appVersion: '1.0.0', deviceModel: 'Pixel 9', recentErrors: ['TypeError'] };
  const first = await member.api.call(endpoints.createFeedback, {
    text: ' It crashed\n',
    diagnostics,
  });
  server.clock.advance(1);
  const second = await member.api.call(endpoints.createFeedback, { text: 'Thanks' });
  expect(first).toMatchObject({
    text: 'It crashed',
    diagnostics,
    userId: member.id,
    displayName: member.displayName,
  });
  expect(await moderator.api.listAll(endpoints.listFeedback, { limit: 1 })).toEqual([
    second,
    first,
  ]);

  const setResolved = isResolved =>
    moderator.api.call(endpoints.updateFeedback, { id: first.id, isResolved });
  await Promise.all([setResolved(true), setResolved(true)]);
  expect(await moderator.api.listAll(endpoints.listFeedback)).toEqual([second]);
  expect(await moderator.api.listAll(endpoints.listFeedback, { isResolved: true })).toEqual([
    { ...first, isResolved: true },
  ]);
  server.clock.advance(1);
  await setResolved(false);
  expect(await moderator.api.listAll(endpoints.listAuditEntries)).toMatchObject([
    { action: 'feedback_reopened' },
    { action: 'feedback_resolved' },
  ]);
});

test('refuses blank and over-long text, and feedback over the rate limit', async () => {
  const member = await server.createMember();
  const statuses = [];
  for (const text of [
    ' \n',
    'a'.repeat(MAX_FEEDBACK_LENGTH + 1),
    '🏳️‍🌈'.repeat(MAX_FEEDBACK_LENGTH),
    'Second',
    'Third',
  ]) {
    statuses.push((await member.api.send(endpoints.createFeedback, { text })).status);
  }
  expect(statuses).toEqual([400, 400, 201, 201, 429]);
});
