import { eq } from 'drizzle-orm';

import { privacySettings } from '../../database/schema/profiles';
import { type FieldVisibility, VISIBILITY_KEYS } from '../../shared/redaction';
import type { AppContext } from '../app-context';
import { getProfileRecord, type Privacy } from './profile-records';
import { setPaused } from './search-status';

const DEFAULT_FIELD_VISIBILITY = Object.fromEntries(
  VISIBILITY_KEYS.map((key) => [key, 'everyone']),
) as Required<FieldVisibility>;

export function getPrivacy(context: AppContext, userId: string) {
  const { privacy } = getProfileRecord(context, userId);
  return {
    ...privacy,
    fieldVisibility: { ...DEFAULT_FIELD_VISIBILITY, ...privacy.fieldVisibility },
  };
}

/** An omitted setting keeps its value, so a partial update never reveals a hidden field. */
export function updatePrivacy(
  context: AppContext,
  userId: string,
  { isPaused, ...changes }: Partial<Privacy>,
): void {
  const record = getProfileRecord(context, userId);
  if (isPaused !== undefined) setPaused(context, record, isPaused);
  context.database
    .update(privacySettings)
    .set({
      ...changes,
      fieldVisibility: { ...record.privacy.fieldVisibility, ...changes.fieldVisibility },
    })
    .where(eq(privacySettings.userId, userId))
    .run();
}
