import { eq } from 'drizzle-orm';

import { users } from '../../database/schema/accounts';
import { deletePhotoFile, writePhotoFile } from '../../lib/photo-files';
import { createPhotoTombstone } from '../accounts/deletion-tombstones';
import { findUser, type User } from '../accounts/users';
import type { AppContext } from '../app-context';
import { publishProfileChange } from '../profiles/profile-updates';
import { createProfileNotFoundError } from '../profiles/profile-view';
import { readVisiblePhoto } from './photo-access';

/** Deletes the previous photo's file after the commit. The user's other files stay. */
export function setPhotoId(context: AppContext, user: User, photoId: string | null): void {
  context.database.update(users).set({ photoId }).where(eq(users.id, user.id)).run();
  const previousPhotoId = user.photoId;
  if (!previousPhotoId) return;
  createPhotoTombstone(context, previousPhotoId);
  context.transactions.runAfterCommit(() => deletePhotoFile(context, user.id, previousPhotoId));
}

function replacePhotoId(context: AppContext, userId: string, photoId: string | null): void {
  const user = findUser(context, userId);
  // The account can be deleted or banned while its upload is being encoded.
  if (!user || user.deleted || user.isBanned) throw createProfileNotFoundError();
  publishProfileChange(context, userId, () => setPhotoId(context, user, photoId));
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

export function readPhoto(context: AppContext, viewerId: string, photoId: string): Promise<Buffer> {
  const owner = context.database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.photoId, photoId))
    .get();
  return readVisiblePhoto(context, viewerId, {
    ownerId: owner?.id,
    fileId: photoId,
    field: 'photoUrl',
  });
}
