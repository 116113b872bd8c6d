import { randomUUID } from 'node:crypto';
import { endpoints } from '@carnation/contract';
import type { EndpointInput, FollowTarget, Post } from '@carnation/contract';
import { groupMembers, groups, pages } from '@carnation/server/db/schema/index';
import { CITY_IDS } from '../seed/cityIds';
import type { TestMember } from './memberFactory';
import type { TestServer } from './testServer';

type Destination = { scope: 'group' | 'page'; scopeId: string };

export interface PostFixtures {
  createMembers(memberCount: number): Promise<TestMember[]>;
  /** The first of `members` owns the group. */
  createGroup(members: TestMember[], category?: 'interest' | 'support'): Promise<Destination>;
  createPage(owner: TestMember): Promise<Destination>;
  createPost(
    author: TestMember,
    input?: Partial<EndpointInput<typeof endpoints.createPost>>,
  ): Promise<Post>;
  followSource(follower: TestMember, source: TestMember | Destination): Promise<void>;
}

export function createPostFixtures(server: TestServer): PostFixtures {
  const sharedValues = {
    name: 'Lavender',
    searchName: 'lavender',
    cityId: CITY_IDS.chicago,
    createdAt: server.clock.now(),
  };
  return {
    createMembers: length => Promise.all(Array.from({ length }, () => server.createMember())),
    async createGroup(members, category = 'interest') {
      const { db, clock } = server.context;
      const id = randomUUID();
      await db.insert(groups).values({ ...sharedValues, id, category, ownerId: members[0]?.id });
      await db
        .insert(groupMembers)
        .values(
          members.map(member => ({ groupId: id, memberId: member.id, joinedAt: clock.now() })),
        );
      return { scope: 'group', scopeId: id };
    },
    async createPage(owner) {
      const id = randomUUID();
      await server.context.db
        .insert(pages)
        .values({ ...sharedValues, id, type: 'bar', ownerId: owner.id });
      return { scope: 'page', scopeId: id };
    },
    createPost: (author, input) =>
      author.api.call(endpoints.createPost, { scope: 'profile', text: 'Hello', ...input }),
    followSource(follower, source) {
      const target: FollowTarget =
        'scope' in source
          ? { targetType: source.scope, targetId: source.scopeId }
          : { targetType: 'user', targetId: source.id };
      return follower.api.call(endpoints.followTarget, target);
    },
  };
}
