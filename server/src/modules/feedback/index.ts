import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { createFeedback, listFeedback, updateFeedback } from './service';

export const feedbackModule: ServerModule = {
  routes: [
    defineRoute(endpoints.createFeedback, createFeedback),
    defineRoute(endpoints.listFeedback, listFeedback),
    defineRoute(endpoints.updateFeedback, updateFeedback),
  ],
};
