import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useRemainingTime } from '@/hooks/live-event/use-remaining-time';
import type { Round } from '@/types/api.generated';
import { formatCountdown, formatSpokenCountdown } from '@/utils/live-event/format-live-event';
import { WARNING_THRESHOLD_MS } from '@/utils/live-event/round-timing';

function CountdownCaption({ children }: { children: string }) {
  return (
    <Text variant="footnote" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
      {children}
    </Text>
  );
}

function ExpiredCountdown({ round }: { round: Round }) {
  useAnnouncement('Time’s up');
  return (
    <Column align="center">
      <Text variant="countdown" color="accent" style={styles.expiredTitle}>
        Time’s up
      </Text>
      <CountdownCaption>
        {round.hasNextRound ? 'The next round is on its way' : 'The host will wrap up'}
      </CountdownCaption>
    </Column>
  );
}

export function RoundCountdown({ round }: { round: Round }) {
  const remainingMs = useRemainingTime(round);
  if (remainingMs === 0) return <ExpiredCountdown round={round} />;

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
      <CountdownCaption>
        {round.isPaused ? 'The host paused the clock' : 'left in this round'}
      </CountdownCaption>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The line keeps the countdown's height, so the content below it does not move.
  expiredTitle: { fontSize: 32, letterSpacing: -0.6 },
});
