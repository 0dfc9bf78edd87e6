import { type Conflict, CONFLICTS, hasConflict } from '../../shared/conflicts';
import type { Candidate } from './candidate';

// visitNearbyCandidates has already removed every pair with a dealbreaker conflict.
const REMAINING_CONFLICTS = CONFLICTS.filter((conflict) => conflict !== 'dealbreaker');

/** conflicts holds the first conflict of each profile, most frequent first. */
export type HiddenProfiles = { count: number; conflicts: Conflict[] };

/** Tests candidates for one request, and counts those that it rejects. */
export class ViabilityFilter {
  private readonly counters = REMAINING_CONFLICTS.map((conflict) => ({ conflict, count: 0 }));

  constructor(private readonly viewer: Candidate) {}

  acceptCandidate(candidate: Candidate): boolean {
    for (const counter of this.counters) {
      if (!hasConflict(counter.conflict, this.viewer, candidate)) continue;
      counter.count++;
      return false;
    }
    return true;
  }

  getHiddenProfiles(): HiddenProfiles {
    const counters = this.counters
      .filter(({ count }) => count > 0)
      .sort((first, second) => second.count - first.count);
    return {
      count: counters.reduce((sum, { count }) => sum + count, 0),
      conflicts: counters.map(({ conflict }) => conflict),
    };
  }
}
