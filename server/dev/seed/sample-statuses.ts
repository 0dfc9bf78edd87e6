import type { AppContext } from '../../src/features/app-context';
import { followUser } from '../../src/features/connections/follows';
import { updateProfile } from '../../src/features/profiles/own-profile';
import { getProfileRecord } from '../../src/features/profiles/profile-records';
import { setSearchStatus } from '../../src/features/profiles/search-status';
import { loadViewer } from '../../src/features/profiles/viewer';
import { DAY_MS } from '../../src/shared/durations';
import { PROFILE_NAMES } from './named-profiles';
import { getNewYorkDate } from './new-york-time';
import { createFixedClockContext } from './sample-events';
import { findNamedUserId, getNamedUserId, listGeneratedUserIds } from './sample-users';

const RENEWED_WINDOW_DAYS = 60;

/** Theo is paused, and Imani, whom the Seeker follows, has found someone. */
export function setSampleStatuses(context: AppContext): void {
  const followeeId = getNamedUserId(context, 'imani');
  const pastContext = createFixedClockContext(context, context.clock.now() - 14 * DAY_MS);
  followUser(pastContext, loadViewer(context, getNamedUserId(context, 'seeker')), { followeeId });
  setSearchStatus(context, followeeId, 'found');
  setSearchStatus(context, getNamedUserId(context, 'theo'), 'paused');
}

/** Without new dates, the server would pause every sample profile of an old data directory. */
export function renewExpiredSampleDates(context: AppContext): void {
  const now = context.clock.now();
  const namedIds = PROFILE_NAMES.flatMap((name) => findNamedUserId(context, name) ?? []);
  for (const userId of [...namedIds, ...listGeneratedUserIds(context)]) {
    if (getProfileRecord(context, userId).fields.moveInTo >= getNewYorkDate(now, 0)) continue;
    updateProfile(context, userId, { moveInTo: getNewYorkDate(now, RENEWED_WINDOW_DAYS) });
  }
}
