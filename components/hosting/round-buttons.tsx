import { StyleSheet } from 'react-native';

import { FooterHint, PLAN_REQUIRED_HINT } from '@/components/hosting/footer-hint';
import type { HostContentProps } from '@/components/hosting/host-screen';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import { useClockValue } from '@/hooks/app/use-clock-value';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useQueueHostAction, useStartRound } from '@/hooks/hosting/use-host-actions';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';
import { requiresNewPlan } from '@/utils/hosting/host-state';
import { isWithinRoundStartDebounce } from '@/utils/live-event/round-timing';

/** Half of a compact layout's footer has no space for an icon. */
function RoundButton({ icon, ...buttonProps }: ButtonProps) {
  const isCompactLayout = useIsCompactLayout();
  return (
    <Button icon={isCompactLayout ? undefined : icon} style={styles.button} {...buttonProps} />
  );
}

type RoundButtonsProps = HostContentProps & { onFinish: () => void };

/** The host's controls once the first round has started. Next round is always the second. */
export function RoundButtons({ hostedEvent, onFinish }: RoundButtonsProps) {
  const { event, round, roundPhase, checkInPhase } = hostedEvent;
  const { roundNumber, isPaused } = round;
  const navigation = useStackNavigation();
  const queueAction = useQueueHostAction(event.id);
  const { startRound, canStart, isStarting } = useStartRound(hostedEvent);
  // The second tap of a double tap would start the round after that.
  const isDebouncing = useClockValue((now) => isWithinRoundStartDebounce(round, now));
  const isFinished = roundPhase === 'finished';
  const hasNextRound = checkInPhase === 'open' && (canStart || requiresNewPlan(hostedEvent));
  const isDisabled = isStarting || isDebouncing;

  return (
    <>
      {hasNextRound && !canStart && <FooterHint text={PLAN_REQUIRED_HINT} />}
      <Row gap="md" align="stretch">
        {isFinished ? (
          <RoundButton
            {...EVENT_ACTION_LABELS.openSummary}
            isDisabled={isDisabled}
            onPress={() => navigation.navigate('HostSummary', { eventId: event.id })}
          />
        ) : (
          <RoundButton
            label={isPaused ? 'Resume' : 'Pause'}
            icon={isPaused ? 'play' : 'pause'}
            variant="outlined"
            isDisabled={isDisabled || roundPhase === 'expired'}
            onPress={() =>
              queueAction({ type: isPaused ? 'resumeRound' : 'pauseRound', roundNumber })
            }
          />
        )}
        {hasNextRound && (
          <RoundButton
            label="Next round"
            icon="play-skip-forward"
            variant={isFinished ? 'outlined' : 'filled'}
            isDisabled={isDebouncing || !canStart}
            isLoading={isStarting}
            onPress={startRound}
          />
        )}
        {!hasNextRound && !isFinished && (
          <RoundButton label="Finish" icon="flag" isDisabled={isDisabled} onPress={onFinish} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Equal widths keep each button's position when its label changes.
  button: { flex: 1, paddingHorizontal: SPACING.md },
});
