import { useState } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { FieldPair } from '@/components/ui/field';
import { ErrorNotice } from '@/components/ui/notice';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useUpdateEvent } from '@/hooks/events/use-event';
import type { LiveEvent } from '@/hooks/live-event/use-live-event';
import { NUMBER_RANGES } from '@/server/src/shared/limits';

type RoundSettingsSheetProps = { liveEvent: LiveEvent; onClose: () => void };

export function RoundSettingsSheet({
  liveEvent: { event, round },
  onClose,
}: RoundSettingsSheetProps) {
  const eventUpdate = useUpdateEvent(event.id);
  // Only changed fields are sent, so that Save reverts nothing that another phone has saved.
  const [changes, setChanges] = useState<{ roundCount?: number; roundMinutes?: number }>({});
  const { roundCount = event.roundCount, roundMinutes = event.roundMinutes } = changes;
  const minRoundCount = Math.max(NUMBER_RANGES.roundCount.min, round.roundNumber);
  const totalMinutes = (roundCount - round.roundNumber) * roundMinutes;

  return (
    <BottomSheet
      isSaving={eventUpdate.isPending}
      title="Rounds and length"
      onClose={onClose}
      footer={
        <Button
          label="Save"
          offlineAction="change the rounds"
          isLoading={eventUpdate.isPending}
          onPress={() => eventUpdate.mutate(changes, { onSuccess: onClose })}
        />
      }
    >
      <FieldPair>
        <Stepper
          label="Rounds"
          value={roundCount}
          range={{ ...NUMBER_RANGES.roundCount, min: minRoundCount }}
          onChange={(value) => setChanges({ ...changes, roundCount: value })}
        />
        <Stepper
          label="Round length"
          unit="min"
          value={roundMinutes}
          range={NUMBER_RANGES.roundMinutes}
          onChange={(value) => setChanges({ ...changes, roundMinutes: value })}
        />
      </FieldPair>
      <Text variant="footnote" color="textSecondary">
        {round.roundNumber === 0
          ? `That’s ${totalMinutes} minutes, plus time to change tables.`
          : `That’s ${totalMinutes} more minutes after this round. A new length applies from the next round.`}
      </Text>
      <ErrorNotice error={eventUpdate.error} />
    </BottomSheet>
  );
}
