import { and, count, eq, gte, inArray, lt, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { follows } from '../../database/schema/connections';
import { CHECK_IN_LEAD_MS } from '../../shared/event-status';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { getOccupancy } from '../rsvps/rsvp-records';
import { listArrivedRsvps } from './attendance';
import { findCurrentRound } from './round-records';

type HostSummary = {
  attendedCount: number;
  departedCount: number;
  noShowCount: number;
  roundCount: number;
  mutualFollowCount: number;
};

/** Counts the pairs among userIds whose follow became mutual at or after the time since. */
function countNewMutualFollows({ database }: AppContext, userIds: string[], since: number): number {
  const reverseFollows = alias(follows, 'reverse_follows');
  const result = database
    .select({ pairCount: count() })
    .from(follows)
    .innerJoin(
      reverseFollows,
      and(
        eq(reverseFollows.followerId, follows.followeeId),
        eq(reverseFollows.followeeId, follows.followerId),
      ),
    )
    .where(
      and(
        inArray(follows.followerId, userIds),
        inArray(follows.followeeId, userIds),
        lt(follows.followerId, follows.followeeId),
        or(gte(follows.createdAt, since), gte(reverseFollows.createdAt, since)),
      ),
    )
    .get();
  return result?.pairCount ?? 0;
}

export function getHostSummary(context: AppContext, event: EventRecord): HostSummary {
  const arrivals = listArrivedRsvps(context, event.id);
  const arrivedUserIds = arrivals.map((rsvp) => rsvp.userId);
  return {
    attendedCount: arrivedUserIds.length,
    departedCount: arrivals.filter((rsvp) => rsvp.state === 'departed').length,
    noShowCount: getOccupancy(context, event).confirmedCount - arrivedUserIds.length,
    roundCount: findCurrentRound(context, event.id)?.roundNumber ?? 0,
    mutualFollowCount: countNewMutualFollows(
      context,
      arrivedUserIds,
      event.startsAt - CHECK_IN_LEAD_MS,
    ),
  };
}
