import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import {
  createArticle,
  deleteArticle,
  getArticle,
  insertBuiltInGuides,
  listArticles,
  updateArticle,
} from './service';

export const articlesModule: ServerModule = {
  routes: [
    defineRoute(endpoints.listArticles, listArticles),
    defineRoute(endpoints.getArticle, getArticle),
    defineRoute(endpoints.createArticle, createArticle),
    defineRoute(endpoints.updateArticle, updateArticle),
    defineRoute(endpoints.deleteArticle, deleteArticle),
  ],
  loadReferenceData: insertBuiltInGuides,
};
