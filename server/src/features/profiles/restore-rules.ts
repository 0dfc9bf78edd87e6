import { isDeepStrictEqual } from 'node:util';

import { eq } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { privacySettings, profiles } from '../../database/schema/profiles';
import { VISIBILITY_KEYS, VISIBILITY_LEVELS, type VisibilityLevel } from '../../shared/redaction';
import type { AppContext } from '../app-context';
import { updatePauseState } from './search-status';

type PrivacyRow = typeof privacySettings.$inferSelect;

function getStrictness(level: VisibilityLevel = 'everyone'): number {
  return VISIBILITY_LEVELS.indexOf(level);
}

/** New dates end a 'moveInExpired' pause, and 'found' also refuses followers. */
const PAUSE_REASONS_BY_STRICTNESS: PrivacyRow['pauseReason'][] = ['moveInExpired', null, 'found'];

function getPauseStrictness({ isPaused, pauseReason }: PrivacyRow): number {
  return isPaused ? PAUSE_REASONS_BY_STRICTNESS.indexOf(pauseReason) : -1;
}

/** Reveals only what both rows reveal. */
function getStricterPrivacy(restored: PrivacyRow, later: PrivacyRow): PrivacyRow {
  const fieldVisibility = { ...restored.fieldVisibility };
  for (const key of VISIBILITY_KEYS) {
    const level = later.fieldVisibility[key];
    if (getStrictness(level) > getStrictness(fieldVisibility[key])) fieldVisibility[key] = level;
  }
  const { isPaused, pauseReason } =
    getPauseStrictness(later) > getPauseStrictness(restored) ? later : restored;
  return {
    ...restored,
    fieldVisibility,
    showOnMap: restored.showOnMap && later.showOnMap,
    isPaused,
    pauseReason,
    contactText: later.contactText.includes(restored.contactText) ? restored.contactText : '',
  };
}

function mergePrivacy({ database }: AppContext, laterDatabase: Database): number {
  const laterRows = laterDatabase.select().from(privacySettings).all();
  const laterRowsByUserId = new Map(laterRows.map((row) => [row.userId, row]));
  let changeCount = 0;
  for (const row of database.select().from(privacySettings).all()) {
    const stricterRow = getStricterPrivacy(row, laterRowsByUserId.get(row.userId) ?? row);
    if (isDeepStrictEqual(stricterRow, row)) continue;
    database
      .update(privacySettings)
      .set(stricterRow)
      .where(eq(privacySettings.userId, row.userId))
      .run();
    changeCount++;
  }
  return changeCount;
}

function listDealbreakerRows(database: Database) {
  const { userId, gender, acceptedGenders, requiresNonSmoker } = profiles;
  return database
    .select({ userId, gender, acceptedGenders, requiresNonSmoker })
    .from(profiles)
    .all();
}

type DealbreakerRow = ReturnType<typeof listDealbreakerRows>[number];

/** Accepts only whom both rows accept. Returns undefined when that is nobody. */
function intersectAcceptedGenders(restored: DealbreakerRow, later: DealbreakerRow) {
  if (later.acceptedGenders.length === 0) return restored.acceptedGenders;
  if (restored.acceptedGenders.length === 0) return later.acceptedGenders;
  const genders = restored.acceptedGenders.filter((gender) =>
    later.acceptedGenders.includes(gender),
  );
  return genders.length > 0 ? genders : undefined;
}

function mergeDealbreakers(context: AppContext, laterDatabase: Database): number {
  const { database } = context;
  const laterRowsByUserId = new Map(
    listDealbreakerRows(laterDatabase).map((row) => [row.userId, row]),
  );
  let changeCount = 0;
  for (const row of listDealbreakerRows(database)) {
    const later = laterRowsByUserId.get(row.userId) ?? row;
    const commonGenders = intersectAcceptedGenders(row, later);
    if (!commonGenders) updatePauseState(context, row.userId, { isPaused: true });
    const stricterRow = {
      ...row,
      gender: later.gender === row.gender ? row.gender : null,
      acceptedGenders: commonGenders ?? later.acceptedGenders,
      requiresNonSmoker: row.requiresNonSmoker || later.requiresNonSmoker,
    };
    if (isDeepStrictEqual(stricterRow, row)) continue;
    database.update(profiles).set(stricterRow).where(eq(profiles.userId, row.userId)).run();
    changeCount++;
  }
  return changeCount;
}

export const restoreRules = {
  privacyChangeCount: mergePrivacy,
  dealbreakerChangeCount: mergeDealbreakers,
};
