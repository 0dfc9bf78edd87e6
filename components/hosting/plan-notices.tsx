import type { HostContentProps } from '@/components/hosting/host-screen';
import { Notice } from '@/components/ui/notice';
import { useConnectionStatus } from '@/hooks/hosting/use-host-state';
import {
  formatNamesWithVerb,
  listLateArrivals,
  selectAttendees,
} from '@/utils/hosting/attendee-list';
import {
  comparePlanToAttendance,
  describeUnplannedArrivals,
  findNextRound,
  requiresNewPlan,
} from '@/utils/hosting/host-state';

/** Says what the cached plan does with arrivals and departures while no new one can be fetched. */
function OutdatedPlanNotices({ hostedEvent }: HostContentProps) {
  const { attendees, round } = hostedEvent;
  const arrivalText = describeUnplannedArrivals(hostedEvent);
  const departures = selectAttendees(attendees, comparePlanToAttendance(hostedEvent).absentUserIds);
  return (
    <>
      {arrivalText ? <Notice tone="accent" icon="person-add" title={arrivalText} /> : null}
      {departures.length > 0 && round.hasNextRound && (
        <Notice
          tone="neutral"
          icon="walk"
          title={`${formatNamesWithVerb(departures, 'has', 'have')} left`}
          message="Their partners sit out until the next moment of signal."
        />
      )}
    </>
  );
}

/** Says who is waiting for a table, and whether another round is possible. */
export function PlanNotices({ hostedEvent }: HostContentProps) {
  const { event, round, attendees, plan } = hostedEvent;
  const isOnline = useConnectionStatus(event.id) === 'online';
  const hasStarted = round.roundNumber > 0;
  const isLastRound = round.roundNumber >= round.roundCount;
  const hasRemainingPairs =
    findNextRound(hostedEvent) !== undefined || requiresNewPlan(hostedEvent);
  const lateArrivals = listLateArrivals(attendees, round).filter(
    ({ userId }) => isOnline || isLastRound || plan.userIds.includes(userId),
  );

  return (
    <>
      {hasStarted && !isLastRound && !hasRemainingPairs && (
        <Notice
          tone="accent"
          icon="checkmark-done"
          title="No new pairs left"
          message="Finish the rounds, or check in someone new."
        />
      )}
      {hasStarted && lateArrivals.length > 0 && (
        <Notice
          tone="event"
          icon="person-add"
          title={`${formatNamesWithVerb(lateArrivals, 'joins', 'join')} ${isLastRound ? 'if you add a round' : 'the next round'}`}
        />
      )}
      {!isOnline && !isLastRound && <OutdatedPlanNotices hostedEvent={hostedEvent} />}
    </>
  );
}
