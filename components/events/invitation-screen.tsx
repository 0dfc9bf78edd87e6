import { EventDetailSkeleton } from '@/components/events/event-skeletons';
import { QueryContent } from '@/components/ui/query-content';
import { Redirect } from '@/components/ui/redirect';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useInvitedEventIdQuery } from '@/hooks/events/use-invited-event-id';

/** Resolves the code of an invitation link, and opens its event. */
export function InvitationScreen({ publicCode }: { publicCode: string }) {
  const query = useInvitedEventIdQuery(publicCode);

  return (
    <Screen>
      <ScreenHeader title="Invitation" />
      <QueryContent query={query} skeleton={<EventDetailSkeleton />}>
        {(eventId) => <Redirect name="EventDetail" params={{ eventId }} />}
      </QueryContent>
    </Screen>
  );
}
