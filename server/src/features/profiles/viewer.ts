import type { AppContext } from '../app-context';
import { loadRelationships, type Relationships } from '../connections/relationships';
import { getProfileRecord, type ProfileRecord } from './profile-records';

/** The signed-in user, with the relationships that decide what the user may see of others. */
export type Viewer = ProfileRecord & Relationships;

export function loadViewer(context: AppContext, userId: string): Viewer {
  return { ...getProfileRecord(context, userId), ...loadRelationships(context, userId) };
}
