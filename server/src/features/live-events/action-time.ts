import { ApiError } from '../../lib/api-error';
import { CHECK_IN_LEAD_MS, isCheckInOpen } from '../../shared/event-status';
import type { AppContext } from '../app-context';
import { assertPublished, type EventRecord } from '../events/event-records';

function assertCheckInOpen(event: EventRecord, now: number): void {
  assertPublished(event);
  if (isCheckInOpen(event, now)) return;
  const message =
    now < event.startsAt
      ? 'Check-in opens 30 minutes before the start.'
      : 'Changes are only accepted for 24 hours after the end.';
  throw new ApiError(409, 'CHECK_IN_CLOSED', message);
}

/**
 * Returns when a host's action happened, and throws unless check-in is open now. An occurredAt in
 * the future or before check-in opened is clamped, so a wrong phone clock loses no action.
 */
export function resolveActionTime(
  { clock }: AppContext,
  event: EventRecord,
  occurredAt: number | undefined,
): number {
  const now = clock.now();
  assertCheckInOpen(event, now);
  return Math.min(Math.max(occurredAt ?? now, event.startsAt - CHECK_IN_LEAD_MS), now);
}

/** As resolveActionTime, and also throws unless the action happened before endsAt. */
export function resolveTimeBeforeEnd(context: AppContext, event: EventRecord, occurredAt?: number) {
  const actionTime = resolveActionTime(context, event, occurredAt);
  if (actionTime >= event.endsAt) throw new ApiError(409, 'EVENT_ENDED', 'This event has ended.');
  return actionTime;
}
