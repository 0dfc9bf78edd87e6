import { useRecordCache } from '@/hooks/app/use-record-cache';
import { useStreamMessage } from '@/hooks/app/use-stream-message';
import { isWaitlisted } from '@/utils/events/event-state';

/** Applies each waitlistMoved message to the cached copies of its event, without a request. */
export function useWaitlistUpdates(): void {
  const recordCache = useRecordCache();

  useStreamMessage('waitlistMoved', ({ eventId, waitlistPos, waitlistCount }) =>
    recordCache.updateEvent(eventId, (event) =>
      isWaitlisted(event)
        ? { ...event, waitlistCount, rsvp: { ...event.rsvp, state: 'waitlisted', waitlistPos } }
        : event,
    ),
  );
}
