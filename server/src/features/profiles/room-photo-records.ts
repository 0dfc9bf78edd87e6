import { eq, sql, type SQLWrapper } from 'drizzle-orm';

import { roomPhotos } from '../../database/schema/profiles';
import { deletePhotoFile } from '../../lib/photo-files';
import { PHOTO_SIZES, type PhotoSize } from '../../shared/room-photos';
import { createPhotoTombstone } from '../accounts/deletion-tombstones';
import type { AppContext } from '../app-context';

export const SMALL_FILE_SUFFIX = '-small';

/** Each size of a room photo is a file of its own in photo storage. */
export function getFileId(photoId: string, size: PhotoSize): string {
  return size === 'small' ? photoId + SMALL_FILE_SUFFIX : photoId;
}

/** A subquery for the ids of one user's room photos, with the cover first. */
export function selectRoomPhotoIds(userId: SQLWrapper) {
  // An ORDER BY inside the aggregate would create a temporary B-tree for every profile read.
  return sql`(
    SELECT json_group_array(id) FROM (
      SELECT ${roomPhotos.id} FROM ${roomPhotos}
      WHERE ${roomPhotos.userId} = ${userId} ORDER BY ${roomPhotos.sortOrder}
    )
  )`.mapWith((json: string) => JSON.parse(json) as string[]);
}

/** The cover is first. */
export function listRoomPhotos({ database }: AppContext, userId: string) {
  return database
    .select()
    .from(roomPhotos)
    .where(eq(roomPhotos.userId, userId))
    .orderBy(roomPhotos.sortOrder)
    .all();
}

/** Deletes the photo's files after the commit. */
export function deleteRoomPhotoRecord(
  context: AppContext,
  { id, userId }: typeof roomPhotos.$inferSelect,
): void {
  context.database.delete(roomPhotos).where(eq(roomPhotos.id, id)).run();
  createPhotoTombstone(context, id);
  context.transactions.runAfterCommit(() => {
    for (const size of PHOTO_SIZES) deletePhotoFile(context, userId, getFileId(id, size));
  });
}
