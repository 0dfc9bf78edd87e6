import { and, eq } from 'drizzle-orm';

import { users } from '../../database/schema/accounts';
import { ApiError } from '../../lib/api-error';
import { IS_ACTIVE_USER } from '../accounts/users';
import type { AppContext } from '../app-context';
import { loadRelationships } from '../connections/relationships';
import { findProfileRecord } from '../profiles/profile-records';
import { createProfileNotFoundError, getVisibleFields } from '../profiles/profile-view';
import {
  deleteOtherPhotoFiles,
  deletePhotoFiles,
  findPhotoFile,
  writePhotoFile,
} from './photo-files';

export function savePhoto(
  context: AppContext,
  userId: string,
  photoId: string,
  jpeg: Buffer,
): void {
  const { changes } = context.database
    .update(users)
    .set({ photoId })
    .where(and(eq(users.id, userId), IS_ACTIVE_USER))
    .run();
  // The account can be deleted while its upload is being encoded.
  if (changes === 0) throw createProfileNotFoundError();
  writePhotoFile(context, userId, photoId, jpeg);
  context.transactions.runAfterCommit(() => deleteOtherPhotoFiles(context, userId, photoId));
}

export function deletePhoto(context: AppContext, userId: string): void {
  context.database.update(users).set({ photoId: null }).where(eq(users.id, userId)).run();
  context.transactions.runAfterCommit(() => deletePhotoFiles(context, userId));
}

function canViewPhoto(context: AppContext, viewerId: string, ownerId: string): boolean {
  if (viewerId === ownerId) return true;
  const relationships = loadRelationships(context, viewerId);
  const record = findProfileRecord(context, ownerId);
  if (!record || relationships.blockedIds.has(ownerId)) return false;
  return getVisibleFields(relationships, record).photoUrl !== undefined;
}

export async function readPhoto(
  context: AppContext,
  viewerId: string,
  photoId: string,
): Promise<Buffer> {
  const owner = context.database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.photoId, photoId))
    .get();
  const isVisible = owner && canViewPhoto(context, viewerId, owner.id);
  const jpeg = isVisible ? await findPhotoFile(context, owner.id, photoId) : undefined;
  if (!jpeg) throw new ApiError(404, 'PHOTO_NOT_FOUND', 'This photo isn’t available.');
  return jpeg;
}
