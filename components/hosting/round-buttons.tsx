import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/notice';
import { useClockValue } from '@/hooks/app/use-clock-value';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import type { LiveEvent } from '@/hooks/live-event/use-live-event';
import { useRoundCommand } from '@/hooks/live-event/use-round';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';
import { isWithinRoundStartDebounce } from '@/utils/live-event/round-timing';

type RoundButtonsProps = { liveEvent: LiveEvent; onFinish: () => void };

/** The host's controls once the first round has started. Next round is always the second. */
export function RoundButtons({ liveEvent, onFinish }: RoundButtonsProps) {
  const { event, round, roundPhase, checkInPhase } = liveEvent;
  const navigation = useStackNavigation();
  const { mutate: sendCommand, variables: command, isPending, error } = useRoundCommand(event.id);
  // After a fast response, the second tap of a double tap would request the round after that.
  const isDebouncing = useClockValue((now) => isWithinRoundStartDebounce(round, now));
  const isFinished = roundPhase === 'finished';
  const canStartRound = checkInPhase === 'open' && round.hasNextRound;
  const isStarting = isPending && command.type === 'start';
  const sharedProps = { isDisabled: isPending || isDebouncing, style: styles.button };

  return (
    <>
      <ErrorNotice error={error} />
      <Row gap="md" wraps>
        {isFinished ? (
          <Button
            {...sharedProps}
            {...EVENT_ACTION_LABELS.openSummary}
            onPress={() => navigation.navigate('HostSummary', { eventId: event.id })}
          />
        ) : (
          <Button
            {...sharedProps}
            label={round.isPaused ? 'Resume' : 'Pause'}
            icon={round.isPaused ? 'play' : 'pause'}
            variant="outlined"
            offlineAction={round.isPaused ? 'resume the round' : 'pause the round'}
            isDisabled={sharedProps.isDisabled || roundPhase === 'expired'}
            isLoading={isPending && !isStarting}
            onPress={() => sendCommand({ type: round.isPaused ? 'resume' : 'pause' })}
          />
        )}
        {canStartRound && (
          <Button
            {...sharedProps}
            label="Next round"
            icon="play-skip-forward"
            variant={isFinished ? 'outlined' : 'filled'}
            offlineAction="start the next round"
            isLoading={isStarting}
            onPress={() => sendCommand({ type: 'start', roundNumber: round.roundNumber + 1 })}
          />
        )}
        {!canStartRound && !isFinished && (
          <Button
            {...sharedProps}
            label="Finish"
            icon="flag"
            offlineAction="finish the rounds"
            onPress={onFinish}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '40%' },
});
