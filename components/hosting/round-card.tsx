import { CountdownRing } from '@/components/hosting/countdown-ring';
import { RoundBadge } from '@/components/live-event/round-badge';
import { IconButton } from '@/components/ui/icon-button';
import { layoutStyles, Row } from '@/components/ui/layout';
import { StepProgress } from '@/components/ui/step-progress';
import { SummaryCard } from '@/components/ui/summary-card';
import { Text } from '@/components/ui/text';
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
  return (
    <SummaryCard>
      <Row gap="md">
        <Text role="heading" variant="title2" style={layoutStyles.fill}>
          {getTitle(liveEvent)}
        </Text>
        <RoundBadge roundPhase={roundPhase} />
      </Row>
      <StepProgress stepCount={round.roundCount} stepNumber={round.roundNumber} />
      {roundPhase === 'finished' ? (
        <Text color="textSecondary">
          You ran {formatCount(round.roundNumber, 'round')}. Everyone who checked in can now see and
          follow the people they met.
        </Text>
      ) : (
        <Row align="flex-end" justify="space-between">
          <IconButton icon="person-add-outline" label="Check people in" onPress={onOpenCheckIn} />
          <CountdownRing round={round} />
          <IconButton icon="options-outline" label="Change the rounds" onPress={onOpenSettings} />
        </Row>
      )}
    </SummaryCard>
  );
}
