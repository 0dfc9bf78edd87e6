import { useController, useWatch } from 'react-hook-form';

import type { HostContentProps } from '@/components/hosting/host-screen';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { FormTextField } from '@/components/ui/form-text-field';
import { Column } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useConnectionStatus } from '@/hooks/hosting/use-host-state';
import { useWalkInForm } from '@/hooks/hosting/use-walk-in-form';
import { MIN_AGE_YEARS } from '@/server/src/shared/limits';
import {
  CAPACITY_LIMIT_MESSAGE,
  getCapacityStatus,
  SHORT_ROLE_LABELS,
} from '@/utils/hosting/attendee-list';

const ROLE_OPTIONS = [
  { value: 'seeker', label: SHORT_ROLE_LABELS.seeker, icon: 'search' },
  { value: 'holder', label: SHORT_ROLE_LABELS.holder, icon: 'key' },
] as const;

type WalkInSheetProps = HostContentProps & { isOpen: boolean; onClose: () => void };

/** The form outlives the sheet, so closing the sheet loses no typed text. */
export function WalkInSheet({ hostedEvent, isOpen, onClose }: WalkInSheetProps) {
  const { event, round, attendees, roundPhase } = hostedEvent;
  const isOnline = useConnectionStatus(event.id) === 'online';
  const capacityStatus = getCapacityStatus(event, attendees);
  const isFull = capacityStatus === 'full';
  const { control, submitWalkIn } = useWalkInForm({
    eventId: event.id,
    confirmsCapacityIncrease: isFull,
    onAdded: onClose,
  });
  const name = useWatch({ control, name: 'firstName' }).trim() || 'them';
  const role = useController({ control, name: 'role' }).field;
  const { field: isAdult, fieldState: isAdultState } = useController({ control, name: 'isAdult' });
  if (!isOpen) return null;

  const hasLaterRound = roundPhase !== 'finished' && round.roundNumber < round.roundCount;
  const addLabel = `Add ${name}${isOnline && hasLaterRound ? ' to the next round' : ''}`;
  // The footer stays above the keyboard, so the switch and its error are always in view.
  const footer = (
    <>
      <Column>
        <SwitchRow
          title={`They’re ${MIN_AGE_YEARS} or older`}
          titleVariant="input"
          isOn={isAdult.value}
          onChange={isAdult.onChange}
        />
        <FieldError message={isAdultState.error?.message} />
      </Column>
      <Button
        label={isFull ? `Add a seat for ${name}` : addLabel}
        isDisabled={capacityStatus === 'atLimit'}
        onPress={() => void submitWalkIn()}
      />
    </>
  );

  return (
    <BottomSheet title="Add a walk-in" onClose={onClose} footer={footer}>
      <FormTextField
        control={control}
        name="firstName"
        label="First name"
        autoComplete="off"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <SegmentedControl
        label="Role"
        options={ROLE_OPTIONS}
        value={role.value}
        onChange={role.onChange}
      />
      {capacityStatus !== 'available' && (
        <Notice
          tone={isFull ? 'accent' : 'danger'}
          icon="people"
          title="Every seat is taken"
          message={
            isFull ? `This raises the capacity to ${event.capacity + 1}.` : CAPACITY_LIMIT_MESSAGE
          }
        />
      )}
      {!isOnline && hasLaterRound && (
        <Notice
          tone="neutral"
          icon="cloud-offline"
          title="They’ll get a table after the next moment of signal"
        />
      )}
    </BottomSheet>
  );
}
