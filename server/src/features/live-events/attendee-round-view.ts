import { ApiError } from '../../lib/api-error';
import { formatTimestamp } from '../../lib/clock';
import type { RoundPairs } from '../../shared/round-pairs';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { createProfileView } from '../profiles/profile-view';
import type { Viewer } from '../profiles/viewer';
import { findRsvp, findRsvpView, type RsvpView } from '../rsvps/rsvp-records';
import { createGuestView, findAttendeeRecord } from './attendee-records';
import { getCurrentPlan } from './current-plan';
import type { PlannedRound } from './plan-records';
import { createRoundView } from './round-view';

function getActiveRsvp(context: AppContext, viewer: Viewer, event: EventRecord): RsvpView {
  const rsvp = findRsvpView(context, event, viewer.userId);
  if (!rsvp || rsvp.state === 'cancelled') {
    throw new ApiError(403, 'NOT_ATTENDING', 'Rounds are only for people at this event.');
  }
  return rsvp;
}

/** A viewer whose partner is now blocked, banned or deleted is shown as unpaired. */
function selectOwnAssignment(context: AppContext, viewer: Viewer, round: RoundPairs) {
  const pair = round.pairs.find(({ userIds }) => userIds.includes(viewer.userId));
  const partnerId = pair?.userIds.find(
    (userId) => userId !== viewer.userId && !viewer.blockedIds.has(userId),
  );
  const partner = partnerId ? findAttendeeRecord(context, partnerId) : undefined;
  const isAssigned = pair !== undefined || round.unpairedUserIds.includes(viewer.userId);
  const roundPairs: RoundPairs =
    pair && partner
      ? { pairs: [pair], unpairedUserIds: [] }
      : { pairs: [], unpairedUserIds: isAssigned ? [viewer.userId] : [] };
  return { roundPairs, partner, isAssigned };
}

function listNextTables(context: AppContext, viewer: Viewer, rounds: PlannedRound[]) {
  return rounds.flatMap((round) => {
    const { roundPairs, partner, isAssigned } = selectOwnAssignment(context, viewer, round);
    if (!isAssigned) return [];
    return {
      roundNumber: round.roundNumber,
      tableNumber: roundPairs.pairs[0]?.tableNumber ?? null,
      partner: partner ? { userId: partner.userId, firstName: partner.firstName } : null,
    };
  });
}

/** Holds everything that an attendee's live screen shows, and no other attendee's table. */
export function getAttendeeRoundView(context: AppContext, viewer: Viewer, event: EventRecord) {
  const rsvp = getActiveRsvp(context, viewer, event);
  const plannedRounds = getCurrentPlan(context, event).rounds;
  const roundView = createRoundView(context, event);
  const { roundPairs, partner } = selectOwnAssignment(context, viewer, roundView);
  return {
    ...roundView,
    ...roundPairs,
    rsvp,
    partner: partner?.profile && createProfileView(context, viewer, partner.profile),
    guestPartner: partner && !partner.profile ? createGuestView(partner) : undefined,
    hasPartnerLeft: partner && findRsvp(context, event.id, partner.userId)?.state === 'departed',
    hasNextRound: plannedRounds.length > 0,
    nextTables: listNextTables(context, viewer, plannedRounds),
  };
}

export function getAttendeePlanView(context: AppContext, viewer: Viewer, event: EventRecord) {
  const isPresent = getActiveRsvp(context, viewer, event).state === 'checkedIn';
  const plannedRounds = isPresent ? getCurrentPlan(context, event).rounds : [];
  return {
    serverTime: formatTimestamp(context.clock.now()),
    rounds: plannedRounds.map((round) => ({
      roundNumber: round.roundNumber,
      ...selectOwnAssignment(context, viewer, round).roundPairs,
    })),
  };
}
