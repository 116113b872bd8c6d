import { endpoints, type Endpoints } from '@carnation/contract';
import { ALL_ENDPOINTS, removeEntity, setEndpointData } from './cache';
import {
  useEndpointMutation,
  useEndpointPagedQuery,
  useEndpointQuery,
  type ApiMutation,
  type ApiPagedQuery,
  type ApiQuery,
} from './hooks';

const MODERATION_POLL_INTERVAL_MS = 30_000;

const POLLING = { refetchInterval: MODERATION_POLL_INTERVAL_MS };
const QUEUE_ENDPOINTS = [
  endpoints.listQueuedProfiles,
  endpoints.listQueuedPhotos,
  endpoints.listReportCases,
  endpoints.listQueuedAppeals,
];

type DecisionName = {
  [Name in keyof Endpoints]: Endpoints[Name] extends {
    access: 'moderator';
    method: 'POST' | 'PUT' | 'DELETE';
  }
    ? Name
    : never;
}[keyof Endpoints];

export function useQueueSummary(): ApiQuery<'getQueueSummary'> {
  return useEndpointQuery(endpoints.getQueueSummary, {}, POLLING);
}

export function useQueuedProfiles(): ApiPagedQuery<'listQueuedProfiles'> {
  return useEndpointPagedQuery(endpoints.listQueuedProfiles, {}, POLLING);
}

export function useQueuedPhotos(): ApiPagedQuery<'listQueuedPhotos'> {
  return useEndpointPagedQuery(endpoints.listQueuedPhotos, {}, POLLING);
}

export function useReportCases(): ApiPagedQuery<'listReportCases'> {
  return useEndpointPagedQuery(endpoints.listReportCases, {}, POLLING);
}

export function useQueuedAppeals(): ApiPagedQuery<'listQueuedAppeals'> {
  return useEndpointPagedQuery(endpoints.listQueuedAppeals, {}, POLLING);
}

export function useReportCase(id: string): ApiQuery<'getReportCase'> {
  return useEndpointQuery(
    endpoints.getReportCase,
    { id },
    { gcTime: 0, refetchOnWindowFocus: false },
  );
}

export function useMemberLookUp(query: string): ApiPagedQuery<'lookUpMembers'> {
  return useEndpointPagedQuery(endpoints.lookUpMembers, { query });
}

export function useModeratedMember(memberId: string): ApiQuery<'getModeratedMember'> {
  return useEndpointQuery(endpoints.getModeratedMember, { memberId });
}

export function useMemberReportCases(memberId: string): ApiPagedQuery<'listMemberReportCases'> {
  return useEndpointPagedQuery(endpoints.listMemberReportCases, { memberId });
}

export function useAuditEntries(memberId?: string): ApiPagedQuery<'listAuditEntries'> {
  return useEndpointPagedQuery(endpoints.listAuditEntries, { memberId });
}

export function useModeratedPages(query: string): ApiPagedQuery<'listModeratedPages'> {
  return useEndpointPagedQuery(
    endpoints.listModeratedPages,
    { query },
    { keepsPreviousData: true },
  );
}

/** A decision can hide or restore a member or content in any list, so everything is refetched. */
export function useDecision<Name extends DecisionName>(name: Name): ApiMutation<Name> {
  return useEndpointMutation(endpoints[name], {
    onSuccess: (_response, input: { id?: string; memberId?: string }) =>
      removeEntity(QUEUE_ENDPOINTS, input.id ?? input.memberId ?? ''),
    invalidates: ALL_ENDPOINTS,
  });
}

export function useOwnAppeal(): ApiQuery<'getOwnAppeal'> {
  return useEndpointQuery(endpoints.getOwnAppeal, {}, { gcTime: 0, ...POLLING });
}

export function useCreateAppeal(): ApiMutation<'createAppeal'> {
  return useEndpointMutation(endpoints.createAppeal, {
    onSuccess: appeal => setEndpointData(endpoints.getOwnAppeal, {}, { appeal }),
  });
}
