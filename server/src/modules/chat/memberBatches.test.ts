import { endpoints } from '@carnation/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { insertBulkMembers } from '../../../../dev/testing/bulkMembers';
import { createChatPair } from '../../../../dev/testing/chatActions';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { connectSocket } from '../../../../dev/testing/socketClient';
import { BATCH_SIZE } from '../../db/batches';
import { accounts, conversations, messages } from '../../db/schema';
import { createSession } from '../auth/service';

const server = await setUpTestServer();
const { db, pool } = server.context;
const partnerIds = await insertBulkMembers(server, 2 * BATCH_SIZE + 3);

/** Gives `member` a conversation with each partner, and returns the ids in the partners' order. */
async function insertConversations(member) {
  const { rows } = await pool.query(
    `with pair as materialized (
      select gen_random_uuid() as id, * from unnest($2::uuid[]) with ordinality partner (partner_id, partner_number)
    ), conversation as (
      insert into conversations (id, first_member_id, second_member_id, last_sequence)
      select id, least($1::uuid, partner_id), greatest($1::uuid, partner_id), 1 from pair
    ), participant as (
      insert into participants (conversation_id, member_id, listed_at, unread_count)
      select id, member_id, now(), (member_id = partner_id)::integer from pair, unnest(array[$1::uuid, partner_id]) member_id
    ), message as (
      insert into messages (conversation_id, sequence, sender_id, sender_sequence, client_id, text, sent_at)
      select id, 1, $1::uuid, partner_number, gen_random_uuid(), 'Hello', now() from pair
    )
    select id from pair order by partner_number`,
    [member.id, partnerIds],
  );
  return rows.map(row => row.id);
}

/** Expects `sendRequest` to finish while the row `id` is locked, and then waits for its jobs. */
async function sendWhileLocked(table, id, sendRequest) {
  await db.transaction(async transaction => {
    await transaction.select().from(table).where(eq(table.id, id)).for('no key update');
    await sendRequest();
  });
  await server.waitForJobs();
}

test('a ban responds after one batch, and a job announces it to the last partner', async () => {
  const member = await server.createMember();
  const { api } = await server.createMember({ role: 'moderator' });
  const conversationId = (await insertConversations(member)).at(-1);
  const partner = await connectSocket(
    server.url,
    await createSession(server.context, partnerIds.at(-1), ''),
  );
  await sendWhileLocked(conversations, conversationId, () =>
    api.call(endpoints.banMember, { memberId: member.id, reason: 'Spam' }),
  );
  expect(await partner.waitForEvent('conversation.changed')).toEqual({ conversationId });
  partner.socket.close();
});

test('a default message lifetime reaches every conversation', async () => {
  const member = await server.createMember();
  const ids = await insertConversations(member);
  await sendWhileLocked(conversations, ids.at(-1), () =>
    member.api.call(endpoints.updateMe, { defaultMessageLifetimeHours: 24 }),
  );
  expect(await db.$count(conversations, eq(conversations.lifetimeHours, 24))).toBe(ids.length);
});

test('a deletion erases every message in batches and corrects the unread counts', async () => {
  const member = await server.createMember();
  const ids = await insertConversations(member);
  await sendWhileLocked(conversations, ids.at(-1), () => member.api.call(endpoints.deleteAccount));
  const { rows } = await pool.query(
    `select state, text, sender_id, unread_count, count(*)::integer as row_count
      from messages join participants using (conversation_id) where conversation_id = any($1) group by 1, 2, 3, 4`,
    [ids],
  );
  expect(rows).toEqual([
    { state: 'erased', text: '', sender_id: null, unread_count: 0, row_count: ids.length },
  ]);
  expect(await db.$count(accounts, eq(accounts.id, member.id))).toBe(0);
});

test('removes a long thread that both cleared in batches, and can then delete its sender', async () => {
  const [member, partner] = await createChatPair(server);
  const id = member.conversationId;
  const messageCount = 2 * BATCH_SIZE + 3;
  const { rows } = await pool.query(
    `insert into messages (conversation_id, sequence, sender_id, sender_sequence, client_id, text, sent_at)
      select $1, n, $2, n, gen_random_uuid(), 'Cleared', now() from generate_series(1, $3::integer) n returning id`,
    [id, member.id, messageCount],
  );
  await db
    .update(conversations)
    .set({ lastSequence: messageCount })
    .where(eq(conversations.id, id));
  await member.api.call(endpoints.clearConversation, { id });
  await sendWhileLocked(messages, rows.at(-1).id, () =>
    partner.api.call(endpoints.clearConversation, { id }),
  );
  expect(await db.$count(messages, eq(messages.text, 'Cleared'))).toBe(0);

  await member.api.call(endpoints.deleteAccount);
  await server.waitForJobs();
  expect(await db.$count(accounts, eq(accounts.id, member.id))).toBe(0);
});
