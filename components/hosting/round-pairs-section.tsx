import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HostContentProps } from '@/components/hosting/host-screen';
import { PairCard } from '@/components/hosting/pair-card';
import { TableAssignmentRow } from '@/components/hosting/table-assignment-row';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/layout';
import { RowGroup } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import type { RoundPairs } from '@/server/src/shared/round-pairs';
import {
  formatNamesWithVerb,
  type NamedAttendee,
  selectAttendees,
} from '@/utils/hosting/attendee-list';
import { findNextRound } from '@/utils/hosting/host-state';
import { listTableAssignments } from '@/utils/hosting/table-assignments';
import { formatCount } from '@/utils/text/format-number';

const SORT_OPTIONS = [
  { value: 'table', label: 'By table' },
  { value: 'name', label: 'By name' },
] as const;

type PairsProps = { round: RoundPairs; attendees: NamedAttendee[] };

function PairsByTable({ round, attendees }: PairsProps) {
  const width = useIsCompactLayout() ? '100%' : '50%';
  return (
    <Row wraps align="stretch" style={styles.grid}>
      {round.pairs.map(({ tableNumber, userIds }) => (
        <View key={tableNumber} style={[styles.gridCell, { width }]}>
          <PairCard tableNumber={tableNumber} attendees={selectAttendees(attendees, userIds)} />
        </View>
      ))}
    </Row>
  );
}

function PairsByName({ round, attendees }: PairsProps) {
  return (
    <RowGroup>
      {listTableAssignments(attendees, round).map((assignment) => (
        <TableAssignmentRow key={assignment.attendee.userId} assignment={assignment} />
      ))}
    </RowGroup>
  );
}

function describePairs({ round, attendees }: PairsProps): string {
  const tableCount = formatCount(round.pairs.length, 'table');
  const unpairedAttendees = selectAttendees(attendees, round.unpairedUserIds);
  if (unpairedAttendees.length === 0) return tableCount;
  return `${tableCount} · ${formatNamesWithVerb(unpairedAttendees, 'sits', 'sit')} out`;
}

/** The pairs of the current round, or on request those of the next. */
export function RoundPairsSection({ hostedEvent }: HostContentProps) {
  const { round: currentRound, attendees } = hostedEvent;
  const [sortKey, setSortKey] = useState<'table' | 'name'>('table');
  // It holds a number, so the preview ends when that round starts.
  const [previewRoundNumber, setPreviewRoundNumber] = useState<number | undefined>(1);
  const nextRound = findNextRound(hostedEvent);
  const isPreview = nextRound !== undefined && nextRound.roundNumber === previewRoundNumber;
  const round = isPreview ? nextRound : currentRound;
  if (round.roundNumber === 0) return null;

  const Pairs = sortKey === 'table' ? PairsByTable : PairsByName;
  return (
    <Column gap="md">
      <SegmentedControl
        label="Seating"
        options={SORT_OPTIONS}
        value={sortKey}
        onChange={setSortKey}
      />
      <Row gap="md" style={styles.heading}>
        <Column fills>
          <Text role="heading" variant="title3">
            {isPreview ? `Up next: round ${round.roundNumber}` : 'At the tables'}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {describePairs({ round, attendees })}
          </Text>
        </Column>
        {nextRound && currentRound.roundNumber > 0 && (
          <Chip
            role="checkbox"
            label="Show next"
            icon="eye"
            isRepeatable
            aria-checked={isPreview}
            isSelected={isPreview}
            onPress={() => setPreviewRoundNumber(isPreview ? undefined : nextRound.roundNumber)}
          />
        )}
      </Row>
      <Pairs round={round} attendees={attendees} />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: SPACING.xs },
  grid: { margin: -SPACING.xs },
  gridCell: { padding: SPACING.xs },
});
