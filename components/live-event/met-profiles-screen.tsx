import { useState } from 'react';

import { ContactTextInvitation } from '@/components/connections/contact-text-invitation';
import { MetProfileSkeleton } from '@/components/live-event/met-profile-card';
import { MetProfileList } from '@/components/live-event/met-profile-list';
import { OwnTableList } from '@/components/live-event/own-table-list';
import { NoteSheet } from '@/components/notes/note-sheet';
import { Button } from '@/components/ui/button';
import { CoverHeading, CoverLayout } from '@/components/ui/cover-layout';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryBanner, QueryFailure } from '@/components/ui/query-content';
import { ScreenScrollView } from '@/components/ui/screen';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useEventQuery } from '@/hooks/events/use-event';
import { useCanPick } from '@/hooks/live-event/use-can-pick';
import { useMetProfilesQuery } from '@/hooks/live-event/use-met-profiles';
import { useRoundQuery } from '@/hooks/live-event/use-round';
import { usePicksQuery } from '@/hooks/picks/use-picks';
import { ApiError } from '@/services/api/ApiErrors';
import type { Event, ProfileSummary, Round } from '@/types/api.generated';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';
import { formatEventCaption } from '@/utils/live-event/format-live-event';

function UnfinishedRoundsState({ eventId }: { eventId: string }) {
  const navigation = useStackNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon="radio"
        tone="success"
        title="The rounds aren’t over yet"
        message="You’ll see who you met after the last one. Your notes and picks are safe."
      >
        <Button
          {...EVENT_ACTION_LABELS.openLiveRound}
          onPress={() => navigation.replace('LiveRound', { eventId })}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}

/** For a phone that has had no connection since the finish, and so has no profiles. */
function CachedTableList({ event, round }: { event: Event; round: Round }) {
  const [noteSubject, setNoteSubject] = useState<ProfileSummary>();
  return (
    <>
      <ScreenScrollView>
        <CoverHeading
          overline={formatEventCaption(event)}
          title="People I met"
          description="These are the tables saved on this phone. Profiles will load when you have a signal."
        />
        <OwnTableList event={event} round={round} onEditNote={setNoteSubject} />
      </ScreenScrollView>
      {noteSubject && <NoteSheet profile={noteSubject} onClose={() => setNoteSubject(undefined)} />}
    </>
  );
}

function MetProfilesContent({ eventId }: { eventId: string }) {
  const isOffline = useIsOffline();
  const eventQuery = useEventQuery(eventId);
  const event = eventQuery.data;
  const query = useMetProfilesQuery(eventId);
  const roundQuery = useRoundQuery(eventId, { enabled: false });
  usePicksQuery(eventId, { enabled: useCanPick(event) });

  if (!event)
    return eventQuery.error || isOffline ? (
      <QueryFailure query={eventQuery} />
    ) : (
      <MetProfileSkeleton />
    );
  if (query.error instanceof ApiError && query.error.code === 'ROUNDS_NOT_FINISHED')
    return <UnfinishedRoundsState eventId={eventId} />;
  if (isOffline && !query.data && roundQuery.data) {
    return (
      <>
        <QueryBanner query={roundQuery} />
        <CachedTableList event={event} round={roundQuery.data} />
      </>
    );
  }
  return <MetProfileList event={event} query={query} />;
}

export function MetProfilesScreen({ eventId }: { eventId: string }) {
  return (
    <CoverLayout eventId={eventId}>
      <MetProfilesContent eventId={eventId} />
      <ContactTextInvitation />
    </CoverLayout>
  );
}
