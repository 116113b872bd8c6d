import { endpoints } from '@carnation/contract';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';

const server = await setUpTestServer();

const createMembers = count =>
  Promise.all(Array.from({ length: count }, () => server.createMember()));
const setDefault = (member, defaultMessageLifetimeHours) =>
  member.api.call(endpoints.updateMe, { defaultMessageLifetimeHours });
const openConversation = (member, partner) =>
  member.api.call(endpoints.openConversation, { memberId: partner.id });

test('a new conversation takes the shorter default lifetime of its members', async () => {
  const [daily, weekly, unset] = await createMembers(3);
  await setDefault(daily, 24);
  await setDefault(weekly, 168);
  expect((await openConversation(weekly, daily)).lifetimeHours).toBe(24);
  expect((await openConversation(unset, weekly)).lifetimeHours).toBe(168);
});

test('a default applies to existing conversations without a lifetime, and removing it changes none', async () => {
  const [member, first, second, third] = await createMembers(4);
  await openConversation(member, first);
  const { id } = await openConversation(member, second);
  await member.api.call(endpoints.setMessageLifetime, { id, lifetimeHours: 24 });
  await setDefault(member, 168);
  await setDefault(member, null);
  const conversations = await Promise.all(
    [first, second, third].map(partner => openConversation(member, partner)),
  );
  expect(conversations.map(({ lifetimeHours }) => lifetimeHours)).toEqual([168, 24, null]);
});
