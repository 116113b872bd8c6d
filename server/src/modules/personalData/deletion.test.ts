import { endpoints } from '@carnation/contract';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { TEST_LOGINS } from '../../../../dev/server/testLogins';
import { waitUntil } from '../../../../dev/server/waitUntil';
import { createApiClient } from '../../../../dev/testing/apiClient';
import { insertBulkMembers } from '../../../../dev/testing/bulkMembers';
import { createChatPair } from '../../../../dev/testing/chatActions';
import { createEventFixtures } from '../../../../dev/testing/eventFixtures';
import { createModerationFixtures, sendReport } from '../../../../dev/testing/moderationFixtures';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { connectSocket } from '../../../../dev/testing/socketClient';
import { BATCH_SIZE } from '../../db/batches';
import { accounts, ads, follows, posts, reportEvidence } from '../../db/schema';
import { getPhotoKey, PHOTO_VARIANTS } from '../../storage/photoUrls';
import { runAdminCommand } from '../admin/commands';
import { hashEmail } from '../auth/codes';
import { createSession } from '../auth/service';
import { findUploadIds } from './deletionRepository';

const server = await setUpTestServer({ isSeeded: true });
const { db, storage } = server.context;
const { moderator, createMembers, createPost, followSource, findCase, isFileStored } =
  await createModerationFixtures(server);

