import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import { flattenPages } from '@/hooks/app/query-options';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useRecordCache } from '@/hooks/app/use-record-cache';
import { useApi, useSession } from '@/hooks/app/use-session';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { invalidateEvents } from '@/hooks/events/event-cache';
import { useIsEventHost } from '@/hooks/events/use-event';
import { useOwnEventsQuery } from '@/hooks/events/use-own-events';
import { useRequestPushPermission } from '@/hooks/notifications/use-push-permission';
import { listTimeAndVenueChanges } from '@/server/src/shared/event-changes';
import { ApiError } from '@/services/api/ApiErrors';
import type { Event, Rsvp } from '@/types/api.generated';
import {
  applyRsvpChange,
  findOverlappingEvent,
  getRemainingCapacity,
  getRsvpAction,
} from '@/utils/events/event-state';

function useCacheRsvp(): (eventId: string, rsvp: Rsvp) => void {
  const queryClient = useQueryClient();
  const recordCache = useRecordCache();
  const { serverClock } = useSession();
  return (eventId, rsvp) => {
    recordCache.updateEvent(eventId, (event) =>
      applyRsvpChange(event, rsvp, serverClock.getTime()),
    );
    // A mutual follow's sharedEvent depends on the user's own RSVPs.
    void queryClient.invalidateQueries({ queryKey: queryKeyPrefixes.profiles });
  };
}

function isEventChangedError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'EVENT_CHANGED';
}

export type RsvpCreation = ReturnType<typeof useCreateRsvp>;

/** The RSVP is confirmed, or waitlisted if no capacity remains when the request arrives. */
export function useCreateRsvp(event: Event) {
  const api = useApi();
  const queryClient = useQueryClient();
  const cacheRsvp = useCacheRsvp();
  const { playHaptic } = useAdapters();
  const showToast = useShowToast();
  const requestPushPermission = useRequestPushPermission();
  const ownEvents = flattenPages(useOwnEventsQuery().data);
  const canRsvp = !useIsEventHost(event) && getRsvpAction(event) !== undefined;

  const { mutate, reset, variables, error, isPending } = useMutation({
    mutationFn: ({ id, startsAt, endsAt, venueName, venueAddress, lat, lng }: Event) =>
      api.post('/events/{id}/rsvp', {
        path: { id },
        body: { expectedTimeAndVenue: { startsAt, endsAt, venueName, venueAddress, lat, lng } },
      }),
    onSuccess(rsvp, eventAtRequest) {
      const isUnexpectedlyWaitlisted =
        rsvp.state === 'waitlisted' &&
        !rsvp.doorRequestedAt &&
        getRemainingCapacity(eventAtRequest) > 0;
      cacheRsvp(eventAtRequest.id, rsvp);
      playHaptic(isUnexpectedlyWaitlisted ? 'warning' : 'success');
      if (isUnexpectedlyWaitlisted)
        showToast('The last seat just went. You’re on the waitlist.', 'hourglass');
      requestPushPermission();
    },
    // A refusal means that the cached event is out of date, so it is refetched too.
    onSettled: () => invalidateEvents(queryClient),
  });

  // A response can be lost after its write succeeded. The refetched event then shows the outcome.
  const isRsvpUnchanged = variables?.rsvp?.state === event.rsvp?.state;
  const isOutdated = variables !== undefined && isEventChangedError(error);
  const unseenChanges = isOutdated && canRsvp ? listTimeAndVenueChanges(variables, event) : [];

  // The change can reorder a list, which unmounts the event's card before its dialog is read.
  const reportUnansweredChange = useEffectEvent(() => {
    if (isOutdated) showToast('No RSVP yet: the host changed this event.', 'swap-horizontal');
  });
  useEffect(() => () => reportUnansweredChange(), []);

  return {
    createRsvp: () => mutate(event),
    isPending,
    error: isRsvpUnchanged && unseenChanges.length === 0 ? error : null,
    unseenChanges,
    overlappingEvent: canRsvp ? findOverlappingEvent(event, ownEvents) : undefined,
    clearError: reset,
  };
}

export function useCancelRsvp(eventId: string) {
  const api = useApi();
  const queryClient = useQueryClient();

  const cacheRsvp = useCacheRsvp();
  return useMutation({
    mutationFn: () => api.delete('/events/{id}/rsvp', { path: { id: eventId } }),
    onSuccess: (rsvp) => cacheRsvp(eventId, rsvp),
    onSettled: () => invalidateEvents(queryClient),
  });
}
