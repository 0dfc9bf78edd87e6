import { eq, sql } from 'drizzle-orm';

import { privacySettings } from '../../database/schema/profiles';
import { formatTimestamp } from '../../lib/clock';
import { DAY_MS } from '../../shared/durations';
import { AUTO_PAUSE_DELAY_DAYS, type SearchStatus } from '../../shared/search-status';
import type { AppContext } from '../app-context';
import { getProfileRecord, type Privacy, type ProfileRecord } from './profile-records';

export const AUTO_PAUSE_DELAY_MS = AUTO_PAUSE_DELAY_DAYS * DAY_MS;

/** The SQL form of searchStatus 'found'. */
export const IS_SEARCH_FINISHED = sql`(${privacySettings.isPaused} AND ${privacySettings.pauseReason} IS 'found')`;

type PauseState = Pick<Privacy, 'isPaused' | 'pauseReason' | 'autoPauseAt'>;

export type OwnSearchStatus = {
  searchStatus: SearchStatus;
  isAutoPaused: boolean;
  autoPauseAt: string | null;
};

export function getSearchStatus({ privacy }: ProfileRecord): SearchStatus {
  if (!privacy.isPaused) return 'active';
  return privacy.pauseReason === 'found' ? 'found' : 'paused';
}

/** Other users are not told of a pause. */
export function getPublicSearchStatus(record: ProfileRecord): 'found' | undefined {
  return getSearchStatus(record) === 'found' ? 'found' : undefined;
}

export function getOwnSearchStatus(record: ProfileRecord): OwnSearchStatus {
  const { isPaused, pauseReason, autoPauseAt } = record.privacy;
  return {
    searchStatus: getSearchStatus(record),
    isAutoPaused: isPaused && pauseReason === 'moveInExpired',
    autoPauseAt: isPaused || autoPauseAt === null ? null : formatTimestamp(autoPauseAt),
  };
}

export function updatePauseState(
  { database }: AppContext,
  userId: string,
  changes: Partial<PauseState>,
): void {
  database.update(privacySettings).set(changes).where(eq(privacySettings.userId, userId)).run();
}

export function setSearchStatus(
  context: AppContext,
  userId: string,
  searchStatus: SearchStatus,
): void {
  const { isPaused, autoPauseAt } = getProfileRecord(context, userId).privacy;
  if (searchStatus === 'active' && !isPaused) return;
  updatePauseState(context, userId, {
    isPaused: searchStatus !== 'active',
    pauseReason: searchStatus === 'found' ? 'found' : null,
    // A user who resumes with expired dates gets the full delay again, and no second notification.
    autoPauseAt: autoPauseAt === null ? null : context.clock.now() + AUTO_PAUSE_DELAY_MS,
  });
}

/** isPaused reads true for 'found', so writing true keeps that status. */
export function setPaused(context: AppContext, record: ProfileRecord, isPaused: boolean): void {
  if (isPaused && getSearchStatus(record) === 'found') return;
  setSearchStatus(context, record.userId, isPaused ? 'paused' : 'active');
}

/** Cancels a scheduled automatic pause and ends a current one. Any other pause stays. */
export function cancelAutoPause(context: AppContext, { userId, privacy }: ProfileRecord): void {
  updatePauseState(context, userId, {
    autoPauseAt: null,
    ...(privacy.pauseReason === 'moveInExpired' && { isPaused: false, pauseReason: null }),
  });
}
