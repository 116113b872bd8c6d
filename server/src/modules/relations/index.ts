import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { blockMember, listBlockedMembers, unblockMember } from './blocks';
import { followTarget, listFollows, unfollowTarget } from './follows';

export const relationsModule: ServerModule = {
  routes: [
    defineRoute(endpoints.followTarget, followTarget),
    defineRoute(endpoints.unfollowTarget, unfollowTarget),
    defineRoute(endpoints.listFollowers, (context, input) =>
      listFollows(context, 'followers', input),
    ),
    defineRoute(endpoints.listFollowing, (context, input) =>
      listFollows(context, 'following', input),
    ),
    defineRoute(endpoints.blockMember, blockMember),
    defineRoute(endpoints.unblockMember, unblockMember),
    defineRoute(endpoints.listBlockedMembers, listBlockedMembers),
  ],
};
