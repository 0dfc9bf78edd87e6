import { ApiError } from '../../lib/api-error';
import { formatTimestamp } from '../../lib/clock';
import { mapPage, type PageRequest, selectPage } from '../../lib/pagination';
import { NUMBER_RANGES } from '../../shared/limits';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { getNoteText } from '../notes/notes';
import { createProfileSummary, createProfileView } from '../profiles/profile-view';
import type { Viewer } from '../profiles/viewer';
import { wasAdmittedFromWaitlist } from '../rsvps/door-records';
import { createRsvpView, findRsvp, listActiveRsvps, type RsvpRecord } from '../rsvps/rsvp-records';
import { createAttendeeNotFoundError, hasAttended, listArrivedRsvps } from './attendance';
import { createGuestView, findAttendeeRecord } from './attendee-records';
import {
  areRoundsFinished,
  getRoundNumbersByPartnerId,
  listRoundTables,
  listUserTables,
} from './round-records';

const NON_PARTNER_SORT_VALUE = NUMBER_RANGES.roundCount.max + 1;

/** Omits deleted and banned users. Blocks do not apply to the host's own list. */
function createAttendeeViews(
  context: AppContext,
  host: Viewer,
  event: EventRecord,
  rsvps: RsvpRecord[],
) {
  const tables = listRoundTables(context, event.id);
  return rsvps.flatMap((rsvp) => {
    const record = findAttendeeRecord(context, rsvp.userId);
    if (!record) return [];
    return {
      hasHadTable: listUserTables(tables, rsvp.userId).length > 0,
      wasWaitlisted: wasAdmittedFromWaitlist(rsvp),
      ...createGuestView(record),
      ...(record.profile && createProfileSummary(host, record.profile)),
      ...createRsvpView(context, event, rsvp),
      ...(rsvp.doorRequestedAt !== null && {
        doorRequestedAt: formatTimestamp(rsvp.doorRequestedAt),
      }),
      hasProfile: record.profile !== undefined,
      checkedInAt: rsvp.checkedInAt === null ? null : formatTimestamp(rsvp.checkedInAt),
    };
  });
}

export function getAttendee(context: AppContext, host: Viewer, event: EventRecord, userId: string) {
  const rsvp = findRsvp(context, event.id, userId);
  const attendee = rsvp && createAttendeeViews(context, host, event, [rsvp])[0];
  if (!attendee) throw createAttendeeNotFoundError();
  return attendee;
}

/** Lists admitted users, then the waitlist in order. Only the page's profiles are loaded. */
export function listAttendees(
  context: AppContext,
  host: Viewer,
  event: EventRecord,
  request: PageRequest,
) {
  const { items, nextCursor } = selectPage(
    listActiveRsvps(context, event.id),
    request,
    ({ waitlistPos, userId }) => ({ sortValue: waitlistPos ?? 0, id: userId }),
  );
  return { items: createAttendeeViews(context, host, event, items), nextCursor };
}

/** Lists the viewer's partners in round order, then the other attendees who checked in. */
export function listMetProfiles(
  context: AppContext,
  viewer: Viewer,
  event: EventRecord,
  request: PageRequest,
) {
  if (!hasAttended(context, event, viewer.userId)) {
    throw new ApiError(403, 'NOT_CHECKED_IN', 'This list is only for people who checked in.');
  }
  if (!areRoundsFinished(context, event)) {
    throw new ApiError(403, 'ROUNDS_NOT_FINISHED', 'This list opens after the last round.');
  }

  const roundNumbers = getRoundNumbersByPartnerId(
    listRoundTables(context, event.id),
    viewer.userId,
  );
  const getSortValue = (userId: string) => roundNumbers.get(userId) ?? NON_PARTNER_SORT_VALUE;
  const records = listArrivedRsvps(context, event.id)
    .filter(({ userId }) => userId !== viewer.userId && !viewer.blockedIds.has(userId))
    .flatMap(({ userId }) => findAttendeeRecord(context, userId) ?? []);
  const page = selectPage(
    records.flatMap((record) => record.profile ?? []),
    request,
    ({ userId }) => ({ sortValue: getSortValue(userId), id: userId }),
  );
  const guestRecords = request.cursor ? [] : records.filter((record) => !record.profile);
  return {
    ...mapPage(page, (profile) => ({
      roundNumber: roundNumbers.get(profile.userId) ?? null,
      ...createProfileView(context, viewer, profile),
      note: getNoteText(context, viewer.userId, profile.userId),
    })),
    guests: guestRecords
      .sort((first, second) => getSortValue(first.userId) - getSortValue(second.userId))
      .map((record) => ({
        ...createGuestView(record),
        roundNumber: roundNumbers.get(record.userId) ?? null,
      })),
  };
}
