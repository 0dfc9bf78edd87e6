import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useRemainingTime } from '@/hooks/live-event/use-remaining-time';
import type { Round } from '@/types/api.generated';
import { formatCountdown, formatSpokenCountdown } from '@/utils/live-event/format-live-event';

export function HostCountdown({ round }: { round: Round }) {
  const remainingMs = useRemainingTime(round);
  const isCompactLayout = useIsCompactLayout();
  const isExpired = remainingMs === 0;
  const runningColor = round.isPaused ? 'textSecondary' : 'textPrimary';
  const caption =
    round.roundNumber === 0 ? 'per round' : `left of ${formatCountdown(round.durationMs)}`;
  useAnnouncement(isExpired ? 'Time’s up' : undefined);

  return (
    <Row fills align="baseline" wraps style={isCompactLayout ? styles.stacked : styles.inline}>
      <Text
        role="timer"
        aria-label={formatSpokenCountdown(remainingMs)}
        variant={isCompactLayout ? 'statistic' : 'countdown'}
        color={isExpired ? 'accent' : runningColor}
      >
        {formatCountdown(remainingMs)}
      </Text>
      <Text
        variant={isExpired ? 'smallLabel' : 'footnote'}
        color={isExpired ? 'accent' : 'textSecondary'}
        maxFontSizeMultiplier={1.3}
      >
        {isExpired ? 'Time’s up' : caption}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  inline: { columnGap: SPACING.md },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
});
