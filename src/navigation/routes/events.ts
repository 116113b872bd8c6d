import type { City, HostType } from '@carnation/contract';
import { AttendeesScreen } from '@/screens/events/AttendeesScreen';
import { EventDetailScreen } from '@/screens/events/EventDetailScreen';
import { EventFormScreen } from '@/screens/events/EventFormScreen';
import { EventsScreen } from '@/screens/events/EventsScreen';
import { InviteScreen } from '@/screens/events/InviteScreen';
import type { AreaRoutes } from '../types';

export type EventsParamList = {
  Events: { city: City } | undefined;
  EventDetail: { eventId: string };
  EventForm: { hostType?: HostType; hostId?: string; city?: City; eventId?: string } | undefined;
  EventAttendees: { eventId: string };
  EventInvite: { eventId: string };
};

export const eventsRoutes: AreaRoutes = {
  screens: {
    Events: { getComponent: () => EventsScreen },
    EventDetail: { getComponent: () => EventDetailScreen },
    EventForm: { getComponent: () => EventFormScreen },
    EventAttendees: { getComponent: () => AttendeesScreen },
    EventInvite: { getComponent: () => InviteScreen },
  },
};
