import { mkdir } from 'node:fs/promises';

import { getPhotoDirectory } from '../config';
import type { Database } from '../database/connection';
import type { PhotoReference } from '../features/user-data-declaration';
import { findPhotoFile, writePhotoFile } from '../lib/photo-files';
import { USER_DATA_DECLARATIONS } from '../user-data/declarations';
import { accessDatabaseFile, hasTable } from './database-file';

type DeclaredPhoto = PhotoReference & { deleteReference(database: Database): void };

export function deleteTransientRows(database: Database): void {
  for (const table of USER_DATA_DECLARATIONS.flatMap(
    ({ transientTables = [] }) => transientTables,
  )) {
    if (hasTable(database, table)) database.delete(table).run();
  }
}

export function listPhotos(database: Database): DeclaredPhoto[] {
  return USER_DATA_DECLARATIONS.flatMap(({ photos }) => photos ?? [])
    .filter((photos) => hasTable(database, photos.table))
    .flatMap((photos) =>
      photos.listReferences(database).map((reference) => ({
        ...reference,
        deleteReference: (target: Database) => photos.deleteReference(target, reference),
      })),
    );
}

/** Copies the photos that outputDirectory's database refers to, and returns those without a file. */
export async function copyPhotos(
  inputDirectory: string,
  outputDirectory: string,
): Promise<DeclaredPhoto[]> {
  const source = { photoDirectory: getPhotoDirectory(inputDirectory) };
  const destination = { photoDirectory: getPhotoDirectory(outputDirectory) };
  await mkdir(destination.photoDirectory);

  const missingPhotos = [];
  for (const photo of accessDatabaseFile(outputDirectory, listPhotos)) {
    const jpeg = await findPhotoFile(source, photo.userId, photo.photoId);
    if (jpeg) writePhotoFile(destination, photo.userId, photo.photoId, jpeg);
    else missingPhotos.push(photo);
  }
  return missingPhotos;
}
