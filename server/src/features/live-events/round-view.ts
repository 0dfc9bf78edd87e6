import { ApiError } from '../../lib/api-error';
import { formatTimestamp } from '../../lib/clock';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import type { Viewer } from '../profiles/viewer';
import { findRsvp, type RsvpRecord } from '../rsvps/rsvp-records';
import {
  createAttendeeRoundView,
  loadRoundSnapshot,
  selectOwnAssignment,
} from './attendee-round-view';
import { getCurrentPlan } from './current-plan';
import { listPairingHistories } from './pairing-input';
import { hasPossiblePair } from './planner/candidate-pairs';
import { correctClockStep } from './round-control';
import { getRoundState } from './round-state';

export function getHostRoundView(context: AppContext, event: EventRecord) {
  correctClockStep(context, event);
  const hasNextRound = getCurrentPlan(context, event).rounds.length > 0;
  return {
    ...getRoundState(context, event),
    hasNextRound,
    hasRemainingPairs: hasNextRound || hasPossiblePair(listPairingHistories(context, event.id)),
  };
}

export function getHostPlanView(context: AppContext, event: EventRecord) {
  return {
    ...getCurrentPlan(context, event, { isSentToHost: true }),
    serverTime: formatTimestamp(context.clock.now()),
  };
}

function getActiveRsvp(context: AppContext, viewer: Viewer, event: EventRecord): RsvpRecord {
  const rsvp = findRsvp(context, event.id, viewer.userId);
  if (!rsvp || rsvp.state === 'cancelled') {
    throw new ApiError(403, 'NOT_ATTENDING', 'Rounds are only for people at this event.');
  }
  return rsvp;
}

export function getAttendeeRoundView(context: AppContext, viewer: Viewer, event: EventRecord) {
  getActiveRsvp(context, viewer, event);
  correctClockStep(context, event);
  const snapshot = loadRoundSnapshot(context, event, getCurrentPlan(context, event).rounds);
  return createAttendeeRoundView(context, viewer, snapshot);
}

export function getAttendeePlanView(context: AppContext, viewer: Viewer, event: EventRecord) {
  const isPresent = getActiveRsvp(context, viewer, event).state === 'checkedIn';
  const plannedRounds = isPresent ? getCurrentPlan(context, event).rounds : [];
  const snapshot = loadRoundSnapshot(context, event, plannedRounds);
  return {
    serverTime: snapshot.state.serverTime,
    rounds: plannedRounds.map((round) => ({
      roundNumber: round.roundNumber,
      ...selectOwnAssignment(snapshot, viewer, round).roundPairs,
    })),
  };
}
