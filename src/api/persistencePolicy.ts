import { endpoints, type Endpoint } from '@carnation/contract';

/** These responses list members, positions or devices, which must not be found on a seized phone. */
const UNPERSISTED_ENDPOINTS: Endpoint[] = [
  endpoints.getLeaderboard,
  endpoints.getOwnAppeal,
  endpoints.getPresence,
  endpoints.listAttendees,
  endpoints.listBlockedMembers,
  endpoints.listFollowSuggestions,
  endpoints.listFollowers,
  endpoints.listFollowing,
  endpoints.listGroupMembers,
  endpoints.listGroupRemovals,
  endpoints.listInvitees,
  endpoints.listPins,
  endpoints.listSessions,
  endpoints.listVisitors,
  endpoints.searchMembers,
];

/** Whether the response of `endpoint` to `input` may be written to the device's storage. */
export function canPersistResponse(endpoint: Endpoint, input: object): boolean {
  const hasSearchText = 'query' in input && Boolean(input.query);
  return (
    endpoint.access !== 'moderator' && !hasSearchText && !UNPERSISTED_ENDPOINTS.includes(endpoint)
  );
}
