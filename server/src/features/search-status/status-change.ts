import { getEventStatus } from '../../shared/event-status';
import type { SearchStatus } from '../../shared/search-status';
import type { AppContext } from '../app-context';
import { deleteUserPendingPicks } from '../connections/pick-records';
import { listJoinedEvents } from '../events/event-records';
import { publishProfileChange } from '../profiles/profile-updates';
import { setSearchStatus } from '../profiles/search-status';
import { cancelRsvp } from '../rsvps/rsvp-changes';

type StatusChange = { searchStatus: SearchStatus; cancelledRsvpEventIds?: string[] };

/** Skips an event that has started or was cancelled since the user saw it. */
function cancelFutureRsvps(context: AppContext, userId: string, eventIds: string[]): void {
  for (const event of listJoinedEvents(context, userId)) {
    const isFuture = getEventStatus(event, context.clock.now()) === 'published';
    if (isFuture && eventIds.includes(event.id)) cancelRsvp(context, event, userId);
  }
}

export function changeSearchStatus(
  context: AppContext,
  userId: string,
  { searchStatus, cancelledRsvpEventIds }: StatusChange,
): void {
  publishProfileChange(context, userId, () => setSearchStatus(context, userId, searchStatus));
  if (searchStatus === 'found') deleteUserPendingPicks(context, userId);
  if (cancelledRsvpEventIds) cancelFutureRsvps(context, userId, cancelledRsvpEventIds);
}
