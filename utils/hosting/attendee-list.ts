import { hasArrived } from '@/server/src/shared/attendance';
import type { RoundPairs } from '@/server/src/shared/round-pairs';
import {
  createSearchableText,
  createSearchMatcher,
  normalizeSearchText,
} from '@/server/src/shared/search';
import type { Attendee } from '@/types/api.generated';
import { getAttendeeCode } from '@/utils/live-event/attendee-code';
import { type CheckInPhase, hasEventEnded } from '@/utils/live-event/round-timing';

/** displayName is firstName, followed by the attendee code if another attendee has that name. */
export function addDisplayNames<Item extends Attendee>(
  attendees: Item[],
): (Item & { displayName: string })[] {
  const names = attendees.map(({ firstName }) => normalizeSearchText(firstName));
  return attendees.map((attendee) => {
    const { firstName, userId } = attendee;
    const name = normalizeSearchText(firstName);
    const isUnique = names.indexOf(name) === names.lastIndexOf(name);
    const displayName = isUnique ? firstName : `${firstName} ${getAttendeeCode(userId)}`;
    return { ...attendee, displayName };
  });
}

/** Matches firstName and the attendee code, ignoring case and accents. */
export function searchAttendees<Item extends Attendee>(
  attendees: Item[],
  searchText: string,
): Item[] {
  const matchesSearch = createSearchMatcher(searchText);
  return attendees.filter(({ firstName, userId }) =>
    matchesSearch(createSearchableText(`${firstName} ${getAttendeeCode(userId)}`)),
  );
}

/** Describes an attendee who is not checked in. waitlistPos is null while an undo is pending. */
export function describeAttendance(
  { state, waitlistPos }: Attendee,
  checkInPhase: CheckInPhase,
): string {
  if (state === 'waitlisted')
    return waitlistPos ? `#${waitlistPos} on the waitlist` : 'On the waitlist';
  if (state === 'departed') return 'Left early';
  if (hasEventEnded(checkInPhase)) return 'No-show';
  return checkInPhase === 'open' ? 'Not here yet' : 'Has a seat';
}

export function selectAttendees<Item extends Attendee>(
  attendees: Item[],
  userIds: string[],
): Item[] {
  return attendees.filter(({ userId }) => userIds.includes(userId));
}

/** Sorts the admitted attendees by name. The waitlist keeps its order. */
export function groupAttendees<Item extends Attendee>(attendees: Item[]) {
  const admitted = attendees
    .filter(({ state }) => state !== 'waitlisted')
    .sort((first, second) => first.firstName.localeCompare(second.firstName));
  return {
    admitted,
    arrived: admitted.filter(({ state }) => hasArrived(state)),
    departed: admitted.filter(({ state }) => state === 'departed'),
    absent: admitted.filter(({ state }) => !hasArrived(state)),
    waitlisted: attendees.filter(({ state }) => state === 'waitlisted'),
  };
}

/** Lists the attendees who checked in after round was paired. */
export function listLateArrivals<Item extends Attendee>(
  attendees: Item[],
  round: RoundPairs,
): Item[] {
  const roundUserIds = [...round.pairs.flatMap(({ userIds }) => userIds), ...round.unpairedUserIds];
  return attendees.filter(
    ({ state, userId }) => state === 'checkedIn' && !roundUserIds.includes(userId),
  );
}
