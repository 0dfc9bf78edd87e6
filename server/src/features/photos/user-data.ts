import { eq } from 'drizzle-orm';

import { users } from '../../database/schema/accounts';
import { findPhotoFile } from '../../lib/photo-files';
import { getUser } from '../accounts/users';
import type { UserDataDeclaration } from '../user-data-declaration';
import { restoreRules } from './restore-rules';

export const photoUserData: UserDataDeclaration = {
  tables: [],
  async exportData(context, userId) {
    const { photoId } = getUser(context, userId);
    const jpeg = photoId ? await findPhotoFile(context, userId, photoId) : undefined;
    return { photoJpegBase64: jpeg?.toString('base64') ?? null };
  },
  restoreRules,
  photos: {
    table: users,
    listReferences: (database) =>
      database
        .select({ userId: users.id, photoId: users.photoId })
        .from(users)
        .all()
        .flatMap(({ userId, photoId }) => (photoId ? { userId, photoId } : [])),
    deleteReference(database, { userId }) {
      database.update(users).set({ photoId: null }).where(eq(users.id, userId)).run();
    },
  },
};
