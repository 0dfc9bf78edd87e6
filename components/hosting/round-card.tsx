import { StyleSheet } from 'react-native';

import { HostCountdown } from '@/components/hosting/host-countdown';
import { RoundBadge } from '@/components/live-event/round-badge';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { layoutStyles, Row } from '@/components/ui/layout';
import { StepProgress } from '@/components/ui/step-progress';
import { SummaryCard } from '@/components/ui/summary-card';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useConnectionStatus, useHostWrites } from '@/hooks/hosting/use-host-state';
import type { LiveEvent } from '@/hooks/live-event/use-live-event';
import { formatRoundTitle } from '@/utils/live-event/format-live-event';
import { formatCount } from '@/utils/text/format-number';

type RoundCardProps = {
  liveEvent: LiveEvent;
  onOpenCheckIn: () => void;
  onOpenSettings: () => void;
};

function getTitle({ round, roundPhase }: LiveEvent): string {
  if (roundPhase === 'finished') return 'The rounds are over';
  return roundPhase === 'notStarted' ? 'Before round 1' : formatRoundTitle(round);
}

export function RoundCard({ liveEvent, onOpenCheckIn, onOpenSettings }: RoundCardProps) {
  const { round, roundPhase } = liveEvent;
  const isOnline = useConnectionStatus(liveEvent.event.id) === 'online';
  const hasUnsentActions = useHostWrites(liveEvent.event.id).length > 0 && !isOnline;
  const isCompactLayout = useIsCompactLayout();
  const isRunningLocally = !isOnline && (roundPhase === 'running' || roundPhase === 'expired');
  return (
    <SummaryCard>
      <Row gap="xs" justify="space-between" wraps>
        <Text role="heading" variant="title2" style={layoutStyles.shrink}>
          {getTitle(liveEvent)}
        </Text>
        {isRunningLocally ? (
          <Badge
            tone="accent"
            icon="phone-portrait-outline"
            label={isCompactLayout ? 'Offline' : 'On this phone'}
          />
        ) : (
          <RoundBadge roundPhase={roundPhase} />
        )}
      </Row>
      <StepProgress stepCount={round.roundCount} stepNumber={round.roundNumber} />
      {roundPhase === 'finished' ? (
        <Text color="textSecondary">
          {`You ran ${formatCount(round.roundNumber, 'round')}. Guests see their matches and the people they met${hasUnsentActions ? ' once your changes are sent' : ''}.`}
        </Text>
      ) : (
        <Row gap="md" style={styles.countdownRow}>
          <HostCountdown round={round} />
          <IconButton icon="person-add-outline" label="Check people in" onPress={onOpenCheckIn} />
          <IconButton icon="options-outline" label="Change the rounds" onPress={onOpenSettings} />
        </Row>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  countdownRow: { marginVertical: -SPACING.xs },
});
