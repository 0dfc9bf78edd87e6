import { eq } from 'drizzle-orm';

import { users } from '../../database/schema/accounts';
import { ApiError } from '../../lib/api-error';
import { findUser } from '../accounts/users';
import type { AppContext } from '../app-context';
import { findProfileRecord } from '../profiles/profile-records';
import { publishProfileChange } from '../profiles/profile-updates';
import { createProfileNotFoundError, getVisibleFields } from '../profiles/profile-view';
import { loadRelationships } from '../relationships/relationships';
import { deletePhotoFile, findPhotoFile, writePhotoFile } from './photo-files';

/** Deletes the previous photo's file after the commit. The user's other files stay. */
function replacePhotoId(context: AppContext, userId: string, photoId: string | null): void {
  const user = findUser(context, userId);
  // The account can be deleted or banned while its upload is being encoded.
  if (!user || user.deleted || user.isBanned) throw createProfileNotFoundError();
  publishProfileChange(context, userId, () =>
    context.database.update(users).set({ photoId }).where(eq(users.id, userId)).run(),
  );
  const previousPhotoId = user.photoId;
  if (previousPhotoId) {
    context.transactions.runAfterCommit(() => deletePhotoFile(context, userId, previousPhotoId));
  }
}

export function savePhoto(
  context: AppContext,
  userId: string,
  photoId: string,
  jpeg: Buffer,
): void {
  replacePhotoId(context, userId, photoId);
  writePhotoFile(context, userId, photoId, jpeg);
}

export function deletePhoto(context: AppContext, userId: string): void {
  replacePhotoId(context, userId, null);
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
