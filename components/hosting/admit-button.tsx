import { useState } from 'react';

import type { HostContentProps } from '@/components/hosting/host-screen';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { useSetAttendance } from '@/hooks/hosting/use-host-actions';
import {
  CAPACITY_LIMIT_MESSAGE,
  getCapacityStatus,
  type NamedAttendee,
} from '@/utils/hosting/attendee-list';

type AdmitButtonProps = HostContentProps &
  Pick<ButtonProps, 'variant'> & { attendee: NamedAttendee };

/** Checks in a waitlisted attendee. At a full event it first offers to add a seat. */
export function AdmitButton({
  hostedEvent: { event, attendees },
  attendee,
  variant,
}: AdmitButtonProps) {
  const showToast = useShowToast();
  const setAttendance = useSetAttendance(event.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function requestAdmission() {
    const capacityStatus = getCapacityStatus(event, attendees);
    if (capacityStatus === 'available') setAttendance(attendee, 'checkedIn');
    else if (capacityStatus === 'full') setIsDialogOpen(true);
    else showToast(CAPACITY_LIMIT_MESSAGE, 'alert-circle');
  }

  function confirmAdmission() {
    setIsDialogOpen(false);
    setAttendance(attendee, 'checkedIn', { confirmsCapacityIncrease: true });
  }

  return (
    <>
      <Button
        label="Admit"
        aria-label={`Admit ${attendee.displayName}`}
        variant={variant}
        isCompact
        haptic="selection"
        onPress={requestAdmission}
      />
      {isDialogOpen && (
        <ConfirmDialog
          icon="person-add"
          title="Add a seat?"
          message={`Every seat is taken, and people who aren’t here keep theirs. Admitting ${attendee.displayName} raises the capacity to ${event.capacity + 1}.`}
          confirmButton={{ label: 'Add a seat and admit', onPress: confirmAdmission }}
          cancelLabel="Not now"
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
