import { eq } from 'drizzle-orm';

import { roomPhotos } from '../../database/schema/profiles';
import { createValidationError } from '../../lib/api-error';
import { writePhotoFile } from '../../lib/photo-files';
import {
  MAX_ROOM_PHOTO_COUNT,
  PHOTO_SIZES,
  type PhotoSize,
  ROOM_PHOTO_SIDE_PIXELS,
} from '../../shared/room-photos';
import type { AppContext } from '../app-context';
import { getProfileRecord } from '../profiles/profile-records';
import { publishProfileChange } from '../profiles/profile-updates';
import { deleteRoomPhotoRecord, getFileId, listRoomPhotos } from '../profiles/room-photo-records';
import { createPhotoNotFoundError, readVisiblePhoto } from './photo-access';
import { encodePhoto } from './photo-encoding';

export type RoomPhotoJpegs = Record<PhotoSize, Buffer>;

export async function encodeRoomPhoto(upload: Buffer): Promise<RoomPhotoJpegs> {
  const large = await encodePhoto(upload, ROOM_PHOTO_SIDE_PIXELS.large);
  return { large, small: await encodePhoto(large, ROOM_PHOTO_SIDE_PIXELS.small) };
}

/** Adds the photo after the user's others. */
export function addRoomPhoto(
  context: AppContext,
  userId: string,
  photoId: string,
  jpegs: RoomPhotoJpegs,
): void {
  if (getProfileRecord(context, userId).fields.role !== 'holder') {
    throw createValidationError({ photo: 'Choose “I have a room” in your profile to add photos.' });
  }
  const photos = listRoomPhotos(context, userId);
  if (photos.length >= MAX_ROOM_PHOTO_COUNT) {
    throw createValidationError({
      photo: `A room can have ${MAX_ROOM_PHOTO_COUNT} photos. Remove one to add another.`,
    });
  }

  const sortOrder = (photos.at(-1)?.sortOrder ?? 0) + 1;
  publishProfileChange(context, userId, () =>
    context.database.insert(roomPhotos).values({ id: photoId, userId, sortOrder }).run(),
  );
  for (const size of PHOTO_SIZES) {
    writePhotoFile(context, userId, getFileId(photoId, size), jpegs[size]);
  }
}

/** Does nothing unless the photo is the user's. */
export function deleteRoomPhoto(context: AppContext, userId: string, photoId: string): void {
  const photo = listRoomPhotos(context, userId).find(({ id }) => id === photoId);
  if (photo) publishProfileChange(context, userId, () => deleteRoomPhotoRecord(context, photo));
}

/** Moves the photo to the front. The others keep their order. */
export function setRoomCover(context: AppContext, userId: string, photoId: string): void {
  const photos = listRoomPhotos(context, userId);
  if (!photos.some(({ id }) => id === photoId)) throw createPhotoNotFoundError();
  const sortOrder = Math.min(...photos.map((photo) => photo.sortOrder)) - 1;
  publishProfileChange(context, userId, () =>
    context.database.update(roomPhotos).set({ sortOrder }).where(eq(roomPhotos.id, photoId)).run(),
  );
}

export function readRoomPhoto(
  context: AppContext,
  viewerId: string,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer> {
  const photo = context.database.select().from(roomPhotos).where(eq(roomPhotos.id, photoId)).get();
  return readVisiblePhoto(context, viewerId, {
    ownerId: photo?.userId,
    fileId: getFileId(photoId, size),
    field: 'roomPhotoUrls',
  });
}
