import {
  createSearchableText,
  createSearchMatcher,
  normalizeSearchText,
} from '@/server/src/shared/search';
import type { Attendee, Round } from '@/types/api.generated';
import { getAttendeeCode } from '@/utils/live-event/attendee-code';
import { type CheckInPhase, hasEventEnded } from '@/utils/live-event/round-timing';

type RoundPairs = Pick<Round, 'pairs' | 'unpairedUserIds'>;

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

/** Once the event has ended, a departed attendee counts as present, as in the host's summary. */
export function isPresent({ state }: Attendee, checkInPhase: CheckInPhase): boolean {
  return state === 'checkedIn' || (hasEventEnded(checkInPhase) && state === 'departed');
}

/** Describes an admitted attendee who is not checked in. */
export function describeAttendance({ state }: Attendee, checkInPhase: CheckInPhase): string {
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
export function groupAttendees<Item extends Attendee>(
  attendees: Item[],
  checkInPhase: CheckInPhase,
) {
  const admitted = attendees
    .filter(({ state }) => state !== 'waitlisted')
    .sort((first, second) => first.firstName.localeCompare(second.firstName));
  return {
    admitted,
    present: admitted.filter((attendee) => isPresent(attendee, checkInPhase)),
    absent: admitted.filter((attendee) => !isPresent(attendee, checkInPhase)),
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
