import type { Database } from '../../database/connection';
import { photoDeletions } from '../../database/schema/account-deletions';
import { users } from '../../database/schema/accounts';
import { roomPhotos } from '../../database/schema/profiles';
import { calculateSha256 } from '../../lib/hashing';
import type { AppContext } from '../app-context';
import { deleteRoomPhotoRecord } from '../profiles/room-photo-records';
import { setPhotoId } from './profile-photos';

/** Reads tombstones, because a later backup also lacks the reference to a photo whose file was lost. */
function mergePhotoDeletions(context: AppContext, laterDatabase: Database): number {
  const { database } = context;
  const tombstones = laterDatabase.select().from(photoDeletions).all();
  const tombstoneHashes = new Set(tombstones.map((tombstone) => tombstone.photoIdHash));
  const isDeleted = (photoId: string | null) =>
    photoId !== null && tombstoneHashes.has(calculateSha256(photoId));

  const owners = database
    .select()
    .from(users)
    .all()
    .filter((user) => isDeleted(user.photoId));
  for (const owner of owners) setPhotoId(context, owner, null);

  const deletedRoomPhotos = database
    .select()
    .from(roomPhotos)
    .all()
    .filter((photo) => isDeleted(photo.id));
  for (const photo of deletedRoomPhotos) deleteRoomPhotoRecord(context, photo);

  return owners.length + deletedRoomPhotos.length;
}

export const restoreRules = { removedPhotoCount: mergePhotoDeletions };