async function findTablesContaining(text) {
  const { rows } = await db.execute(
    sql`select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const searches = rows.map(
    ({ schemaname, tablename }) => sql`select ${tablename} as name
    from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} entry where entry::text ilike ${`%${text}%`}`,
  );
  return (await db.execute(sql.join(searches, sql` union `))).rows.map(row => row.name);
}

/** Recounts every counter that an `update_counter` trigger maintains. */
async function findIncorrectCounters() {
  const { rows } = await db.execute(
    sql`select distinct tgargs, tgrelid::regclass::text as "rowTable" from pg_trigger where tgfoid = 'update_counter'::regproc`,
  );
  const checks = rows.map(({ tgargs, rowTable }) => {
    const [table, column, rowColumn, condition] = tgargs.toString().split('\0');
    return `select '${table}.${column}' as name from ${table} owner where ${column} <>
      (select count(*) from ${rowTable} where ${rowColumn} = owner.id and ${condition})`;
  });
  expect(checks).not.toEqual([]);
  return (await db.execute(checks.join(' union '))).rows;
}

async function signIn(email) {
  await server.api.call(endpoints.requestCode, { email });
  const code = await server.inbox.waitForCode(email);
  return server.api.send(endpoints.verifyCode, { email, code });
}

test.each(TEST_LOGINS)(
  'deleting the seeded account $label leaves no name, address, id or file',
  async ({ email, label }) => {
    const [{ id }] = await db.select().from(accounts).where(eq(accounts.email, email));
    const api = createApiClient(server.url, await createSession(server.context, id, ''));
    // Other members' seeded texts mention the seeded names.
    const displayName = `Xqzt ${label}`;
    await api.call(endpoints.updateMe, { displayName });
    await (await server.createMember()).api.send(endpoints.blockMember, { memberId: id });
    await server.api.call(endpoints.requestCode, { email });
    const uploadIds = await findUploadIds(server.context, id);
    expect(await findTablesContaining(displayName)).toContain('members');
    expect((await api.send(endpoints.exportAccount)).status).toBe(200);

    await api.call(endpoints.deleteAccount);

    const retainedRows = [
      ...(await db.select().from(reportEvidence)),
      ...(await db.select().from(ads)),
    ];
    for (const uploadId of uploadIds) {
      const isRetained = retainedRows.some(row => row.photoId === uploadId);
      for (const variant of PHOTO_VARIANTS) {
        expect((await storage.read(getPhotoKey(uploadId, variant))) !== null).toBe(isRetained);
      }
    }
    for (const value of [displayName, email, hashEmail(server.context, email)]) {
      expect(await findTablesContaining(value)).toEqual([]);
    }
    expect(
      (await findTablesContaining(id)).filter(name => !/^(report|_private_jobs)/.test(name)),
    ).toEqual([]);
    expect(await findIncorrectCounters()).toEqual([]);
  },
);

test.each(['new', 'pending', 'rejected', 'approved', 'banned'])(
  'deletes an account with status %s, and refuses its address only after a ban',
  async status => {
    const member = await server.createMember({ status });
    const unusedPhoto = await member.createUpload();
    expect((await member.api.send(endpoints.deleteAccount)).status).toBe(204);
    expect((await member.api.send(endpoints.getMe)).status).toBe(401);
    expect(await isFileStored(unusedPhoto)).toBe(false);
    expect(await findTablesContaining(member.email)).toEqual([]);
    expect((await signIn(member.email)).status).toBe(status === 'banned' ? 403 : 200);
  },
);

test("closes every socket, clears other devices and keeps only the partner's messages", async () => {
  const [member, partner] = await createChatPair(server);
  const otherDevice = await connectSocket(
    server.url,
    await createSession(server.context, member.id, ''),
  );
  await followSource(member, partner);
  await member.sendText(`I am ${member.displayName}`);
  await partner.sendText('Reply');

  await member.api.call(endpoints.deleteAccount);

  await otherDevice.waitForEvent('session.ended');
  await waitUntil(
    'the sockets to close',
    () => !member.client.socket.connected && !otherDevice.socket.connected,
  );
  expect((await partner.listMessages()).map(message => message.text)).toEqual(['', 'Reply']);
  expect(await findTablesContaining(member.displayName)).toEqual([]);
});

test('closes a large account with the response, and deletes it in a job', async () => {
  const [member, other] = await Promise.all([server.createMember(), server.createMember()]);
  const event = await createEventFixtures(server).createEvent(member);
  await other.api.call(endpoints.setAttendance, { id: event.id, state: 'going' });
  const post = await member.api.call(endpoints.createPost, { scope: 'profile', text: 'Hello' });
  const followerIds = await insertBulkMembers(server, 2 * BATCH_SIZE + 3);
  await server.context.pool.query(
    `insert into follows (follower_id, target_type, target_id, created_at)
      select follower_id, 'user', unnest($2::uuid[]), now() from unnest($1::uuid[]) follower_id`,
    [followerIds, [member.id, other.id]],
  );

  // The lock blocks the job's last transaction.
  await db.transaction(async transaction => {
    await transaction.select().from(posts).where(eq(posts.id, post.id)).for('update');
    await member.api.call(endpoints.deleteAccount);
    expect((await member.api.send(endpoints.getMe)).status).toBe(401);
    expect((await other.api.send(endpoints.getMember, { id: member.id })).status).toBe(404);
    expect((await other.api.send(endpoints.getPost, post)).status).toBe(404);
    expect(await findTablesContaining(member.email)).toEqual([]);
    await waitUntil(
      'two batches to commit',
      async () => (await db.$count(follows, eq(follows.memberId, member.id))) === 3,
    );
  });
  await server.waitForJobs();

  expect(await findTablesContaining(member.id)).toEqual([]);
  expect(await other.api.call(endpoints.getMe)).toMatchObject({
    followerCount: followerIds.length,
  });
  expect(await other.api.listAll(endpoints.listNotifications)).toMatchObject([
    { type: 'event_cancelled', targetId: event.id },
  ]);
  expect(await findIncorrectCounters()).toEqual([]);
});

test('keeps the evidence of an open report until it is decided', async () => {
  const [member, reporter] = await createMembers(2);
  const { photos } = await member.api.call(endpoints.getMe);
  await sendReport(reporter, 'user', member);
  await member.api.call(endpoints.deleteAccount);
  expect(await findTablesContaining(member.displayName)).toEqual(['report_evidence']);
  expect(await isFileStored(photos[0])).toBe(true);

  await moderator.api.call(endpoints.dismissReportCase, { id: (await findCase(member)).id });
  expect(await findTablesContaining(member.displayName)).toEqual([]);
  expect(await isFileStored(photos[0])).toBe(false);
});

test('concurrent deletions and writes leave no content and correct counters', async () => {
  const members = await createMembers(3);
  const [first, second, remaining] = members;
  for (const follower of members) {
    for (const target of members.filter(member => member !== follower)) {
      await followSource(follower, target);
    }
  }
  const post = await createPost(remaining);
  const responses = await Promise.all(
    [first, second].flatMap(({ api }) => [
      api.send(endpoints.deleteAccount),
      api.send(endpoints.createComment, { id: post.id, text: 'Xqzt comment' }),
      api.send(endpoints.deleteAccount),
    ]),
  );
  expect(responses.filter(response => response.status >= 500)).toEqual([]);
  expect(await findTablesContaining('Xqzt comment')).toEqual([]);
  expect(await findIncorrectCounters()).toEqual([]);
  expect(await remaining.api.call(endpoints.getMe)).toMatchObject({
    followerCount: 0,
    followingCount: 0,
  });
});

test('the admin command delete-account deletes the account', async () => {
  const member = await server.createMember();
  await runAdminCommand(server.context, ['delete-account', member.email]);
  expect(await findTablesContaining(member.email)).toEqual([]);
});
