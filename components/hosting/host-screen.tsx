import type { ComponentType, ReactNode } from 'react';

import { HostSkeleton } from '@/components/hosting/host-skeleton';
import { Badge } from '@/components/ui/badge';
import { QueryContent } from '@/components/ui/query-content';
import { Redirect } from '@/components/ui/redirect';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useIsEventHost } from '@/hooks/events/use-event';
import { useHostStateQuery } from '@/hooks/hosting/use-host-state';
import {
  type LiveEvent,
  useFallbackRefetch,
  useLiveEvent,
} from '@/hooks/live-event/use-live-event';
import type { NamedHostState } from '@/utils/hosting/host-state';

type HostedEvent = LiveEvent & NamedHostState;
export type HostContentProps = { hostedEvent: HostedEvent };

type ContentProps = { Content: ComponentType<HostContentProps> };

function LoadedContent({ state, Content }: ContentProps & { state: NamedHostState }) {
  const { event, round } = state;
  const liveEvent = useLiveEvent(event, round);
  if (!useIsEventHost(event)) return <Redirect name="EventDetail" params={{ eventId: event.id }} />;
  return <Content hostedEvent={{ ...state, ...liveEvent }} />;
}

type HostContentLoaderProps = ContentProps & { eventId: string; skeleton: ReactNode };

/** Loads an event with its round, plan and attendees, and renders Content for its host. */
export function HostContentLoader({ eventId, skeleton, Content }: HostContentLoaderProps) {
  const query = useHostStateQuery(eventId);
  useFallbackRefetch(eventId);
  return (
    <QueryContent query={query} skeleton={skeleton} hasOwnOfflineNotice>
      {(state) => <LoadedContent state={state} Content={Content} />}
    </QueryContent>
  );
}

export function HostScreen({
  eventId,
  title,
  Content,
}: ContentProps & { eventId: string; title: string }) {
  return (
    <Screen>
      <ScreenHeader title={title} trailing={<Badge tone="event" icon="star" label="Host" />} />
      <HostContentLoader eventId={eventId} skeleton={<HostSkeleton />} Content={Content} />
    </Screen>
  );
}
