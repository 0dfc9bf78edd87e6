import type { AppContext } from '../app-context';
import { loadRelationships, type Relationships } from '../relationships/relationships';
import { getProfileRecord, type ProfileRecord } from './profile-records';

/** The signed-in user, with the relationships that decide what the user may see of others. */
export type Viewer = ProfileRecord & Relationships;

export function loadViewer(context: AppContext, userId: string): Viewer {
  const { fields, searchArea, privacy } = getProfileRecord(context, userId);
  return { userId, fields, searchArea, privacy, ...loadRelationships(context, userId) };
}
