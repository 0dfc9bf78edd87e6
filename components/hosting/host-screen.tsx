import type { ComponentType } from 'react';

import { HostSkeleton } from '@/components/hosting/host-skeleton';
import { Badge } from '@/components/ui/badge';
import { QueryContent } from '@/components/ui/query-content';
import { Redirect } from '@/components/ui/redirect';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { combineQueries } from '@/hooks/app/combine-queries';
import { useEventQuery, useIsEventHost } from '@/hooks/events/use-event';
import { type NamedAttendee, useAttendeesQuery } from '@/hooks/hosting/use-attendees';
import {
  type LiveEvent,
  useFallbackRefetch,
  useLiveEvent,
  useWakeLock,
} from '@/hooks/live-event/use-live-event';
import { useRoundQuery } from '@/hooks/live-event/use-round';

export type HostContentProps = { liveEvent: LiveEvent; attendees: NamedAttendee[] };

type HostScreenProps = { eventId: string; title: string; Content: ComponentType<HostContentProps> };

type LoadedContentProps = Pick<LiveEvent, 'event' | 'round'> &
  Pick<HostContentProps, 'attendees'> &
  Pick<HostScreenProps, 'Content'>;

function LoadedContent({ event, round, attendees, Content }: LoadedContentProps) {
  const liveEvent = useLiveEvent(event, round);
  useWakeLock(liveEvent);
  if (!useIsEventHost(event)) return <Redirect name="EventDetail" params={{ eventId: event.id }} />;
  return <Content liveEvent={liveEvent} attendees={attendees} />;
}

/** Loads an event with its round and attendees, and renders Content for its host. */
export function HostScreen({ eventId, title, Content }: HostScreenProps) {
  const query = combineQueries({
    event: useEventQuery(eventId),
    round: useRoundQuery(eventId),
    attendees: useAttendeesQuery(eventId),
  });
  useFallbackRefetch(eventId);

  return (
    <Screen>
      <ScreenHeader title={title} trailing={<Badge tone="event" icon="star" label="Host" />} />
      <QueryContent query={query} skeleton={<HostSkeleton />}>
        {(data) => <LoadedContent {...data} Content={Content} />}
      </QueryContent>
    </Screen>
  );
}
