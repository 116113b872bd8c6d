import { endpoints, type CommunityEvent, type EndpointInput } from '@carnation/contract';
import { withSystemDialog } from '@/services/appLock/backgroundLock';
import { useServices } from '@/services/ServicesContext';
import { invalidateEndpoints, patchEntity, setEndpointData } from './cache';
import {
  useEndpointMutation,
  useEndpointPagedQuery,
  useEndpointQuery,
  type ApiMutation,
  type ApiPagedQuery,
  type ApiQuery,
} from './hooks';
import { POST_LIST_ENDPOINTS } from './posts';

export type EventFilters = EndpointInput<typeof endpoints.listEvents>;

const EVENT_ENDPOINTS = [endpoints.listEvents, endpoints.getEvent];
const EVENT_DEPENDENT_ENDPOINTS = [
  ...EVENT_ENDPOINTS,
  ...POST_LIST_ENDPOINTS,
  endpoints.getPost,
  endpoints.listPins,
];

export function useEvents(filters: EventFilters): ApiPagedQuery<'listEvents'> {
  return useEndpointPagedQuery(endpoints.listEvents, filters);
}

export function useEvent(id: string | undefined): ApiQuery<'getEvent'> {
  return useEndpointQuery(endpoints.getEvent, { id: id ?? '' }, { enabled: !!id });
}

/** Makes `event` available to `useEvent` at once, and offline. */
export function storeEventDetail(event: CommunityEvent): void {
  setEndpointData(endpoints.getEvent, { id: event.id }, event);
}

const writeOptions = { onSuccess: storeEventDetail, invalidates: EVENT_DEPENDENT_ENDPOINTS };

export function useCreateEvent(): ApiMutation<'createEvent'> {
  return useEndpointMutation(endpoints.createEvent, writeOptions);
}

export function useUpdateEvent(): ApiMutation<'updateEvent'> {
  return useEndpointMutation(endpoints.updateEvent, writeOptions);
}

export function useCancelEvent(): ApiMutation<'cancelEvent'> {
  return useEndpointMutation(endpoints.cancelEvent, writeOptions);
}

export function useSetAttendance(): ApiMutation<'setAttendance'> {
  return useEndpointMutation(endpoints.setAttendance, {
    updateOptimistically: ({ id, state }) =>
      patchEntity(EVENT_ENDPOINTS, id, event => ({
        attendanceState: state,
        attendeeCount:
          event.attendeeCount +
          Number(state === 'going') -
          Number(event.attendanceState === 'going'),
      })),
    onSuccess: ({ id, attendeePhotos }) =>
      patchEntity(EVENT_ENDPOINTS, id, () => ({ attendeePhotos })),
    invalidates: [endpoints.listAttendees, endpoints.listEvents],
  });
}

export function useAttendees(id: string): ApiPagedQuery<'listAttendees'> {
  return useEndpointPagedQuery(endpoints.listAttendees, { id });
}

export function useInvitees(id: string): ApiPagedQuery<'listInvitees'> {
  return useEndpointPagedQuery(endpoints.listInvitees, { id });
}

export function useInviteToEvent(): ApiMutation<'inviteToEvent'> {
  return useEndpointMutation(endpoints.inviteToEvent, { invalidates: [endpoints.listInvitees] });
}

export function useShareEventCalendar(): ApiMutation<'exportEventCalendar'> {
  const { files } = useServices();
  const endpoint = endpoints.exportEventCalendar;
  return useEndpointMutation(endpoint, {
    onSuccess: content =>
      withSystemDialog(() =>
        files.shareTextFile({ content, fileName: 'event.ics', mimeType: endpoint.downloadType }),
      ),
  });
}

export function refreshEvents(): Promise<void> {
  return invalidateEndpoints(endpoints.listEvents);
}
