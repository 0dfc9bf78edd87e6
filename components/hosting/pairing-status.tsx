import { StyleSheet } from 'react-native';

import type { HostContentProps } from '@/components/hosting/host-screen';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import type { NamedAttendee } from '@/hooks/hosting/use-attendees';
import { listLateArrivals, selectAttendees } from '@/utils/hosting/attendee-list';
import { formatNameList } from '@/utils/live-event/format-live-event';
import { formatCount } from '@/utils/text/format-number';

/** "Ana sits", "Ana and Ben sit" */
function formatNamesWithVerb(attendees: NamedAttendee[], pluralVerb: string): string {
  const names = formatNameList(attendees.map(({ displayName }) => displayName));
  return `${names} ${pluralVerb}${attendees.length === 1 ? 's' : ''}`;
}

/** The heading of the pairs, with who has no table and whether another round is possible. */
export function PairingStatus({ liveEvent: { round }, attendees }: HostContentProps) {
  const unpairedAttendees = selectAttendees(attendees, round.unpairedUserIds);
  const lateArrivals = listLateArrivals(attendees, round);
  const isLastRound = round.roundNumber >= round.roundCount;

  return (
    <>
      {!isLastRound && !round.hasRemainingPairs && (
        <Notice
          tone="accent"
          icon="checkmark-done"
          title="No new pairs left"
          message="Finish the rounds, or check in someone new."
        />
      )}
      {lateArrivals.length > 0 && (
        <Notice
          tone="event"
          icon="person-add"
          title={`${formatNamesWithVerb(lateArrivals, 'join')} ${isLastRound ? 'if you add a round' : 'the next round'}`}
        />
      )}
      <Row align="baseline" justify="space-between" wraps style={styles.heading}>
        <Text role="heading" variant="title3">
          Pairs by table
        </Text>
        <Text variant="footnote" color="textSecondary" style={layoutStyles.shrink}>
          {formatCount(round.pairs.length, 'table')}
          {unpairedAttendees.length > 0 &&
            ` · ${formatNamesWithVerb(unpairedAttendees, 'sit')} this one out`}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: SPACING.md, padding: SPACING.xs },
});
