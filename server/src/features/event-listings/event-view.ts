import { formatTimestamp } from '../../lib/clock';
import { calculateDistanceKm, getDistanceBand } from '../../shared/distance';
import { getEventStatus, isCheckInOpen } from '../../shared/event-status';
import type { AppContext } from '../app-context';
import { getInvitationUrl } from '../events/event-links';
import { type EventRecord, getVisibleEvent, isEventActive } from '../events/event-records';
import { createEventSummary } from '../events/event-summary';
import { listHostMessages } from '../events/host-message-records';
import { areRoundsFinished } from '../live-events/round-records';
import { findFirstName } from '../profiles/first-name';
import type { Viewer } from '../profiles/viewer';
import { hasBlocked } from '../relationships/relationships';
import { findRsvpView, getAdmissions } from '../rsvps/rsvp-records';
import { summarizeAttendees } from './attendee-summary';

/** A block by the host hides nothing: a ban or deletion would also have cancelled the event. */
function findHostFirstName(context: AppContext, viewer: Viewer, { hostId }: EventRecord) {
  const isHidden = viewer.blockedIds.has(hostId) && hasBlocked(context, viewer.userId, hostId);
  return isHidden ? undefined : findFirstName(context, hostId);
}

export function createEventView(context: AppContext, viewer: Viewer, event: EventRecord) {
  const { admittedIds, waitlistCount } = getAdmissions(context, event.id);
  const isHostOrAdmitted = event.hostId === viewer.userId || admittedIds.includes(viewer.userId);
  const status = getEventStatus(event, context.clock.now());
  const canRunRounds = isEventActive(context, event) && isCheckInOpen(event, context.clock.now());
  return {
    confirmedCount: admittedIds.length,
    waitlistCount,
    ...event,
    ...createEventSummary(context, event),
    ...summarizeAttendees(context, viewer, admittedIds),
    publicUrl: getInvitationUrl(context, event),
    hostFirstName: findHostFirstName(context, viewer, event) ?? null,
    endsAt: formatTimestamp(event.endsAt),
    createdAt: formatTimestamp(event.createdAt),
    status,
    areRoundsFinished: canRunRounds ? areRoundsFinished(context, event) : undefined,
    distanceBand: getDistanceBand(calculateDistanceKm(viewer.searchArea, event)),
    rsvp: findRsvpView(context, event, viewer.userId) ?? null,
    hostMessages: isHostOrAdmitted ? listHostMessages(context, event.id, viewer.userId) : undefined,
  };
}

export type EventView = ReturnType<typeof createEventView>;

export function getEventView(context: AppContext, viewer: Viewer, eventId: string): EventView {
  return createEventView(context, viewer, getVisibleEvent(context, viewer.userId, eventId));
}
