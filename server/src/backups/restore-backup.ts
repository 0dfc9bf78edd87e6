import { cp, mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { getPhotoDirectory } from '../config';
import { type AppDependencies, createApp } from '../create-app';
import { DATABASE_FILE_NAME, openDatabase } from '../database/connection';
import { users } from '../database/schema/accounts';
import type { AppContext } from '../features/app-context';
import { purgeAccounts } from '../jobs/account-jobs';
import { calculateSha256 } from '../lib/hashing';
import { deleteAccount } from '../user-data/account-removal';
import { deleteTransientRows } from '../user-data/transient-rows';
import { listBackups } from './backup-catalog';
import { accessDatabaseFile, assertIntegrity } from './database-file';

const STAGING_DIRECTORY_NAME = '.restore';
const IGNORED_ENTRY_NAMES = [STAGING_DIRECTORY_NAME, 'lost+found'];

type RestoreDependencies = Omit<AppDependencies, 'database'>;
type RestoreResult = { deletedAccountCount: number };

async function assertEmptyDirectory(dataDirectory: string): Promise<void> {
  const names = await readdir(dataDirectory);
  const unexpectedName = names.find((name) => !IGNORED_ENTRY_NAMES.includes(name));
  if (unexpectedName) {
    throw new Error(`Data directory ${dataDirectory} must be empty, found ${unexpectedName}`);
  }
}

/** Collects the tombstones of every complete backup in backupDirectory. */
function loadDeletedUserIdHashes(backupDirectory: string): Set<unknown> {
  const userIdHashes = listBackups(backupDirectory)
    .filter((backup) => backup.isComplete)
    .flatMap((backup) =>
      accessDatabaseFile(backup.path, (connection) =>
        connection.prepare('SELECT user_id_hash FROM account_deletions').pluck().all(),
      ),
    );
  return new Set(userIdHashes);
}

/** Removes what may have been revoked, used, sent or deleted since the backup. */
function deleteStaleData(context: AppContext, deletedUserIdHashes: Set<unknown>): RestoreResult {
  const { database, transactions } = context;
  const deletedUsers = database
    .select({ id: users.id })
    .from(users)
    .all()
    .filter((user) => deletedUserIdHashes.has(calculateSha256(user.id)));

  transactions.run(() => {
    deleteTransientRows(database);
    for (const user of deletedUsers) deleteAccount(context, user.id);
  });
  purgeAccounts(context);
  return { deletedAccountCount: deletedUsers.length };
}

async function stageBackup(
  backupPath: string,
  dependencies: RestoreDependencies,
): Promise<RestoreResult> {
  const { dataDirectory } = dependencies.config;
  accessDatabaseFile(backupPath, assertIntegrity);
  const deletedUserIdHashes = loadDeletedUserIdHashes(path.dirname(backupPath));
  await cp(backupPath, dataDirectory, { recursive: true, dereference: true });

  const database = openDatabase(dataDirectory);
  try {
    return deleteStaleData(createApp({ ...dependencies, database }).context, deletedUserIdHashes);
  } finally {
    database.$client.close();
  }
}

/** Fills the empty data directory from backupPath. A failure leaves no database there. */
export async function restoreBackup(
  backupPath: string,
  { config, ...dependencies }: RestoreDependencies,
): Promise<RestoreResult> {
  const { dataDirectory } = config;
  await mkdir(dataDirectory, { recursive: true, mode: 0o700 });
  await assertEmptyDirectory(dataDirectory);

  const stagingDirectory = path.join(dataDirectory, STAGING_DIRECTORY_NAME);
  const removeStagingDirectory = () => rm(stagingDirectory, { recursive: true, force: true });
  await removeStagingDirectory();
  try {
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
  }
}
