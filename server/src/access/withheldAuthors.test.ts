import { endpoints } from '@carnation/contract';
import { expect, test } from 'vitest';
import { createEventFixtures } from '../../../dev/testing/eventFixtures';
import { createPostFixtures } from '../../../dev/testing/postFixtures';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';

const server = await setUpTestServer();
const { createGroup, createMembers } = createPostFixtures(server);
const { createEvent } = createEventFixtures(server);

test("a block does not reveal who created a support group's event", async () => {
  const [creator, insider, outsider] = await createMembers(3);
  const { scopeId: groupId } = await createGroup([creator, insider], 'support');
  const { id } = await createEvent(creator, { hostType: 'group', hostId: groupId });
  const readEvent = async ({ api }) => ({
    event: await api.call(endpoints.getEvent, { id }),
    announcements: await api.listAll(endpoints.listGroupPosts, { id: groupId }),
  });
  const outsiderView = await readEvent(outsider);
  expect(outsiderView.announcements).toHaveLength(1);
  expect(JSON.stringify(await readEvent(insider))).toContain(creator.displayName);

  await Promise.all(
    [insider, outsider].map(({ api }) => api.call(endpoints.blockMember, { memberId: creator.id })),
  );
  expect(await readEvent(outsider)).toEqual(outsiderView);
  expect(JSON.stringify(await readEvent(insider))).not.toContain(creator.id);
});
