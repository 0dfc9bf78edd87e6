import { View } from 'react-native';

import type { HostContentProps } from '@/components/hosting/host-screen';
import { ModerationSheet, type ModerationStep } from '@/components/moderation/moderation-sheet';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { OptionRow } from '@/components/ui/option-sheet';
import type { SegmentOption } from '@/components/ui/segmented-control';
import { useQueueHostAction, useSetAttendance } from '@/hooks/hosting/use-host-actions';
import { type Attendance, hasArrived } from '@/server/src/shared/attendance';
import type { NamedAttendee } from '@/utils/hosting/attendee-list';
import { canEditAttendance } from '@/utils/live-event/round-timing';

const ARRIVED_OPTIONS: SegmentOption<Attendance>[] = [
  { value: 'checkedIn', label: 'Checked in', icon: 'checkmark-circle' },
  { value: 'departed', label: 'Left early', icon: 'walk' },
];

export type AttendeeMenuStep = ModerationStep | 'remove';

type AttendeeProps = HostContentProps & { attendee: NamedAttendee };
type StepProps = AttendeeProps & { onClose: () => void };

function AttendanceOptions({ hostedEvent, attendee, onClose }: StepProps) {
  const setAttendance = useSetAttendance(hostedEvent.event.id);
  const undoOption: SegmentOption<Attendance> = {
    value: 'absent',
    label: attendee.wasWaitlisted ? 'Back to the waitlist' : 'Not checked in',
    icon: 'close-circle',
  };
  const options = attendee.hasHadTable ? ARRIVED_OPTIONS : [...ARRIVED_OPTIONS, undoOption];
  const attendance = hasArrived(attendee.state) ? attendee.state : 'absent';

  function selectAttendance(value: Attendance) {
    if (value !== attendance) setAttendance(attendee, value);
    onClose();
  }

  return (
    <View role="radiogroup" aria-label="Attendance">
      {options.map(({ value, label, icon }) => (
        <OptionRow
          key={value}
          title={label}
          icon={icon}
          isSelected={value === attendance}
          onPress={() => selectAttendance(value)}
        />
      ))}
    </View>
  );
}

function RemovalDialog({ hostedEvent, attendee, onClose }: StepProps) {
  const { userId, firstName, displayName, isWalkIn } = attendee;
  const queueAction = useQueueHostAction(hostedEvent.event.id);

  function removeAttendee() {
    queueAction({ type: 'removeAttendee', userId, firstName });
    onClose();
  }

  return (
    <ConfirmDialog
      icon="person-remove"
      title={`Remove ${displayName}?`}
      message={
        isWalkIn
          ? 'This frees their seat. You can add them again as a walk-in.'
          : 'We’ll let them know, and they won’t be able to rejoin this event. You can’t undo this.'
      }
      confirmButton={{ label: 'Remove', variant: 'danger', onPress: removeAttendee }}
      cancelLabel="Keep on the list"
      onCancel={onClose}
    />
  );
}

type AttendeeMenuProps = AttendeeProps & {
  /** The menu is closed while this is undefined. */
  step: AttendeeMenuStep | undefined;
  onStepChange: (step: AttendeeMenuStep | undefined) => void;
};

export function AttendeeMenu({ hostedEvent, attendee, step, onStepChange }: AttendeeMenuProps) {
  const { checkInPhase } = hostedEvent;
  const stepProps = { hostedEvent, attendee, onClose: () => onStepChange(undefined) };
  const canRemove =
    !attendee.hasHadTable && (checkInPhase === 'notOpen' || checkInPhase === 'open');

  return (
    <>
      {step === 'options' && (
        <BottomSheet title={attendee.displayName} onClose={stepProps.onClose}>
          <View>
            {canEditAttendance(checkInPhase) && attendee.state !== 'waitlisted' && (
              <>
                <AttendanceOptions {...stepProps} />
                <Divider />
              </>
            )}
            {canRemove && (
              <ListRow
                title="Remove from the event"
                icon="person-remove"
                tone="danger"
                onPress={() => onStepChange('remove')}
              />
            )}
            <ListRow
              title="Report"
              icon="flag"
              tone="danger"
              offlineAction="send a report"
              onPress={() => onStepChange('report')}
            />
          </View>
        </BottomSheet>
      )}
      {step === 'remove' && <RemovalDialog {...stepProps} />}
      <ModerationSheet
        target={attendee}
        step={step === 'report' ? step : undefined}
        onStepChange={onStepChange}
      />
    </>
  );
}
