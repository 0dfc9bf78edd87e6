import type { RoundPairs } from '@/server/src/shared/round-pairs';
import {
  compareNames,
  listRoundUserIds,
  type NamedAttendee,
  selectAttendees,
} from '@/utils/hosting/attendee-list';

/** tableNumber and partner are undefined for an attendee who has no table. */
export type TableAssignment = {
  attendee: NamedAttendee;
  tableNumber?: number;
  partner?: NamedAttendee;
};

/** Lists by name everyone who is in round or has been checked in since. */
export function listTableAssignments(
  attendees: NamedAttendee[],
  round: RoundPairs,
): TableAssignment[] {
  const roundUserIds = listRoundUserIds(round);
  return attendees
    .filter(({ userId, state }) => state === 'checkedIn' || roundUserIds.includes(userId))
    .sort(compareNames)
    .map((attendee) => {
      const pair = round.pairs.find(({ userIds }) => userIds.includes(attendee.userId));
      const partner = selectAttendees(attendees, pair?.userIds ?? []).find(
        ({ userId }) => userId !== attendee.userId,
      );
      return { attendee, tableNumber: pair?.tableNumber, partner };
    });
}

export function describeAssignment({ attendee, partner }: TableAssignment): string {
  if (attendee.state !== 'checkedIn') return 'Has left';
  if (!partner) return 'Sits this one out';
  return `with ${partner.displayName}${partner.state === 'checkedIn' ? '' : ', who has left'}`;
}
