import { ApiError } from '../../lib/api-error';
import { HOUR_MS } from '../../shared/durations';
import { MAX_CHECK_IN_SHIFT_HOURS } from '../../shared/event-limits';
import type { AppContext } from '../app-context';
import { listRoundTables } from '../live-events/round-records';
import { listAdmittedRsvps, setRsvpState } from '../rsvps/rsvp-records';

/**
 * Ends the check-ins of an event whose start moves by more than MAX_CHECK_IN_SHIFT_HOURS. Rounds
 * are kept, and whoever had a table becomes 'departed', which keeps their partners listed.
 */
export function resetOutdatedCheckIns(
  context: AppContext,
  eventId: string,
  { shiftMs, isConfirmed }: { shiftMs: number; isConfirmed: boolean },
): void {
  if (shiftMs <= MAX_CHECK_IN_SHIFT_HOURS * HOUR_MS) return;
  const arrivals = listAdmittedRsvps(context, eventId).filter((rsvp) => rsvp.checkedInAt !== null);
  if (arrivals.length > 0 && !isConfirmed) {
    // Only release 1.0.0 shows this message. Later apps ask the host when they receive the code.
    throw new ApiError(
      409,
      'CHECK_IN_RESET_UNCONFIRMED',
      `Moving the start by more than ${MAX_CHECK_IN_SHIFT_HOURS} hours clears the check-ins. Update Housewarm to confirm that, or choose an earlier start.`,
    );
  }

  const pairedIds = new Set(
    listRoundTables(context, eventId).flatMap(({ tableNumber, userIds }) =>
      tableNumber === null ? [] : userIds,
    ),
  );
  for (const { userId } of arrivals) {
    setRsvpState(context, eventId, userId, pairedIds.has(userId) ? 'departed' : 'confirmed');
  }
}
