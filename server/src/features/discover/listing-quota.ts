import { LRUCache } from 'lru-cache';

import { ApiError } from '../../lib/api-error';
import type { Clock } from '../../lib/clock';
import { SECOND_MS } from '../../shared/durations';

const MAX_TRACKED_USER_COUNT = 20_000;

type Listing = { listedAt: number; profileCount: number };

/** Limits the profiles that one user lists in a sliding window, which slows a copy of the city. */
export class ListingQuota {
  private readonly listingsByUserId = new LRUCache<string, Listing[]>({
    max: MAX_TRACKED_USER_COUNT,
  });

  constructor(
    private readonly clock: Clock,
    private readonly rateLimit: { limit: number; windowMs: number },
  ) {}

  /** Throws a 429 unless pageSize more profiles fit in the limit. */
  assertCapacity(userId: string, pageSize: number): void {
    const { limit, windowMs } = this.rateLimit;
    let totalCount = pageSize;
    for (const { listedAt, profileCount } of this.listRecentListings(userId)) {
      totalCount += profileCount;
      if (totalCount <= limit) continue;
      const retryAfterSeconds = Math.ceil((listedAt + windowMs - this.clock.now()) / SECOND_MS);
      const message = 'That’s a lot of profiles at once. Wait a minute to see more.';
      throw new ApiError(429, 'RATE_LIMITED', message, { retryAfterSeconds });
    }
  }

  recordListing(userId: string, profileCount: number): void {
    const listing = { listedAt: this.clock.now(), profileCount };
    this.listingsByUserId.set(userId, [listing, ...this.listRecentListings(userId)]);
  }

  /** Latest first. A listing in the future predates a backward clock step, and is dropped. */
  private listRecentListings(userId: string): Listing[] {
    const now = this.clock.now();
    return (this.listingsByUserId.get(userId) ?? []).filter(
      ({ listedAt }) => listedAt <= now && listedAt > now - this.rateLimit.windowMs,
    );
  }
}
