import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import type { HostContentProps } from '@/components/hosting/host-screen';
import { PairCard } from '@/components/hosting/pair-card';
import { TableAssignmentRow } from '@/components/hosting/table-assignment-row';
import { CardSegment } from '@/components/ui/card-segment';
import { Chip } from '@/components/ui/chip';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { useScrollProps } from '@/components/ui/screen';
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
import { listTableAssignments, type TableAssignment } from '@/utils/hosting/table-assignments';
import { formatCount } from '@/utils/text/format-number';

const SORT_OPTIONS = [
  { value: 'table', label: 'By table' },
  { value: 'name', label: 'By name' },
] as const;

type PairsProps = { round: RoundPairs; attendees: NamedAttendee[] };

type PairListRow =
  { key: string; pairs: RoundPairs['pairs'] } | { key: string; assignment: TableAssignment };

function listTableRows({ pairs }: RoundPairs, columnCount: number): PairListRow[] {
  return Array.from({ length: Math.ceil(pairs.length / columnCount) }, (_, rowIndex) => ({
    key: String(rowIndex),
    pairs: pairs.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  }));
}

function listNameRows({ round, attendees }: PairsProps): PairListRow[] {
  return listTableAssignments(attendees, round).map((assignment) => ({
    key: assignment.attendee.userId,
    assignment,
  }));
}

function describePairs({ round, attendees }: PairsProps): string {
  const tableCount = formatCount(round.pairs.length, 'table');
  const unpairedAttendees = selectAttendees(attendees, round.unpairedUserIds);
  if (unpairedAttendees.length === 0) return tableCount;
  return `${tableCount} · ${formatNamesWithVerb(unpairedAttendees, 'sits', 'sit')} out`;
}

type RoundPairListProps = HostContentProps & { header: ReactNode; footer: ReactElement };

/** The pairs of the current round, or on request those of the next, between header and footer. */
export function RoundPairList({ hostedEvent, header, footer }: RoundPairListProps) {
  const { round: currentRound, attendees, roundPhase } = hostedEvent;
  const scrollProps = useScrollProps(styles.list);
  const columnCount = useIsCompactLayout() ? 1 : 2;
  const [sortKey, setSortKey] = useState<'table' | 'name'>('table');
  // It holds a number, so the preview ends when that round starts.
  const [previewRoundNumber, setPreviewRoundNumber] = useState<number | undefined>(1);
  const nextRound = findNextRound(hostedEvent);
  const isPreview = nextRound !== undefined && nextRound.roundNumber === previewRoundNumber;
  const round = isPreview ? nextRound : currentRound;
  const hasPairs = round.roundNumber > 0 && roundPhase !== 'finished';
  const rows =
    sortKey === 'table' ? listTableRows(round, columnCount) : listNameRows({ round, attendees });

  const controls = (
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
    </Column>
  );

  function renderRow({ item, index }: ListRenderItemInfo<PairListRow>) {
    if ('assignment' in item) {
      return (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <TableAssignmentRow assignment={item.assignment} />
        </CardSegment>
      );
    }
    return (
      <Row gap="md" align="stretch" style={styles.gridRow}>
        {item.pairs.map(({ tableNumber, userIds }) => (
          <View key={tableNumber} style={layoutStyles.fill}>
            <PairCard tableNumber={tableNumber} attendees={selectAttendees(attendees, userIds)} />
          </View>
        ))}
      </Row>
    );
  }

  return (
    <FlatList
      data={hasPairs ? rows : []}
      renderItem={renderRow}
      initialNumToRender={7}
      windowSize={5}
      ListHeaderComponent={
        <Column gap="lg">
          {header}
          {hasPairs && controls}
        </Column>
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={!(hasPairs && sortKey === 'name') && styles.footer}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: SPACING.xs },
  list: { gap: 0 },
  gridRow: { paddingTop: SPACING.md },
  // The last CardSegment has this gap already.
  footer: { paddingTop: SPACING.lg },
});
