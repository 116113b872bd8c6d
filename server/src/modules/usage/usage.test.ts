import { DAY_MS, endpoints } from '@carnation/contract';
import { expect, test } from 'vitest';
import { createChatPair } from '../../../../dev/testing/chatActions';
import { createPostFixtures } from '../../../../dev/testing/postFixtures';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { encodeCursor } from '../../db/paging';
import { MAX_RECOUNTED_ROW_COUNT, recordUsageJob } from './service';

const server = await setUpTestServer();
const { createPost } = createPostFixtures(server);

test('counts per UTC day, and keeps totals after later activity and deletions', async () => {
  server.clock.set(new Date('2040-03-01T23:45:00Z'));
  const [moderator, member] = await createChatPair(server, { role: 'moderator' });
  await server.createMember({ status: 'new' });
  await createPost(member);
  await member.sendText('First');
  await moderator.sendText('Second');
  server.clock.set(new Date('2040-03-02T00:00:00Z'));
  await server.runDueJobs();
  await member.sendText('Third');
  await member.api.call(endpoints.deleteAccount);
  await moderator.api.call(endpoints.getMe);
  await server.runDueJobs();
  server.clock.advance(DAY_MS);
  await createPost(moderator);

  const days = await moderator.api.listAll(endpoints.listDailyUsage, { limit: 2 });
  expect(days.slice(0, 3)).toEqual([
    { date: '2040-03-03', activeMemberCount: 1, signUpCount: 0, postCount: 1, messageCount: 0 },
    { date: '2040-03-02', activeMemberCount: 1, signUpCount: 0, postCount: 0, messageCount: 1 },
    { date: '2040-03-01', activeMemberCount: 2, signUpCount: 2, postCount: 1, messageCount: 2 },
  ]);
});

test('leaves the recount of a busy day and of the next day to the hourly job', async () => {
  server.clock.advance(DAY_MS);
  const moderator = await server.createMember({ role: 'moderator' });
  const getToday = async () => (await moderator.api.call(endpoints.listDailyUsage)).items[0];
  const { date } = await getToday();
  await server.context.pool.query('update daily_usage set message_count = $1 where date = $2', [
    MAX_RECOUNTED_ROW_COUNT + 1,
    date,
  ]);
  await moderator.api.call(endpoints.createPost, { scope: 'profile', text: 'Hello' });
  expect((await getToday()).postCount).toBe(0);
  await recordUsageJob.run(server.context);
  expect((await getToday()).postCount).toBe(1);
  server.clock.advance(DAY_MS);
  expect((await getToday()).date).toBe(date);
});

test.each(['0000-01-01', '2027-02-30', 7])('refuses a cursor with the value %s', async value => {
  const { api } = await server.createMember({ role: 'moderator' });
  expect((await api.send(endpoints.listDailyUsage, { cursor: encodeCursor(value) })).status).toBe(
    400,
  );
});
