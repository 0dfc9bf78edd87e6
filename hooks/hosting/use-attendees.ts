import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { cacheWriteResult } from '@/hooks/app/query-cache';
import { createEventQueryKey } from '@/hooks/app/query-keys';
import { usePendingChanges } from '@/hooks/app/use-pending-changes';
import { useApi, useSession } from '@/hooks/app/use-session';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { getRoundKey } from '@/hooks/live-event/use-round';
import {
  type Attendance,
  getStateAfterAttendance,
  hasArrived,
} from '@/server/src/shared/attendance';
import { MAX_PAGE_SIZE } from '@/server/src/shared/limits';
import { getErrorMessage } from '@/services/api/ApiErrors';
import type { ApiClient } from '@/services/api/ApiTypes';
import type { Attendee } from '@/types/api.generated';
import { addDisplayNames } from '@/utils/hosting/attendee-list';

export type NamedAttendee = Attendee & { displayName: string };

type AttendanceChange = { attendee: NamedAttendee; attendance: Attendance; changedAt: string };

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

function applyChange(attendees: Attendee[], change: AttendanceChange): Attendee[] {
  return attendees.map((attendee) => {
    if (attendee.userId !== change.attendee.userId) return attendee;
    const state = getStateAfterAttendance(attendee, change.attendance);
    if (!hasArrived(state)) return { ...attendee, state, checkedInAt: null, wasWaitlisted: false };
    return {
      ...attendee,
      state,
      waitlistPos: null,
      checkedInAt: attendee.checkedInAt ?? change.changedAt,
      wasWaitlisted: attendee.wasWaitlisted || attendee.state === 'waitlisted',
    };
  });
}

/** The host's list with every pending change applied. */
export function useAttendeesQuery(eventId: string) {
  const api = useApi();
  const queryKey = createEventQueryKey({ eventId, resource: 'attendees' });
  const pendingChanges = usePendingChanges<AttendanceChange>(queryKey);
  return useQuery({
    queryKey,
    queryFn: () => fetchAttendees(api, eventId),
    select: (attendees) => addDisplayNames(pendingChanges.reduce(applyChange, attendees)),
  });
}

/** Saves a change in the background, and shows a toast that names the attendee if it fails. */
export function useSetAttendance(eventId: string) {
  const { api, serverClock } = useSession();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const queryKey = createEventQueryKey({ eventId, resource: 'attendees' });

  const { mutate } = useMutation({
    mutationKey: queryKey,
    // Mutations that share a scope run one at a time, in order.
    scope: { id: `attendance-${eventId}` },
    mutationFn: ({ attendee, attendance }: AttendanceChange) =>
      api.put('/events/{id}/attendees/{userId}', {
        path: { id: eventId, userId: attendee.userId },
        body: { attendance },
      }),
    onSuccess: (_, change) =>
      cacheWriteResult<Attendee[]>(
        queryClient,
        queryKey,
        (attendees) => attendees && applyChange(attendees, change),
      ),
    onError: (error, { attendee }) =>
      showToast(
        `${attendee.displayName} wasn’t updated. ${getErrorMessage(error)}`,
        'alert-circle',
      ),
    onSettled() {
      // The count includes this mutation, so a queue of changes refetches once, after its last.
      if (queryClient.isMutating({ mutationKey: queryKey }) > 1) return;
      void queryClient.invalidateQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey: getRoundKey(eventId) });
    },
  });

  return (attendee: NamedAttendee, attendance: Attendance) =>
    mutate({ attendee, attendance, changedAt: new Date(serverClock.getTime()).toISOString() });
}
