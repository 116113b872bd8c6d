import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { handleMapWatch } from './broadcast';
import { listPins } from './pins';
import {
  getPresence,
  removePresence,
  revalidatePresence,
  setPresence,
  withdrawPresence,
} from './presence';
import { deleteExpiredPresences } from './presenceRepository';

export const mapModule: ServerModule = {
  routes: [
    defineRoute(endpoints.listPins, listPins),
    defineRoute(endpoints.getPresence, getPresence),
    defineRoute(endpoints.setPresence, setPresence),
    defineRoute(endpoints.clearPresence, context => removePresence(context, context.viewer.id)),
  ],
  jobs: [{ name: 'delete_expired_presences', schedule: '* * * * *', run: deleteExpiredPresences }],
  subscriptions: {
    'member.visibilityChanged': revalidatePresence,
    'member.relocated': revalidatePresence,
    'member.reviewed': revalidatePresence,
    'member.blocked': withdrawPresence,
    'account.deleting': (context, { accountId }) => removePresence(context, accountId),
  },
  start({ io }) {
    io.on('connection', socket => socket.on('map.watch', handleMapWatch));
    return async () => {};
  },
};
