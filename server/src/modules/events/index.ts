import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { inviteToEvent, listAttendees, listInvitees, setAttendance } from './attendance';
import { deleteInvitationsBetween } from './attendeeRepository';
import { exportEventCalendar } from './calendar';
import { cancelEvent, cancelEventsOfAccount, cancelEventsOfCommunity } from './cancellation';
import { createEvent, updateEvent } from './editing';
import { getEvent, listEvents } from './events';
import { deleteEndedDetachedEvents } from './writeRepository';

export const eventsModule: ServerModule = {
  routes: [
    defineRoute(endpoints.listEvents, listEvents),
    defineRoute(endpoints.createEvent, createEvent),
    defineRoute(endpoints.getEvent, getEvent),
    defineRoute(endpoints.updateEvent, updateEvent),
    defineRoute(endpoints.cancelEvent, cancelEvent),
    defineRoute(endpoints.setAttendance, setAttendance),
    defineRoute(endpoints.listAttendees, listAttendees),
    defineRoute(endpoints.listInvitees, listInvitees),
    defineRoute(endpoints.inviteToEvent, inviteToEvent),
    defineRoute(endpoints.exportEventCalendar, exportEventCalendar),
  ],
  jobs: [
    { name: 'delete_detached_events', schedule: '37 * * * *', run: deleteEndedDetachedEvents },
  ],
  subscriptions: {
    'account.closing': (context, { accountId }) => cancelEventsOfAccount(context, accountId),
    'account.deleting': (context, { accountId }) => cancelEventsOfAccount(context, accountId),
    'community.deleting': (context, { id }) => cancelEventsOfCommunity(context, id),
    'member.blocked': (context, { blockerId, blockedId }) =>
      deleteInvitationsBetween(context, [blockerId, blockedId]),
  },
};
