import { useState } from 'react';

import { type AttendeeRowProps, StaticAttendeeRow } from '@/components/hosting/attendee-row';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { useUpdateEvent } from '@/hooks/events/use-event';
import { useSetAttendance } from '@/hooks/hosting/use-attendees';
import { NUMBER_RANGES } from '@/server/src/shared/limits';
import { describeAttendance } from '@/utils/hosting/attendee-list';
import { canEditAttendance } from '@/utils/live-event/round-timing';

/** isFull includes pending admissions, which event.confirmedCount does not. */
type WaitlistRowProps = AttendeeRowProps & { isFull: boolean };

export function WaitlistRow({ event, checkInPhase, attendee, isFull }: WaitlistRowProps) {
  const showToast = useShowToast();
  const setAttendance = useSetAttendance(event.id);
  const eventUpdate = useUpdateEvent(event.id);
  const [increasedCapacity, setIncreasedCapacity] = useState<number>();

  function admitAttendee() {
    setIncreasedCapacity(undefined);
    setAttendance(attendee, 'checkedIn');
  }

  function requestAdmission() {
    eventUpdate.reset();
    if (!isFull) admitAttendee();
    else if (event.capacity < NUMBER_RANGES.capacity.max) setIncreasedCapacity(event.capacity + 1);
    else showToast(`An event can’t have more than ${event.capacity} seats.`, 'alert-circle');
  }

  return (
    <StaticAttendeeRow attendee={attendee} subtitle={describeAttendance(attendee, checkInPhase)}>
      {canEditAttendance(checkInPhase) && (
        <Button
          label="Admit"
          aria-label={`Admit ${attendee.displayName}`}
          variant="outlined"
          isCompact
          haptic="selection"
          offlineAction="admit people"
          onPress={requestAdmission}
        />
      )}
      {increasedCapacity !== undefined && (
        <ConfirmDialog
          icon="person-add"
          title="Add a seat?"
          message={`Every seat is taken, and people who aren’t here keep theirs. Admitting ${attendee.displayName} raises the capacity to ${increasedCapacity}.`}
          confirmButton={{
            label: 'Add a seat and admit',
            offlineAction: 'admit people',
            isLoading: eventUpdate.isPending,
            onPress: () =>
              eventUpdate.mutate({ capacity: increasedCapacity }, { onSuccess: admitAttendee }),
          }}
          cancelLabel="Not now"
          error={eventUpdate.error}
          onCancel={() => setIncreasedCapacity(undefined)}
        />
      )}
    </StaticAttendeeRow>
  );
}
