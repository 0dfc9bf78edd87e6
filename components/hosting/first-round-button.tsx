import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { LiveEvent } from '@/hooks/live-event/use-live-event';
import { useRoundCommand } from '@/hooks/live-event/use-round';

type FirstRoundButtonProps = { liveEvent: LiveEvent; onStarted?: () => void };

export function FirstRoundButton({ liveEvent, onStarted }: FirstRoundButtonProps) {
  const { event, round, checkInPhase } = liveEvent;
  const roundCommand = useRoundCommand(event.id, onStarted);
  const isOpen = checkInPhase === 'open';

  return (
    <>
      <ErrorNotice error={roundCommand.error} />
      {isOpen && !round.hasRemainingPairs && (
        <Text variant="footnote" color="textSecondary" align="center">
          Check in enough people to make a pair.
        </Text>
      )}
      <Button
        label={`Start round 1 · ${event.roundMinutes} min`}
        icon="play"
        offlineAction="start the round"
        isDisabled={!isOpen || !round.hasRemainingPairs}
        isLoading={roundCommand.isPending}
        onPress={() => roundCommand.mutate({ type: 'start', roundNumber: 1 })}
      />
    </>
  );
}
