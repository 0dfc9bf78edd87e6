import { useEffect, useEffectEvent, useRef } from 'react';

import { useAdapters } from '@/hooks/app/use-adapters';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useRecordCache } from '@/hooks/app/use-record-cache';
import { useIsEventHost } from '@/hooks/events/use-event';
import { useAttendeeStatus } from '@/hooks/live-event/use-attendee-status';
import { type LiveEvent, useLiveEvent } from '@/hooks/live-event/use-live-event';
import { useMetProfilesPrefetch } from '@/hooks/live-event/use-met-profiles-prefetch';
import { useOwnLiveEvent } from '@/hooks/live-event/use-own-live-event';
import { useRoundQuery } from '@/hooks/live-event/use-round';
import { useRoundHaptics } from '@/hooks/live-event/use-round-haptics';
import type { Event, Round } from '@/types/api.generated';
import { describeRoundChange } from '@/utils/live-event/attendee-status';

export type RoundAlert = { eventId: string; title: string };

/** onAlert receives undefined when the last alert no longer holds. */
type MonitorProps = { onAlert: (alert: RoundAlert | undefined) => void };

function RoundMonitor({ event, round, onAlert }: MonitorProps & { event: Event; round: Round }) {
  const { playHaptic } = useAdapters();
  const recordCache = useRecordCache();
  const liveEvent = useLiveEvent(event, round);
  const title = describeRoundChange(useAttendeeStatus(liveEvent), round);
  const previousTitleRef = useRef(title);
  const areRoundsFinished = liveEvent.roundPhase === 'finished';
  useAnnouncement(title);

  const reportChange = useEffectEvent((nextTitle: string | undefined) => {
    onAlert(nextTitle ? { eventId: event.id, title: nextTitle } : undefined);
    if (nextTitle && round.hasPartnerLeft && !areRoundsFinished) playHaptic('warning');
  });
  useEffect(() => {
    if (title !== previousTitleRef.current) reportChange(title);
    previousTitleRef.current = title;
  }, [title]);
  useEffect(() => () => reportChange(undefined), []);

  // A round change refetches no event, and the last round expires without any message.
  useEffect(() => {
    recordCache.updateEvent(event.id, (cachedEvent) => ({ ...cachedEvent, areRoundsFinished }));
  }, [recordCache, event.id, areRoundsFinished]);

  return event.rsvp?.state === 'checkedIn' && <RoundHaptics {...liveEvent} />;
}

function RoundHaptics(liveEvent: LiveEvent) {
  useRoundHaptics(liveEvent);
  return null;
}

function EventMonitor({ event, onAlert }: MonitorProps & { event: Event }) {
  const round = useRoundQuery(event.id).data;
  return round && <RoundMonitor event={event} round={round} onAlert={onAlert} />;
}

/** Follows the rounds of the event that the user attends, whichever screen is open. */
export function AttendeeMonitor({ onAlert }: MonitorProps) {
  const event = useOwnLiveEvent();
  const isHost = useIsEventHost(event);
  useMetProfilesPrefetch();
  return event && !isHost && <EventMonitor key={event.id} event={event} onAlert={onAlert} />;
}
