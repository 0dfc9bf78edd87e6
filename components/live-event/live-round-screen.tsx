import { AttendeeRound } from '@/components/live-event/attendee-round';
import { NonAttendeeView } from '@/components/live-event/attendee-status-view';
import { DarkPalette } from '@/components/ui/dark-palette';
import { Row } from '@/components/ui/layout';
import { QueryFailure } from '@/components/ui/query-content';
import { Redirect } from '@/components/ui/redirect';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton, SkeletonArch, SkeletonBlock } from '@/components/ui/skeleton';
import { RADII } from '@/constants/theme';
import { combineQueries } from '@/hooks/app/combine-queries';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useEventQuery, useIsEventHost } from '@/hooks/events/use-event';
import { useFallbackRefetch } from '@/hooks/live-event/use-live-event';
import { useRoundQuery } from '@/hooks/live-event/use-round';

const GRADIENT_HEIGHT = 520;

function LiveRoundSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={4} />
      <Row justify="space-evenly">
        <SkeletonArch width={132} />
        <SkeletonBlock width={130} height={60} radius={RADII.block} />
      </Row>
      <SkeletonBlock height={240} radius={RADII.card} />
      <SkeletonBlock height={80} radius={RADII.card} />
    </Skeleton>
  );
}

function LiveRoundContent({ eventId }: { eventId: string }) {
  const isOffline = useIsOffline();
  const eventQuery = useEventQuery(eventId);
  const event = eventQuery.data;
  const isHost = useIsEventHost(event);
  const hasNoRsvp = event !== undefined && (event.rsvp?.state ?? 'cancelled') === 'cancelled';
  const roundQuery = useRoundQuery(eventId, { enabled: !hasNoRsvp });
  const query = combineQueries({ event: eventQuery, round: roundQuery });
  // The round holds the RSVP, so the event needs a refetch only when the two disagree.
  useFallbackRefetch(
    eventId,
    roundQuery.data?.rsvp?.state === event?.rsvp?.state ? 'round' : undefined,
  );

  if (isHost) return <Redirect name="Rounds" params={{ eventId }} />;
  if (query.data && !hasNoRsvp) return <AttendeeRound {...query.data} query={roundQuery} />;

  const hasFailed = query.error !== null || isOffline;
  const placeholder = hasFailed ? <QueryFailure query={query} /> : <LiveRoundSkeleton />;
  return (
    <>
      <ScreenHeader closeKind="minimize" />
      {hasNoRsvp ? <NonAttendeeView event={event} /> : placeholder}
    </>
  );
}

export function LiveRoundScreen({ eventId }: { eventId: string }) {
  return (
    <DarkPalette>
      <Screen gradientHeight={GRADIENT_HEIGHT}>
        <LiveRoundContent eventId={eventId} />
      </Screen>
    </DarkPalette>
  );
}
