import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { announceEventChange } from './announcements';
import { createComment, deleteComment, listComments } from './comments';
import { getFeed, listCityPosts, listGroupPosts, listMemberPosts, listPagePosts } from './feeds';
import {
  createPost,
  deletePost,
  getPost,
  likePost,
  listPostDestinations,
  unlikePost,
  updatePost,
} from './posts';
import { createStory, listStories, pinStory, unpinStory } from './stories';
import { insertComingOutGroup } from './storyRepository';

export const postsModule: ServerModule = {
  routes: [
    defineRoute(endpoints.getFeed, getFeed),
    defineRoute(endpoints.listCityPosts, listCityPosts),
    defineRoute(endpoints.listGroupPosts, listGroupPosts),
    defineRoute(endpoints.listPagePosts, listPagePosts),
    defineRoute(endpoints.listMemberPosts, listMemberPosts),
    defineRoute(endpoints.listPostDestinations, listPostDestinations),
    defineRoute(endpoints.createPost, createPost),
    defineRoute(endpoints.getPost, getPost),
    defineRoute(endpoints.updatePost, updatePost),
    defineRoute(endpoints.deletePost, deletePost),
    defineRoute(endpoints.likePost, likePost),
    defineRoute(endpoints.unlikePost, unlikePost),
    defineRoute(endpoints.listComments, listComments),
    defineRoute(endpoints.createComment, createComment),
    defineRoute(endpoints.deleteComment, deleteComment),
    defineRoute(endpoints.listStories, listStories),
    defineRoute(endpoints.createStory, createStory),
    defineRoute(endpoints.pinStory, pinStory),
    defineRoute(endpoints.unpinStory, unpinStory),
  ],
  subscriptions: { 'event.changed': announceEventChange },
  loadReferenceData: insertComingOutGroup,
};
