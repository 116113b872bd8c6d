import { endpoints } from '@carnation/contract';
import type { EndpointInput, FollowTarget, GroupCategory, Post } from '@carnation/contract';
import { createGroup, createPage } from './communityActions';
import type { TestMember } from './memberFactory';
import type { TestServer } from './testServer';

type Destination = { scope: 'group' | 'page'; scopeId: string };

export interface PostFixtures {
  createMembers(memberCount: number): Promise<TestMember[]>;
  /** The first of `members` owns the group, and the others join it in order. */
  createGroup(
    members: [TestMember, ...TestMember[]],
    category?: GroupCategory,
  ): Promise<Destination>;
  createPage(owner: TestMember): Promise<Destination>;
  createPost(
    author: TestMember,
    input?: Partial<EndpointInput<typeof endpoints.createPost>>,
  ): Promise<Post>;
  followSource(follower: TestMember, source: TestMember | Destination): Promise<void>;
}

export function createPostFixtures(server: TestServer): PostFixtures {
  return {
    createMembers: length => Promise.all(Array.from({ length }, () => server.createMember())),
    async createGroup([owner, ...members], category = 'interest') {
      const { id } = await createGroup(owner, { category });
      for (const { api } of members) {
        await api.call(endpoints.joinGroup, { id });
      }
      return { scope: 'group', scopeId: id };
    },
    createPage: async owner => ({ scope: 'page', scopeId: (await createPage(owner)).id }),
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
