import { queryOptions } from '@tanstack/react-query';

import { createEventQueryKey } from '@/hooks/app/query-keys';
import { MAX_PAGE_SIZE } from '@/server/src/shared/limits';
import type { ApiClient } from '@/services/api/ApiTypes';
import type { QueryRecords } from '@/services/api/RecordCache';
import type { Attendee } from '@/types/api.generated';
import { addPlanUserIds, type HostState } from '@/utils/hosting/host-state';

const RESOURCE = 'hostState';

export function getHostStateKey(eventId: string) {
  return createEventQueryKey({ eventId, resource: RESOURCE });
}

export const hostStateRecords: QueryRecords<HostState> = {
  queryKey: createEventQueryKey({ resource: RESOURCE }),
  listEvents: ({ event }) => [event],
  mapEvents(state, transform) {
    const event = transform(state.event);
    return event && { ...state, event, round: { ...state.round, roundCount: event.roundCount } };
  },
};

/** Search and counts need the whole list, so this follows every cursor. */
async function fetchAttendees(
  api: ApiClient,
  eventId: string,
  cursor?: string,
): Promise<Attendee[]> {
  const { items, nextCursor } = await api.get('/events/{id}/attendees', {
    path: { id: eventId },
    query: { limit: MAX_PAGE_SIZE, cursor },
  });
  // The route returns met profiles, which have no state, to a user who is not the event's host.
  const attendees = items.filter((item) => 'state' in item);
  if (!nextCursor) return attendees;
  return [...attendees, ...(await fetchAttendees(api, eventId, nextCursor))];
}

async function fetchHostState(api: ApiClient, eventId: string): Promise<HostState> {
  const path = { id: eventId };
  const [event, round, plan, attendees] = await Promise.all([
    api.get('/events/{id}', { path }),
    api.get('/events/{id}/rounds/current', { path }),
    api.get('/events/{id}/plan', { path }),
    fetchAttendees(api, eventId),
  ]);
  return { event, round, attendees, plan: addPlanUserIds(plan, attendees) };
}

/** One cache entry holds all four responses, so the stored plan always fits the stored round. */
export function createHostStateOptions(api: ApiClient, eventId: string) {
  return queryOptions({
    queryKey: getHostStateKey(eventId),
    queryFn: () => fetchHostState(api, eventId),
    staleTime: 0,
    meta: { persistence: 'required' },
  });
}
