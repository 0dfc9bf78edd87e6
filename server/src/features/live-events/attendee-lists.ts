import { ApiError } from '../../lib/api-error';
import { formatTimestamp } from '../../lib/clock';
import { mapPage, type Page, type PageRequest, selectPage } from '../../lib/pagination';
import { NUMBER_RANGES } from '../../shared/limits';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { getNoteText } from '../notes/notes';
import { findProfileRecord } from '../profiles/profile-records';
import {
  createProfileSummary,
  createProfileView,
  type ProfileSummary,
  type ProfileView,
} from '../profiles/profile-view';
import type { Viewer } from '../profiles/viewer';
import { createRsvpView, listActiveRsvps, type RsvpView } from '../rsvps/rsvp-records';
import { hasAttended, listArrivedUserIds } from './attendance';
import { areRoundsFinished, getRoundNumbersByPartnerId, listRoundTables } from './round-records';

type Attendee = ProfileSummary & RsvpView & { checkedInAt: string | null };
type MetProfile = ProfileView & { roundNumber: number | null; note: string };

const NON_PARTNER_SORT_VALUE = NUMBER_RANGES.roundCount.max + 1;

/** Lists admitted users, then the waitlist in order. Blocks do not apply to the host's own list. */
export function listAttendees(
  context: AppContext,
  host: Viewer,
  event: EventRecord,
  request: PageRequest,
): Page<Attendee> {
  const attendees = listActiveRsvps(context, event.id).flatMap((rsvp) => {
    const record = findProfileRecord(context, rsvp.userId);
    if (!record) return [];
    return {
      ...createProfileSummary(host, record),
      ...createRsvpView(context, event, rsvp),
      checkedInAt: rsvp.checkedInAt === null ? null : formatTimestamp(rsvp.checkedInAt),
    };
  });
  return selectPage(attendees, request, ({ waitlistPos, userId }) => ({
    sortValue: waitlistPos ?? 0,
    id: userId,
  }));
}

/** Lists the viewer's partners in round order, then the other attendees who checked in. */
export function listMetProfiles(
  context: AppContext,
  viewer: Viewer,
  event: EventRecord,
  request: PageRequest,
): Page<MetProfile> {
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
  const records = listArrivedUserIds(context, event.id)
    .filter((userId) => userId !== viewer.userId && !viewer.blockedIds.has(userId))
    .flatMap((userId) => findProfileRecord(context, userId) ?? []);
  const page = selectPage(records, request, ({ userId }) => ({
    sortValue: roundNumbers.get(userId) ?? NON_PARTNER_SORT_VALUE,
    id: userId,
  }));
  return mapPage(page, (record) => ({
    ...createProfileView(context, viewer, record),
    roundNumber: roundNumbers.get(record.userId) ?? null,
    note: getNoteText(context, viewer.userId, record.userId),
  }));
}
