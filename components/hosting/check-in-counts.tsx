import { DoorCodeButton } from '@/components/events/door-code-sheet';
import { AttendanceCard } from '@/components/hosting/attendance-card';
import type { HostContentProps } from '@/components/hosting/host-screen';
import { getArrivedLabel, listAbsenceCounts } from '@/utils/hosting/attendance-counts';
import { groupAttendees } from '@/utils/hosting/attendee-list';
import { hasEventEnded } from '@/utils/live-event/round-timing';

export function CheckInCounts({
  hostedEvent: { event, attendees, checkInPhase },
}: HostContentProps) {
  const groups = groupAttendees(attendees);
  const hasEnded = hasEventEnded(checkInPhase);
  const arrivalCounts = {
    count: groups.arrived.length,
    totalCount: groups.admitted.length,
    countLabel: getArrivedLabel(groups, hasEnded).toLowerCase(),
  };

  if (checkInPhase === 'open')
    return (
      <AttendanceCard
        {...arrivalCounts}
        action={<DoorCodeButton event={event} variant="filled" isCompact />}
      />
    );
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
