import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { loadRelationships } from '../relationships/relationships';
import { sendEventUpdate } from '../rsvps/event-updates';
import { listActiveRsvps } from '../rsvps/rsvp-records';
import { createAttendeeRoundView, loadRoundSnapshot } from './attendee-round-view';
import type { PlannedRound } from './plan-records';

/**
 * Tells the host to refetch, and sends each connected attendee their own view of the round, so that
 * a round change costs them no request.
 */
export function sendRoundUpdates(
  context: AppContext,
  event: EventRecord,
  plannedRounds: PlannedRound[],
  userIds = listActiveRsvps(context, event.id).map((rsvp) => rsvp.userId),
): void {
  const { sockets, transactions } = context;
  sendEventUpdate(context, event.id, [event.hostId]);
  const connectedIds = userIds.filter((userId) => sockets.isConnected(userId));
  if (connectedIds.length === 0) return;

  transactions.runAfterCommit(() => {
    const snapshot = loadRoundSnapshot(context, event, plannedRounds);
    for (const userId of connectedIds) {
      const profile = snapshot.findAttendee(userId)?.profile;
      const viewer = profile && { ...profile, ...loadRelationships(context, userId) };
      const round = viewer && createAttendeeRoundView(context, viewer, snapshot);
      sockets.sendToUser(userId, { type: 'eventUpdated', eventId: event.id, round });
    }
  });
}
