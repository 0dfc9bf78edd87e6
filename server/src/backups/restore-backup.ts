import { existsSync } from 'node:fs';
import { readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { getPhotoDirectory } from '../config';
import { type AppDependencies, createApp } from '../create-app';
import { DATABASE_FILE_NAME, openDatabase } from '../database/connection';
import { LOCK_FILE_NAME, lockDataDirectory } from '../database/data-directory-lock';
import { endedConversations } from '../database/schema/messages';
import { skipDueFollowUps } from '../features/follow-ups/restore-rules';
import { promoteAllWaitlists } from '../features/rsvps/restore-rules';
import { purgeAccounts } from '../jobs/account-jobs';
import { restartBans } from '../user-data/account-removal';
import { listLaterBackupPaths } from './backup-catalog';
import { copyPhotos, deleteTransientRows } from './backup-contents';
import { accessDatabaseFile, assertHasSchema, assertIntegrity } from './database-file';
import { copyDatabaseFile, mergeLaterBackups, type MergeResult } from './later-backups';

const STAGING_DIRECTORY_NAME = '.restore';
const IGNORED_ENTRY_NAMES = [STAGING_DIRECTORY_NAME, LOCK_FILE_NAME, 'lost+found'];

type RestoreDependencies = Omit<AppDependencies, 'database'>;

async function assertEmptyDirectory(dataDirectory: string): Promise<void> {
  const names = await readdir(dataDirectory);
  const unexpectedName = names.find((name) => !IGNORED_ENTRY_NAMES.includes(name));
  if (unexpectedName) {
    throw new Error(`Data directory ${dataDirectory} must be empty, found ${unexpectedName}`);
  }
}

function assertRestorable(backupPath: string): void {
  accessDatabaseFile(backupPath, assertHasSchema);
  accessDatabaseFile(backupPath, assertIntegrity);
  const photoDirectory = getPhotoDirectory(backupPath);
  if (!existsSync(photoDirectory)) {
    throw new Error(`${photoDirectory} is missing. Create it empty to restore without photos`);
  }
}

async function stageBackup(
  backupPath: string,
  dependencies: RestoreDependencies,
): Promise<MergeResult> {
  const { dataDirectory } = dependencies.config;
  assertRestorable(backupPath);
  const laterPaths = listLaterBackupPaths(backupPath);
  await copyDatabaseFile(backupPath, dataDirectory);
  const missingPhotos = await copyPhotos(backupPath, dataDirectory);

  const database = openDatabase(dataDirectory);
  try {
    const { context } = createApp({ ...dependencies, database });
    context.transactions.run(() => {
      // A backup of release 1.0.0 holds sessions and queued mail.
      deleteTransientRows(database);
      for (const photo of missingPhotos) photo.deleteReference(database);
    });
    const result = await mergeLaterBackups(context, laterPaths, path.join(dataDirectory, 'later'));
    Object.assign(result.counts, {
      restartedBanCount: context.transactions.run(() => restartBans(context)),
      missingPhotoCount: missingPhotos.length,
      laterBackupCount: laterPaths.length,
    });
    purgeAccounts(context);
    // The merged blocks, bans and deletions must not start a new retention period.
    database.delete(endedConversations).run();
    context.transactions.run(() => promoteAllWaitlists(context));
    context.transactions.run(() => skipDueFollowUps(context));
    return result;
  } finally {
    database.$client.close();
  }
}

/** Fills the empty data directory from backupPath. A failure leaves no database there. */
export async function restoreBackup(
  backupPath: string,
  { config, ...dependencies }: RestoreDependencies,
): Promise<MergeResult> {
  const { dataDirectory } = config;
  const stagingDirectory = path.join(dataDirectory, STAGING_DIRECTORY_NAME);
  const removeStagingDirectory = () => rm(stagingDirectory, { recursive: true, force: true });
  const lock = lockDataDirectory(dataDirectory);
  try {
    await assertEmptyDirectory(dataDirectory);
    await removeStagingDirectory();
    const stagingConfig = { ...config, dataDirectory: stagingDirectory };
    const result = await stageBackup(backupPath, { ...dependencies, config: stagingConfig });
    await rename(getPhotoDirectory(stagingDirectory), getPhotoDirectory(dataDirectory));
    await rename(
      path.join(stagingDirectory, DATABASE_FILE_NAME),
      path.join(dataDirectory, DATABASE_FILE_NAME),
    );
    return result;
  } finally {
    await removeStagingDirectory();
    lock.release();
  }
}
