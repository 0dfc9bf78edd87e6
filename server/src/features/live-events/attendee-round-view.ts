import type { RoundPairs } from '../../shared/round-pairs';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { getNoteText } from '../notes/notes';
import { createProfileView } from '../profiles/profile-view';
import type { Viewer } from '../profiles/viewer';
import { createRsvpView, listActiveRsvps } from '../rsvps/rsvp-records';
import { type AttendeeRecord, createGuestView, findAttendeeRecord } from './attendee-records';
import type { PlannedRound } from './plan-records';
import { listRoundTables, selectRoundPairs } from './round-records';
import { getRoundState } from './round-state';

/** Reads what the views of all attendees share, so that a broadcast reads it once. */
export function loadRoundSnapshot(
  context: AppContext,
  event: EventRecord,
  plannedRounds: PlannedRound[],
) {
  const tables = listRoundTables(context, event.id);
  const state = getRoundState(context, event, tables);
  const attendeesByUserId = new Map<string, AttendeeRecord | undefined>();

  function findAttendee(userId: string): AttendeeRecord | undefined {
    if (!attendeesByUserId.has(userId)) {
      attendeesByUserId.set(userId, findAttendeeRecord(context, userId));
    }
    return attendeesByUserId.get(userId);
  }

  return {
    event,
    state,
    rsvpsByUserId: new Map(listActiveRsvps(context, event.id).map((rsvp) => [rsvp.userId, rsvp])),
    startedRounds: Array.from({ length: state.roundNumber }, (_, index) => ({
      roundNumber: index + 1,
      ...selectRoundPairs(tables, index + 1),
    })),
    // A plan can be made in the transaction that starts its first round.
    plannedRounds: plannedRounds.filter((round) => round.roundNumber > state.roundNumber),
    findAttendee,
  };
}

type RoundSnapshot = ReturnType<typeof loadRoundSnapshot>;

/** A viewer whose partner is now blocked, banned or deleted is shown as unpaired. */
export function selectOwnAssignment(
  snapshot: RoundSnapshot,
  viewer: Pick<Viewer, 'userId' | 'blockedIds'>,
  round: RoundPairs,
) {
  const pair = round.pairs.find(({ userIds }) => userIds.includes(viewer.userId));
  const partnerId = pair?.userIds.find(
    (userId) => userId !== viewer.userId && !viewer.blockedIds.has(userId),
  );
  const partner = partnerId ? snapshot.findAttendee(partnerId) : undefined;
  const isAssigned = pair !== undefined || round.unpairedUserIds.includes(viewer.userId);
  const roundPairs: RoundPairs =
    pair && partner
      ? { pairs: [pair], unpairedUserIds: [] }
      : { pairs: [], unpairedUserIds: isAssigned ? [viewer.userId] : [] };
  return { roundPairs, partner, isAssigned };
}

function listOwnTables(snapshot: RoundSnapshot, viewer: Viewer, rounds: PlannedRound[]) {
  return rounds.flatMap((round) => {
    const { roundPairs, partner, isAssigned } = selectOwnAssignment(snapshot, viewer, round);
    if (!isAssigned) return [];
    return {
      roundNumber: round.roundNumber,
      tableNumber: roundPairs.pairs[0]?.tableNumber ?? null,
      partner: partner ? { ...createGuestView(partner), hasProfile: !!partner.profile } : null,
    };
  });
}

/** Holds everything that an attendee's live screen shows, and no other attendee's table. */
export function createAttendeeRoundView(
  context: AppContext,
  viewer: Viewer,
  snapshot: RoundSnapshot,
) {
  const { event, state, rsvpsByUserId, startedRounds, plannedRounds } = snapshot;
  const { roundPairs, partner } = selectOwnAssignment(snapshot, viewer, state);
  const rsvp = rsvpsByUserId.get(viewer.userId);
  return {
    ...state,
    ...roundPairs,
    rsvp: rsvp && createRsvpView(context, event, rsvp),
    partner: partner?.profile && createProfileView(context, viewer, partner.profile),
    partnerNote: partner?.profile && getNoteText(context, viewer.userId, partner.userId),
    guestPartner: partner && !partner.profile ? createGuestView(partner) : undefined,
    hasPartnerLeft: partner && rsvpsByUserId.get(partner.userId)?.state === 'departed',
    hasNextRound: plannedRounds.length > 0,
    startedTables: listOwnTables(snapshot, viewer, startedRounds),
    nextTables: listOwnTables(snapshot, viewer, plannedRounds),
  };
}
