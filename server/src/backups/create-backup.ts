import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { getPhotoDirectory } from '../config';
import { DATABASE_FILE_NAME } from '../database/connection';
import { findPhotoFile, writePhotoFile } from '../features/photos/photo-files';
import { deleteExpiredBackups, getBackupPath, PARTIAL_SUFFIX } from './backup-catalog';
import { accessDatabaseFile, assertIntegrity } from './database-file';

type BackupOptions = { dataDirectory: string; backupDirectory: string; now: number };
type PhotoReference = { userId: string; photoId: string };

/** VACUUM INTO reads one snapshot, blocks no writer, and copies no deleted content. */
function copyDatabase(dataDirectory: string, outputDirectory: string): void {
  accessDatabaseFile(dataDirectory, (connection) =>
    connection.prepare('VACUUM INTO ?').run(path.join(outputDirectory, DATABASE_FILE_NAME)),
  );
  accessDatabaseFile(outputDirectory, assertIntegrity);
}

/** Copies exactly the photos that the database in outputDirectory refers to. */
async function copyPhotos(dataDirectory: string, outputDirectory: string): Promise<void> {
  const source = { photoDirectory: getPhotoDirectory(dataDirectory) };
  const destination = { photoDirectory: getPhotoDirectory(outputDirectory) };
  const references = accessDatabaseFile(outputDirectory, (connection) =>
    connection
      .prepare<[], PhotoReference>(
        'SELECT id AS userId, photo_id AS photoId FROM users WHERE photo_id IS NOT NULL',
      )
      .all(),
  );

  await mkdir(destination.photoDirectory);
  for (const { userId, photoId } of references) {
    const jpeg = await findPhotoFile(source, userId, photoId);
    if (jpeg) {
      writePhotoFile(destination, userId, photoId, jpeg);
    } else {
      // The user removed or replaced this photo after the snapshot.
      accessDatabaseFile(outputDirectory, (connection) =>
        connection.prepare('UPDATE users SET photo_id = NULL WHERE id = ?').run(userId),
      );
    }
  }
}

/** Backs up dataDirectory while the server runs, and returns the path of the new backup. */
export async function createBackup(options: BackupOptions): Promise<string> {
  const { dataDirectory, backupDirectory, now } = options;
  await mkdir(backupDirectory, { recursive: true });
  // Expiry comes first, so that retention holds even while backups fail.
  deleteExpiredBackups(backupDirectory, now);

  const backupPath = getBackupPath(backupDirectory, now);
  const partialPath = backupPath + PARTIAL_SUFFIX;
  await mkdir(partialPath, { mode: 0o700 });
  try {
    copyDatabase(dataDirectory, partialPath);
    await copyPhotos(dataDirectory, partialPath);
    await rename(partialPath, backupPath);
  } finally {
    await rm(partialPath, { recursive: true, force: true });
  }
  return backupPath;
}
