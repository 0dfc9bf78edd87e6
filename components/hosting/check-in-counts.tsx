import { useState } from 'react';

import { DoorCodeSheet } from '@/components/events/door-code-sheet';
import { AttendanceCard } from '@/components/hosting/attendance-card';
import type { HostContentProps } from '@/components/hosting/host-screen';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';
import { getArrivedLabel, listAbsenceCounts } from '@/utils/hosting/attendance-counts';
import { groupAttendees } from '@/utils/hosting/attendee-list';
import { hasEventEnded } from '@/utils/live-event/round-timing';

export function CheckInCounts({
  hostedEvent: { event, attendees, checkInPhase },
}: HostContentProps) {
  const isCompactLayout = useIsCompactLayout();
  const [isDoorCodeOpen, setIsDoorCodeOpen] = useState(false);
  const groups = groupAttendees(attendees);
  const hasEnded = hasEventEnded(checkInPhase);
  const arrivalCounts = {
    count: groups.arrived.length,
    totalCount: groups.admitted.length,
    countLabel: getArrivedLabel(groups, hasEnded).toLowerCase(),
  };

  if (checkInPhase === 'open') {
    const buttonProps = {
      ...EVENT_ACTION_LABELS.showDoorCode,
      onPress: () => setIsDoorCodeOpen(true),
    };
    const button = isCompactLayout ? (
      <IconButton {...buttonProps} />
    ) : (
      <Button {...buttonProps} isCompact />
    );
    // Inside the card, the sheet would inherit its dark palette.
    return (
      <>
        <AttendanceCard {...arrivalCounts} action={button} />
        {isDoorCodeOpen && <DoorCodeSheet event={event} onClose={() => setIsDoorCodeOpen(false)} />}
      </>
    );
  }
  if (hasEnded) {
    const secondaryCounts = listAbsenceCounts(groups, { isFinal: true });
    return (
      <AttendanceCard title={event.title} {...arrivalCounts} secondaryCounts={secondaryCounts} />
    );
  }
  return (
    <AttendanceCard
      title={event.title}
      count={groups.admitted.length}
      totalCount={event.capacity}
      countLabel="seats taken"
      secondaryCounts={[{ label: 'Waitlist', count: groups.waitlisted.length }]}
    />
  );
}
