import { endpoints, type Paged } from '@carnation/contract';
import { upsertAccount } from '@carnation/server/modules/auth/repository';
import { createSession } from '@carnation/server/modules/auth/service';
import { renderAvatar } from '../../seed/avatars';
import { CITY_IDS } from '../../seed/cityIds';
import { createApiClient } from '../apiClient';
import type { TestServer } from '../testServer';

/** 30 characters, the longest that a display name can be. */
const LONGEST_NAME = 'Maximilian Wolfeschlegelsteins';

async function findItem<Item>(
  request: Promise<Paged<Item>>,
  predicate: (item: Item) => boolean = () => true,
) {
  const item = (await request).items.find(predicate);
  if (!item) {
    throw new Error(`the seed has no item that satisfies ${predicate}`);
  }
  return item;
}

/** Returns the session tokens and the records that the catalogue needs. `server` must be seeded. */
export async function createScreenFixtures(server: TestServer) {
  async function signIn(emailLocalPart: string) {
    const id = await upsertAccount(server.context, `${emailLocalPart}@carnation.test`, 'en');
    const token = await createSession(server.context, id, 'iPhone 17');
    return { id, token, api: createApiClient(server.url, token) };
  }

  const free = await signIn('sam');
  const premium = await signIn('malik');
  const pageOwner = await signIn('andre');
  const moderator = await signIn('robin');
  const banned = await signIn('grant');
  const longName = await server.createMember({
    displayName: LONGEST_NAME,
    position: { lat: 41.93, lng: -87.65 },
    photo: await renderAvatar(LONGEST_NAME),
  });
  await longName.api.call(endpoints.getMember, { id: free.id });
  await longName.api.call(endpoints.followTarget, { targetType: 'user', targetId: free.id });
  const blocked = await server.createMember({ displayName: 'Rex' });
  await free.api.call(endpoints.blockMember, { memberId: blocked.id });
  const rejected = await server.createMember({
    displayName: 'Ash',
    status: 'rejected',
    statusReason: 'Your face isn’t clearly visible in the photo.',
  });

  const cityId = CITY_IDS.chicago;
  const relation = 'owned';
  return {
    tokens: {
      signedOut: null,
      new: (await server.createMember({ status: 'new' })).token,
      pending: (await signIn('theo')).token,
      rejected: rejected.token,
      banned: banned.token,
      highRisk: (await server.createMember({ cityId: CITY_IDS.kampala, isPaused: true })).token,
      free: free.token,
      premium: premium.token,
      pageOwner: pageOwner.token,
      moderator: moderator.token,
    },
    memberIds: { free: free.id, premium: premium.id, banned: banned.id, longName: longName.id },
    conversation: await findItem(
      free.api.call(endpoints.listConversations),
      ({ partnerId }) => partnerId === premium.id,
    ),
    post: await findItem(free.api.call(endpoints.getFeed), post => post.commentCount > 1),
    /** Owned by the premium member. */
    group: await findItem(premium.api.call(endpoints.listGroups, { relation })),
    page: await findItem(pageOwner.api.call(endpoints.listPages, { relation })),
    /** Hosted by `page`. */
    event: await findItem(
      free.api.call(endpoints.listEvents, { cityId }),
      ({ title }) => title === 'Quiz night',
    ),
    article: await findItem(free.api.call(endpoints.listArticles)),
    ad: await findItem(moderator.api.call(endpoints.listManagedAds)),
    reportCase: await findItem(moderator.api.call(endpoints.listReportCases)),
  };
}

export type ScreenFixtures = Awaited<ReturnType<typeof createScreenFixtures>>;
export type AccountName = keyof ScreenFixtures['tokens'];
