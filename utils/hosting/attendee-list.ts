import { hasArrived } from '@/server/src/shared/attendance';
import { NUMBER_RANGES } from '@/server/src/shared/limits';
import type { ProfileRole } from '@/server/src/shared/profile-fields';
import type { RoundPairs } from '@/server/src/shared/round-pairs';
import {
  createSearchableText,
  createSearchMatcher,
  normalizeSearchText,
} from '@/server/src/shared/search';
import type { Attendee, Event } from '@/types/api.generated';
import { getAttendeeCode } from '@/utils/live-event/attendee-code';
import { formatNameList } from '@/utils/live-event/format-live-event';
import { type CheckInPhase, hasEventEnded } from '@/utils/live-event/round-timing';

const MAX_LISTED_NAME_COUNT = 4;
// localeCompare would construct a collator for each comparison on Hermes.
const NAME_COLLATOR = new Intl.Collator();

export const SHORT_ROLE_LABELS: Record<ProfileRole, string> = {
  seeker: 'Needs a room',
  holder: 'Has a room',
};

export const CAPACITY_LIMIT_MESSAGE = `An event can’t have more than ${NUMBER_RANGES.capacity.max} seats. Remove a no-show to free one.`;

export type NamedAttendee = Attendee & { displayName: string };
export type AttendeeGroups = ReturnType<typeof groupAttendees>;

/** displayName is firstName, followed by the attendee code if another attendee has that name. */
export function addDisplayNames<Item extends Attendee>(
  attendees: Item[],
): (Item & { displayName: string })[] {
  const names = attendees.map(({ firstName }) => normalizeSearchText(firstName));
  return attendees.map((attendee) => {
    const { firstName, userId } = attendee;
    const name = normalizeSearchText(firstName);
    const isUnique = names.indexOf(name) === names.lastIndexOf(name);
    const displayName = isUnique ? firstName : `${firstName}\u00a0${getAttendeeCode(userId)}`;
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
  { state, waitlistPos, doorRequestedAt }: Attendee,
  checkInPhase: CheckInPhase,
): string {
  if (state === 'waitlisted' && doorRequestedAt && checkInPhase === 'open') return 'At the door';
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

export function compareNames(first: Attendee, second: Attendee): number {
  return NAME_COLLATOR.compare(first.firstName, second.firstName);
}

/** "Ana sits", "Ana and Ben sit", "5 people sit" */
export function formatNamesWithVerb(
  attendees: NamedAttendee[],
  singularVerb: string,
  pluralVerb: string,
): string {
  if (attendees.length > MAX_LISTED_NAME_COUNT) return `${attendees.length} people ${pluralVerb}`;
  const names = formatNameList(attendees.map(({ displayName }) => displayName));
  return `${names} ${attendees.length === 1 ? singularVerb : pluralVerb}`;
}

/** Sorts the admitted attendees by name. The waitlist keeps its order. */
export function groupAttendees<Item extends Attendee>(attendees: Item[]) {
  const admitted = attendees.filter(({ state }) => state !== 'waitlisted').sort(compareNames);
  return {
    admitted,
    arrived: admitted.filter(({ state }) => hasArrived(state)),
    departed: admitted.filter(({ state }) => state === 'departed'),
    absent: admitted.filter(({ state }) => !hasArrived(state)),
    waitlisted: attendees.filter(({ state }) => state === 'waitlisted'),
  };
}

export function countAdmitted(attendees: Attendee[]): number {
  return attendees.filter(({ state }) => state !== 'waitlisted').length;
}

/** Counts attendees, because event.confirmedCount lacks the queued admissions. */
export function getCapacityStatus({ capacity }: Event, attendees: Attendee[]) {
  if (countAdmitted(attendees) < capacity) return 'available';
  return capacity < NUMBER_RANGES.capacity.max ? 'full' : 'atLimit';
}

/** Oldest first. An admitted attendee stays until their first table, while an undo is possible. */
export function listDoorRequests<Item extends Attendee>(attendees: Item[]) {
  return attendees
    .filter(
      (attendee): attendee is Item & { doorRequestedAt: string } =>
        attendee.doorRequestedAt !== undefined,
    )
    .filter(
      ({ state, hasHadTable }) => state === 'waitlisted' || (state === 'checkedIn' && !hasHadTable),
    )
    .sort(
      (first, second) => Date.parse(first.doorRequestedAt) - Date.parse(second.doorRequestedAt),
    );
}

export function listPresentUserIds(attendees: Attendee[]): string[] {
  return attendees.filter(({ state }) => state === 'checkedIn').map(({ userId }) => userId);
}

export function listRoundUserIds({ pairs, unpairedUserIds }: RoundPairs): string[] {
  return [...pairs.flatMap(({ userIds }) => userIds), ...unpairedUserIds];
}

/** Lists the attendees who checked in after round was paired. */
export function listLateArrivals<Item extends Attendee>(
  attendees: Item[],
  round: RoundPairs,
): Item[] {
  const roundUserIds = listRoundUserIds(round);
  return attendees.filter(
    ({ state, userId }) => state === 'checkedIn' && !roundUserIds.includes(userId),
  );
}
