import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { getPhotoDirectory } from '../config';
import { type Database, DATABASE_FILE_NAME } from '../database/connection';
import type { PhotoReference } from '../features/user-data-declaration';
import { deleteExpiredBackups, getBackupPath, PARTIAL_SUFFIX } from './backup-catalog';
import { copyPhotos, deleteTransientRows, listPhotos } from './backup-contents';
import { accessDatabaseFile, assertIntegrity } from './database-file';

const SCRATCH_DIRECTORY_NAME = 'backup-scratch';

type BackupOptions = { dataDirectory: string; backupDirectory: string; now: number };

/** VACUUM INTO reads one snapshot, blocks no writer, and copies no byte of a deleted row. */
function copyDatabase({ $client }: Database, outputDirectory: string): void {
  $client.prepare('VACUUM INTO ?').run(path.join(outputDirectory, DATABASE_FILE_NAME));
}

/** The unfiltered copy stays in dataDirectory, so a killed run leaves no transient row outside it. */
async function copyFilteredDatabase(dataDirectory: string, outputDirectory: string): Promise<void> {
  const scratchDirectory = path.join(dataDirectory, SCRATCH_DIRECTORY_NAME);
  await rm(scratchDirectory, { recursive: true, force: true });
  await mkdir(scratchDirectory, { mode: 0o700 });
  try {
    accessDatabaseFile(dataDirectory, (database) => copyDatabase(database, scratchDirectory));
    accessDatabaseFile(scratchDirectory, (snapshot) => {
      deleteTransientRows(snapshot);
      copyDatabase(snapshot, outputDirectory);
    });
  } finally {
    await rm(scratchDirectory, { recursive: true, force: true });
  }
}

/**
 * Returns the photos that had no file. The copy is not migrated, so the release that wrote the data
 * can restore it, and a failing migration prevents no backup.
 */
async function writeSnapshot(
  dataDirectory: string,
  outputDirectory: string,
): Promise<PhotoReference[]> {
  await copyFilteredDatabase(dataDirectory, outputDirectory);
  const missingPhotos = await copyPhotos(dataDirectory, outputDirectory);
  accessDatabaseFile(outputDirectory, (snapshot) => {
    for (const photo of missingPhotos) photo.deleteReference(snapshot);
    assertIntegrity(snapshot);
  });
  return missingPhotos;
}

/** A photo that its user removed after the snapshot has lost its reference too, so it passes. */
function assertNoLostPhotos(dataDirectory: string, missingPhotos: PhotoReference[]): void {
  const missingIds = new Set(missingPhotos.map(({ photoId }) => photoId));
  const lostIds = accessDatabaseFile(dataDirectory, listPhotos)
    .map(({ photoId }) => photoId)
    .filter((photoId) => missingIds.has(photoId));
  if (lostIds.length === 0) return;
  throw new Error(
    `${getPhotoDirectory(dataDirectory)} lacks ${lostIds.length} of the photos that the database refers to, such as photo id ${lostIds[0]}`,
  );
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
  const missingPhotos = await writeSnapshot(dataDirectory, partialPath).catch(async (error) => {
    await rm(partialPath, { recursive: true });
    throw error;
  });
  // This failure keeps the partial backup, so that a restore can merge its bans and blocks.
  assertNoLostPhotos(dataDirectory, missingPhotos);
  await rename(partialPath, backupPath);
  return backupPath;
}
