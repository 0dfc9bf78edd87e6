import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { CapacityCard } from '@/components/events/capacity-card';
import { DoorCodeSheet } from '@/components/events/door-code-sheet';
import { EventActionList, EventFooter } from '@/components/events/event-controls';
import {
  CancelRsvpDialog,
  DeleteDraftDialog,
  EventChangedDialog,
  PublishDraftDialog,
} from '@/components/events/event-dialogs';
import { EventFacts } from '@/components/events/event-facts';
import { EventFormatCard } from '@/components/events/event-format-card';
import { EventDetailSkeleton } from '@/components/events/event-skeletons';
import { HostMessageSheet } from '@/components/events/host-message-sheet';
import { HostMessagesCard } from '@/components/events/host-messages-card';
import { ShareOffer } from '@/components/events/share-offer';
import { VenueMap } from '@/components/events/venue-map';
import { ReportEventRow } from '@/components/moderation/report-event-row';
import { Card } from '@/components/ui/card';
import { CoverHeading, CoverLayout } from '@/components/ui/cover-layout';
import { DeferredContent } from '@/components/ui/deferred-content';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { QueryBanner, QueryFailure } from '@/components/ui/query-content';
import { SCREEN_INSET } from '@/constants/theme';
import { useAccount } from '@/hooks/account/use-account';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useServerTime } from '@/hooks/app/use-current-time';
import { useRefetchOnFocus } from '@/hooks/app/use-refetch-on-focus';
import { useEventQuery, useIsEventHost } from '@/hooks/events/use-event';
import { useEventActions } from '@/hooks/events/use-event-actions';
import { SECOND_MS } from '@/server/src/shared/durations';
import type { Event } from '@/types/api.generated';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';
import { describeParticipation } from '@/utils/events/event-participation';
import {
  advanceEventStatus,
  isEventActive,
  isEventEndedOrCancelled,
} from '@/utils/events/event-state';
import { formatEventRounds } from '@/utils/events/format-event';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

type EventDetailProps = {
  query: ReturnType<typeof useEventQuery>;
  fetchedEvent: Event;
  isNewEvent: boolean;
};

function EventDetail({ query, fetchedEvent, isNewEvent }: EventDetailProps) {
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const event = advanceEventStatus(fetchedEvent, now);
  const account = useAccount();
  const isHost = useIsEventHost(event);
  const participation = describeParticipation(event, isHost, now);
  const actions = useEventActions(event);
  const { refetch } = query;

  useEffect(() => {
    if (event.status !== fetchedEvent.status) void refetch({ cancelRefetch: false });
  }, [event.status, fetchedEvent.status, refetch]);

  return (
    <CoverLayout
      eventId={event.id}
      isScrollable
      headerTrailing={
        isEventActive(event) && (
          <IconButton {...EVENT_ACTION_LABELS.share} onPress={actions.handlers.share} />
        )
      }
      footer={<EventFooter participation={participation} actions={actions} />}
    >
      <QueryBanner query={query} />
      <Column gap="lg" style={styles.content}>
        <CoverHeading
          overline={formatEventRounds(event)}
          title={event.title}
          description={event.description}
        />
        <HostMessagesCard messages={event.hostMessages} isHost={isHost} now={now} />
        <EventFacts event={event} />
        {!isEventEndedOrCancelled(event) && <CapacityCard event={event} />}
        <EventActionList participation={participation} actions={actions} />
        <DeferredContent>
          <Card style={styles.map}>
            <VenueMap center={event} />
          </Card>
          {isEventActive(event) && !isHost && <EventFormatCard roundMinutes={event.roundMinutes} />}
          {event.hostId !== account.id && <ReportEventRow event={event} />}
        </DeferredContent>
      </Column>
      <EventChangedDialog event={event} rsvpCreation={actions.rsvpCreation} />
      <ShareOffer event={event} isNewEvent={isNewEvent} actions={actions} />
      {actions.openDialog === 'doorCode' && (
        <DoorCodeSheet event={event} onClose={actions.closeDialog} />
      )}
      {actions.openDialog === 'cancelRsvp' && (
        <CancelRsvpDialog event={event} onClose={actions.closeDialog} />
      )}
      {actions.openDialog === 'publish' && (
        <PublishDraftDialog event={event} onClose={actions.closeDialog} />
      )}
      {actions.openDialog === 'messageGuests' && (
        <HostMessageSheet event={event} onClose={actions.closeDialog} />
      )}
      {actions.openDialog === 'deleteDraft' && (
        <DeleteDraftDialog event={event} onClose={actions.closeDialog} />
      )}
    </CoverLayout>
  );
}

export function EventDetailScreen({
  eventId,
  isNewEvent,
}: {
  eventId: string;
  isNewEvent: boolean;
}) {
  const query = useEventQuery(eventId);
  const hasFailed = useIsOffline() || query.error !== null;
  useRefetchOnFocus(query);

  if (query.data)
    return (
      <EventDetail key={eventId} query={query} fetchedEvent={query.data} isNewEvent={isNewEvent} />
    );
  return (
    <CoverLayout eventId={eventId} isScrollable={!hasFailed}>
      {hasFailed ? <QueryFailure query={query} /> : <EventDetailSkeleton />}
    </CoverLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_INSET, paddingBottom: SCREEN_INSET },
  map: { height: 160, overflow: 'hidden' },
});
