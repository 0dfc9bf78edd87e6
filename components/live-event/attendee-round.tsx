import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { AttendeeStatusView } from '@/components/live-event/attendee-status-view';
import { FinishView } from '@/components/live-event/finish-view';
import {
  type GuestModeration,
  GuestModerationSheet,
} from '@/components/live-event/guest-moderation-sheet';
import { MatchView } from '@/components/live-event/match-view';
import { PlannedTablesView } from '@/components/live-event/planned-tables-view';
import { RoundBadge } from '@/components/live-event/round-badge';
import { TableView } from '@/components/live-event/table-view';
import { NoteSheet } from '@/components/notes/note-sheet';
import { Notice } from '@/components/ui/notice';
import { QueryBanner } from '@/components/ui/query-content';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useRefetchOnFocus } from '@/hooks/app/use-refetch-on-focus';
import { useAttendeeStatus } from '@/hooks/live-event/use-attendee-status';
import { type LiveEvent, useLiveEvent, useWakeLock } from '@/hooks/live-event/use-live-event';
import { usePicksQuery } from '@/hooks/picks/use-picks';
import type { Event, ProfileSummary, Round } from '@/types/api.generated';
import { hasAttended } from '@/utils/events/event-state';
import { describeRoundChange, findTableAssignment } from '@/utils/live-event/attendee-status';
import { formatRoundTitle } from '@/utils/live-event/format-live-event';

function RoundHeader({ round, roundPhase, isOutdated }: LiveEvent & { isOutdated: boolean }) {
  const hasActiveRound = !isOutdated && roundPhase !== 'notStarted' && roundPhase !== 'finished';
  return (
    <ScreenHeader
      closeKind="minimize"
      title={hasActiveRound ? formatRoundTitle(round) : 'Rounds'}
      titleVariant={useIsCompactLayout() ? 'headline' : 'title2'}
      trailing={hasActiveRound && <RoundBadge roundPhase={roundPhase} />}
    />
  );
}

type RoundNoteSheetProps = { profile: ProfileSummary; roundChange?: string; onClose: () => void };

/** The sheet covers the screen, so it repeats a roundChange that arrives while it is open. */
function RoundNoteSheet({ roundChange, ...sheetProps }: RoundNoteSheetProps) {
  const [initialRoundChange] = useState(roundChange);
  return (
    <NoteSheet {...sheetProps}>
      {roundChange !== undefined && roundChange !== initialRoundChange && (
        <Notice tone="accent" icon="walk" title={roundChange} />
      )}
    </NoteSheet>
  );
}

type AttendeeRoundProps = { event: Event; round: Round; query: UseQueryResult<Round> };

export function AttendeeRound({ event, round, query }: AttendeeRoundProps) {
  const liveEvent = useLiveEvent(event, round);
  const status = useAttendeeStatus(liveEvent);
  const isOutdated = status === 'followingPlan' || status === 'withoutPlan';
  const areRoundsFinished = status === 'finished';
  const picksQuery = usePicksQuery(event.id, { enabled: hasAttended(event), areRoundsFinished });
  const [match, ...otherMatches] =
    picksQuery.data?.matches.filter(({ isMutual }) => isMutual) ?? [];
  // A sheet's subject is fixed when it opens, so a round change cannot redirect the typed text.
  const [noteSubject, setNoteSubject] = useState<ProfileSummary>();
  const [moderation, setModeration] = useState<GuestModeration>();
  useWakeLock(liveEvent);
  useRefetchOnFocus(query);

  function renderView() {
    if (areRoundsFinished) return <FinishView event={event} picksQuery={picksQuery} />;
    if (isOutdated)
      return (
        <PlannedTablesView liveEvent={liveEvent} status={status} onEditNote={setNoteSubject} />
      );
    if (status !== 'paired') return <AttendeeStatusView liveEvent={liveEvent} status={status} />;
    const table = findTableAssignment(round);
    return (
      table && (
        <TableView
          liveEvent={liveEvent}
          {...table}
          onEditNote={setNoteSubject}
          onOpenGuestOptions={(guest) => setModeration({ guest, step: 'options' })}
        />
      )
    );
  }

  return (
    <>
      {areRoundsFinished && match ? (
        <MatchView eventId={event.id} match={match} otherMatches={otherMatches} />
      ) : (
        <>
          <RoundHeader {...liveEvent} isOutdated={isOutdated} />
          <QueryBanner query={query} />
          {renderView()}
        </>
      )}
      {noteSubject && (
        <RoundNoteSheet
          profile={noteSubject}
          roundChange={describeRoundChange(status, round)}
          onClose={() => setNoteSubject(undefined)}
        />
      )}
      {moderation && <GuestModerationSheet {...moderation} onChange={setModeration} />}
    </>
  );
}
