import { ProgressRing } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useRemainingTime } from '@/hooks/live-event/use-remaining-time';
import type { Round } from '@/types/api.generated';
import { formatCountdown, formatSpokenCountdown } from '@/utils/live-event/format-live-event';

const REGULAR_RING = { size: 204, textVariant: 'hostCountdown' } as const;
const COMPACT_RING = { size: 166, textVariant: 'statistic' } as const;

export function CountdownRing({ round }: { round: Round }) {
  const remainingMs = useRemainingTime(round);
  const { size, textVariant } = useIsCompactLayout() ? COMPACT_RING : REGULAR_RING;
  const isExpired = remainingMs === 0;
  const arcColor = round.isPaused ? 'borderStrong' : 'accent';
  const caption =
    round.roundNumber === 0 ? 'per round' : `left of ${formatCountdown(round.durationMs)}`;
  useAnnouncement(isExpired ? 'Time’s up' : undefined);

  return (
    <ProgressRing
      fraction={remainingMs / round.durationMs}
      size={size}
      strokeWidth={10}
      startColor={arcColor}
      endColor={arcColor}
      trackColor="background"
    >
      <Text
        role="timer"
        aria-label={formatSpokenCountdown(remainingMs)}
        variant={textVariant}
        color={isExpired ? 'accent' : 'textPrimary'}
      >
        {formatCountdown(remainingMs)}
      </Text>
      <Text
        variant={isExpired ? 'headline' : 'footnote'}
        color={isExpired ? 'accent' : 'textSecondary'}
        maxFontSizeMultiplier={1.3}
      >
        {isExpired ? 'Time’s up' : caption}
      </Text>
    </ProgressRing>
  );
}
