import { isDeepStrictEqual } from 'node:util';

import { eq } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { privacySettings } from '../../database/schema/profiles';
import { VISIBILITY_KEYS, VISIBILITY_LEVELS, type VisibilityLevel } from '../../shared/redaction';
import type { AppContext } from '../app-context';

type PrivacyRow = typeof privacySettings.$inferSelect;

function getStrictness(level: VisibilityLevel = 'everyone'): number {
  return VISIBILITY_LEVELS.indexOf(level);
}

/** Reveals only what both rows reveal. */
function getStricterPrivacy(restored: PrivacyRow, later: PrivacyRow): PrivacyRow {
  const fieldVisibility = { ...restored.fieldVisibility };
  for (const key of VISIBILITY_KEYS) {
    const level = later.fieldVisibility[key];
    if (getStrictness(level) > getStrictness(fieldVisibility[key])) fieldVisibility[key] = level;
  }
  return {
    ...restored,
    fieldVisibility,
    showOnMap: restored.showOnMap && later.showOnMap,
    isPaused: restored.isPaused || later.isPaused,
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

export const restoreRules = { privacyChangeCount: mergePrivacy };
