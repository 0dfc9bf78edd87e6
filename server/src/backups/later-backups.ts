import { chmod, copyFile, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { type Database, DATABASE_FILE_NAME, openDatabase } from '../database/connection';
import type { AppContext } from '../features/app-context';
import { isDiskFullError } from '../lib/storage-errors';
import { USER_DATA_DECLARATIONS } from '../user-data/declarations';
import { accessDatabaseFile, assertHasSchema, assertIntegrity } from './database-file';

const RESTORE_RULES = USER_DATA_DECLARATIONS.flatMap(({ restoreRules = {} }) =>
  Object.entries(restoreRules),
);

export type MergeResult = {
  /** The number of changes that each rule made, by the rule's name. */
  counts: Record<string, number>;
  damagedBackups: { path: string; reason: string }[];
};

/** Creates outputDirectory. The copy is writable even if the backup is read-only. */
export async function copyDatabaseFile(backupPath: string, outputDirectory: string): Promise<void> {
  const outputPath = path.join(outputDirectory, DATABASE_FILE_NAME);
  await mkdir(outputDirectory);
  await copyFile(path.join(backupPath, DATABASE_FILE_NAME), outputPath);
  await chmod(outputPath, 0o644);
}

/** A damaged table fails only the rules that read it. The first error is thrown after the last rule. */
function applyRules(context: AppContext, laterDatabase: Database, { counts }: MergeResult): void {
  const errors: unknown[] = [];
  for (const [name, applyRule] of RESTORE_RULES) {
    try {
      const changeCount = context.transactions.run(() => applyRule(context, laterDatabase));
      counts[name] = (counts[name] ?? 0) + changeCount;
    } catch (error) {
      if (isDiskFullError(error)) throw error;
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

/** The rules read a migrated copy of each backup in scratchDirectory, so any release's will do. */
export async function mergeLaterBackups(
  context: AppContext,
  backupPaths: string[],
  scratchDirectory: string,
): Promise<MergeResult> {
  const counts = Object.fromEntries(RESTORE_RULES.map(([name]) => [name, 0]));
  const result: MergeResult = { counts, damagedBackups: [] };
  for (const backupPath of backupPaths) {
    let laterDatabase: Database | undefined;
    try {
      await copyDatabaseFile(backupPath, scratchDirectory);
      accessDatabaseFile(scratchDirectory, assertHasSchema);
      laterDatabase = openDatabase(scratchDirectory);
      applyRules(context, laterDatabase, result);
      assertIntegrity(laterDatabase);
    } catch (error) {
      if (isDiskFullError(error)) throw error;
      const { cause = error } = error as Error;
      result.damagedBackups.push({ path: backupPath, reason: String(cause) });
    } finally {
      laterDatabase?.$client.close();
      await rm(scratchDirectory, { recursive: true, force: true });
    }
  }
  return result;
}
