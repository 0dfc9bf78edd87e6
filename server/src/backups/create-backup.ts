import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { getPhotoDirectory } from '../config';
import { type Database, DATABASE_FILE_NAME, openDatabase } from '../database/connection';
import { findPhotoFile, writePhotoFile } from '../features/photos/photo-files';
import { USER_DATA_DECLARATIONS } from '../user-data/declarations';
import { deleteTransientRows } from '../user-data/transient-rows';
import { deleteExpiredBackups, getBackupPath, PARTIAL_SUFFIX } from './backup-catalog';
import { accessDatabaseFile, assertIntegrity } from './database-file';

type BackupOptions = { dataDirectory: string; backupDirectory: string; now: number };

/** VACUUM INTO reads one snapshot, blocks no writer, and copies no deleted content. */
function copyDatabase(dataDirectory: string, outputDirectory: string): void {
  accessDatabaseFile(dataDirectory, (connection) =>
    connection.prepare('VACUUM INTO ?').run(path.join(outputDirectory, DATABASE_FILE_NAME)),
  );
  accessDatabaseFile(outputDirectory, assertIntegrity);
}

/** Copies exactly the photos that snapshot refers to. */
async function copyPhotos(
  snapshot: Database,
  dataDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const source = { photoDirectory: getPhotoDirectory(dataDirectory) };
  const destination = { photoDirectory: getPhotoDirectory(outputDirectory) };
  await mkdir(destination.photoDirectory);

  for (const photos of USER_DATA_DECLARATIONS.flatMap((declaration) => declaration.photos ?? [])) {
    for (const { userId, photoId } of photos.listReferences(snapshot)) {
      const jpeg = await findPhotoFile(source, userId, photoId);
      if (jpeg) writePhotoFile(destination, userId, photoId, jpeg);
      else photos.deleteReference(snapshot, { userId, photoId });
    }
  }
}

/** Migrates the copy in outputDirectory, empties its transient tables and adds its photos. */
async function completeSnapshot(dataDirectory: string, outputDirectory: string): Promise<void> {
  const snapshot = openDatabase(outputDirectory);
  try {
    await copyPhotos(snapshot, dataDirectory, outputDirectory);
    deleteTransientRows(snapshot);
    // A database in WAL mode cannot be opened on read-only storage.
    snapshot.$client.pragma('journal_mode = DELETE');
    snapshot.$client.exec('VACUUM');
  } finally {
    snapshot.$client.close();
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
    await completeSnapshot(dataDirectory, partialPath);
    await rename(partialPath, backupPath);
  } finally {
    await rm(partialPath, { recursive: true, force: true });
  }
  return backupPath;
}
