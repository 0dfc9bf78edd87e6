import { FooterHint, PLAN_REQUIRED_HINT } from '@/components/hosting/footer-hint';
import type { HostContentProps } from '@/components/hosting/host-screen';
import { Button } from '@/components/ui/button';
import { useStartRound } from '@/hooks/hosting/use-host-actions';
import { requiresNewPlan } from '@/utils/hosting/host-state';

type FirstRoundButtonProps = HostContentProps & { onStarted?: () => void };

export function FirstRoundButton({ hostedEvent, onStarted }: FirstRoundButtonProps) {
  const { startRound, canStart, isStarting } = useStartRound(hostedEvent, onStarted);
  const isOpen = hostedEvent.checkInPhase === 'open';
  const hint = requiresNewPlan(hostedEvent)
    ? PLAN_REQUIRED_HINT
    : 'Check in enough people to make a pair.';

  return (
    <>
      {isOpen && !canStart && <FooterHint text={hint} />}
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
