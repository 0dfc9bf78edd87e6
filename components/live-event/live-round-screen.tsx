import { useState } from 'react';

import { AttendeeStatusView } from '@/components/live-event/attendee-status-view';
import { RoundBadge } from '@/components/live-event/round-badge';
import { type TableAssignment, TableView } from '@/components/live-event/table-view';
import { NoteSheet } from '@/components/notes/note-sheet';
import { DarkPalette } from '@/components/ui/dark-palette';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { QueryContent } from '@/components/ui/query-content';
import { Redirect } from '@/components/ui/redirect';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton, SkeletonArch, SkeletonBlock } from '@/components/ui/skeleton';
import { RADII } from '@/constants/theme';
import { combineQueries } from '@/hooks/app/combine-queries';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useEventQuery, useIsEventHost } from '@/hooks/events/use-event';
import {
  type LiveEvent,
  useFallbackRefetch,
  useLiveEvent,
  useWakeLock,
} from '@/hooks/live-event/use-live-event';
import { useRoundQuery } from '@/hooks/live-event/use-round';
import { useRoundHaptics } from '@/hooks/live-event/use-round-haptics';
import type { ProfileSummary, Round } from '@/types/api.generated';
import { getAttendeeStatus } from '@/utils/live-event/attendee-status';
import { formatRoundTitle } from '@/utils/live-event/format-live-event';

const GRADIENT_HEIGHT = 520;

type LiveRoundProps = Pick<LiveEvent, 'event' | 'round'>;

/** Blocking the partner removes round.partner from the cache before the refetch removes the pair. */
function findTableAssignment({ pairs: [pair], partner }: Round): TableAssignment | undefined {
  return pair && partner && { tableNumber: pair.tableNumber, partner };
}

function LiveRoundHeader({ event, round }: LiveRoundProps) {
  const { roundPhase } = useLiveEvent(event, round);
  const hasActiveRound = roundPhase !== 'notStarted' && roundPhase !== 'finished';
  return (
    <ScreenHeader
      closeKind="minimize"
      title={hasActiveRound ? formatRoundTitle(round) : 'Rounds'}
      titleVariant={useIsCompactLayout() ? 'headline' : 'title2'}
      trailing={<RoundBadge roundPhase={roundPhase} />}
    />
  );
}

function LiveRoundContent({ event, round }: LiveRoundProps) {
  const liveEvent = useLiveEvent(event, round);
  const isHost = useIsEventHost(event);
  // The subject is fixed when the sheet opens, so a round change cannot redirect the typed text.
  const [noteSubject, setNoteSubject] = useState<ProfileSummary>();
  useRoundHaptics(liveEvent);
  useWakeLock(liveEvent);
  if (isHost) return <Redirect name="Rounds" params={{ eventId: event.id }} />;

  const status = getAttendeeStatus(liveEvent);
  const table = status === 'paired' ? findTableAssignment(round) : undefined;
  return (
    <>
      {table ? (
        <TableView
          eventId={event.id}
          round={round}
          {...table}
          onEditNote={() => setNoteSubject(table.partner)}
        />
      ) : (
        <AttendeeStatusView
          liveEvent={liveEvent}
          status={status === 'paired' ? 'unpaired' : status}
        />
      )}
      {noteSubject && (
        <NoteSheet profile={noteSubject} onClose={() => setNoteSubject(undefined)}>
          {table && table.partner.userId !== noteSubject.userId && (
            <Notice
              tone="accent"
              icon="walk"
              title={`New round: table ${table.tableNumber}, with ${table.partner.firstName}`}
            />
          )}
        </NoteSheet>
      )}
    </>
  );
}

function LiveRoundSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={4} />
      <Column gap="xl" align="center">
        <SkeletonArch width={188} />
        <SkeletonBlock width={160} height={72} radius={RADII.block} />
      </Column>
      <SkeletonBlock height={250} radius={RADII.card} />
    </Skeleton>
  );
}

export function LiveRoundScreen({ eventId }: { eventId: string }) {
  const query = combineQueries({ event: useEventQuery(eventId), round: useRoundQuery(eventId) });
  useFallbackRefetch(eventId);

  return (
    <DarkPalette>
      <Screen gradientHeight={GRADIENT_HEIGHT}>
        {query.data ? <LiveRoundHeader {...query.data} /> : <ScreenHeader closeKind="minimize" />}
        <QueryContent query={query} skeleton={<LiveRoundSkeleton />}>
          {(data) => <LiveRoundContent {...data} />}
        </QueryContent>
      </Screen>
    </DarkPalette>
  );
}
