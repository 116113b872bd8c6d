import type { AreaRoutes } from '../types';

export type EventsParamList = {
  Events: undefined;
  EventDetail: { eventId: string };
  EventForm:
    { hostType?: 'user' | 'group' | 'page'; hostId?: string; eventId?: string } | undefined;
};

export const eventsRoutes: AreaRoutes = {
  screens: {},
};
