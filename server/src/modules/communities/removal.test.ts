import { endpoints } from '@carnation/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { insertBulkMembers } from '../../../../dev/testing/bulkMembers';
import { createGroup, createPage } from '../../../../dev/testing/communityActions';
import { createModerationFixtures } from '../../../../dev/testing/moderationFixtures';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { BATCH_SIZE } from '../../db/batches';
import { follows, groups, pages } from '../../db/schema';

const server = await setUpTestServer();
const { db, pool } = server.context;
const { isFileStored } = await createModerationFixtures(server);
const followerIds = await insertBulkMembers(server, BATCH_SIZE + 3);

test.each([
  ['group', createGroup, groups, endpoints.getGroup, endpoints.deleteGroup],
  ['page', createPage, pages, endpoints.getPage, endpoints.deletePage],
])(
  'hides a large %s with the response, and deletes its rows and photos in a job',
  async (scope, createCommunity, table, getEndpoint, deleteEndpoint) => {
    const owner = await server.createMember();
    const viewer = await server.createMember();
    const { id } = await createCommunity(owner);
    const photo = await owner.createUpload();
    const destination = { scope, scopeId: id };
    await owner.api.call(endpoints.createPost, { ...destination, text: 'Hi', photoUrl: photo.url });
    await pool.query(
      `insert into posts (author_id, scope, scope_id, text, city_id, created_at)
        select author_id, scope, scope_id, text, city_id, created_at + interval '1 millisecond'
        from posts, generate_series(1, $2::integer) where scope_id = $1`,
      [id, BATCH_SIZE],
    );
    const lastPost = await owner.api.call(endpoints.createPost, { ...destination, text: 'Bye' });
    await pool.query(
      `insert into follows (follower_id, target_type, target_id, created_at)
        select unnest($1::uuid[]), $2, $3, now()`,
      [followerIds, scope, id],
    );

    // The locks block the batch of follows, which comes after the batch of posts.
    await db.transaction(async transaction => {
      await transaction.select().from(follows).where(eq(follows.targetId, id)).for('update');
      await owner.api.call(deleteEndpoint, { id });
      for (const { api } of [owner, viewer]) {
        expect((await api.send(getEndpoint, { id })).status).toBe(404);
      }
      expect((await viewer.api.send(endpoints.getPost, lastPost)).status).toBe(404);
      expect(JSON.stringify(await owner.api.call(endpoints.listPostDestinations))).not.toContain(
        id,
      );
    });
    await server.waitForJobs();

    expect(await db.$count(table, eq(table.id, id))).toBe(0);
    expect(await isFileStored(photo)).toBe(false);
  },
);
