import { eq } from 'drizzle-orm';

import { roomPhotos } from '../../database/schema/profiles';
import { findPhotoFile } from '../../lib/photo-files';
import { PHOTO_SIZES } from '../../shared/room-photos';
import { getFileId, listRoomPhotos, SMALL_FILE_SUFFIX } from '../profiles/room-photo-records';
import type { UserDataDeclaration } from '../user-data-declaration';

export const roomPhotoUserData: UserDataDeclaration = {
  tables: [roomPhotos],
  async exportData(context, userId) {
    const jpegs = await Promise.all(
      listRoomPhotos(context, userId).map(({ id }) => findPhotoFile(context, userId, id)),
    );
    return { roomPhotoJpegsBase64: jpegs.flatMap((jpeg) => jpeg?.toString('base64') ?? []) };
  },
  photos: {
    table: roomPhotos,
    listReferences: (database) =>
      database
        .select()
        .from(roomPhotos)
        .all()
        .flatMap(({ id, userId }) =>
          PHOTO_SIZES.map((size) => ({ userId, photoId: getFileId(id, size) })),
        ),
    deleteReference(database, { photoId }) {
      const id = photoId.replace(SMALL_FILE_SUFFIX, '');
      database.delete(roomPhotos).where(eq(roomPhotos.id, id)).run();
    },
  },
};
