import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import { selectPhoto } from '../storage/photoUrls';
import { prepareListQuery } from './listQuery';
import { accounts, members } from './schema';

const server = await setUpTestServer();

test("returns the same rows as Drizzle's own mapping", async () => {
  await server.createMember({ isPremium: true });
  await server.createMember({ status: 'pending' });
  const { db, clock } = server.context;
  const now = clock.now();
  await db.insert(accounts).values({ email: 'new@example.com', createdAt: now, lastActiveAt: now });
  const buildSelect = database =>
    database
      .select({
        id: accounts.id,
        member: {
          isHidden: members.isHidden,
          avatar: selectPhoto(members.avatarId),
          birthDate: members.birthDate,
          interests: members.interests,
          followerCount: members.followerCount,
          lat: members.searchLat,
        },
        premiumUntil: accounts.premiumUntil,
        emptyText: sql`${sql.placeholder('text')}::text`,
      })
      .from(accounts)
      .leftJoin(members, eq(members.id, accounts.id))
      .orderBy(accounts.id);

  const rows = await prepareListQuery('list_accounts', buildSelect)(db).execute({ text: '' });

  expect(rows).toStrictEqual(await buildSelect(db).execute({ text: '' }));
  expect(rows.filter(row => row.member === null)).toHaveLength(1);
});
