import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TEXT_STYLES } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useRemainingTime } from '@/hooks/live-event/use-remaining-time';
import type { Round } from '@/types/api.generated';
import { formatCountdown, formatSpokenCountdown } from '@/utils/live-event/format-live-event';
import { WARNING_THRESHOLD_MS } from '@/utils/live-event/round-timing';

function ExpiredCountdown() {
  useAnnouncement('Time’s up');
  return (
    <Column align="center">
      <Text variant="countdown" color="accent" style={styles.expiredTitle}>
        Time’s up
      </Text>
      <Text variant="footnote" color="textSecondary" align="center">
        The next round is on its way
      </Text>
    </Column>
  );
}

export function RoundCountdown({ round }: { round: Round }) {
  const remainingMs = useRemainingTime(round);
  if (remainingMs === 0) return <ExpiredCountdown />;

  const runningColor = remainingMs <= WARNING_THRESHOLD_MS ? 'accent' : 'textPrimary';
  return (
    <Column align="center">
      <Text
        role="timer"
        aria-label={formatSpokenCountdown(remainingMs)}
        variant="countdown"
        color={round.isPaused ? 'textSecondary' : runningColor}
      >
        {formatCountdown(remainingMs)}
      </Text>
      <Text variant="footnote" color="textSecondary" align="center">
        {round.isPaused ? 'The host paused the clock' : 'left in this round'}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The line keeps the countdown's height, so the content below it does not move.
  expiredTitle: { fontSize: TEXT_STYLES.statistic.fontSize },
});
