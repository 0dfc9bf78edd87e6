import type { HostContentProps } from '@/components/hosting/host-screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useStartRound } from '@/hooks/hosting/use-host-actions';
import { requiresNewPlan } from '@/utils/hosting/host-state';

type FirstRoundButtonProps = HostContentProps & { onStarted?: () => void };

export function FirstRoundButton({ hostedEvent, onStarted }: FirstRoundButtonProps) {
  const { startRound, canStart, isStarting } = useStartRound(hostedEvent, onStarted);
  const isOpen = hostedEvent.checkInPhase === 'open';

  return (
    <>
      {isOpen && !canStart && (
        <Text variant="footnote" color="textSecondary" align="center">
          {requiresNewPlan(hostedEvent)
            ? 'Find a moment of signal to plan the tables.'
            : 'Check in enough people to make a pair.'}
        </Text>
      )}
      <Button
        label={`Start round 1 · ${hostedEvent.event.roundMinutes} min`}
        icon="play"
        isDisabled={!isOpen || !canStart}
        isLoading={isStarting}
        onPress={startRound}
      />
    </>
  );
}
