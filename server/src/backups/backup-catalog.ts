import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { formatTimestamp } from '../lib/clock';
import { DAY_MS } from '../shared/durations';

// The privacy policy promises erasure from backups within 30 days. A daily run removes a backup
// by day 29, which leaves one day for a missed run.
const BACKUP_RETENTION_MS = 28 * DAY_MS;

/** Marks a backup that is being written, whose command was killed, or that lacks photos. */
export const PARTIAL_SUFFIX = '.partial';

const BACKUP_NAME_PATTERN = /^housewarm-(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d)Z$/;

export type Backup = { path: string; createdAt: number; isComplete: boolean };

/** The name holds the UTC time, such as housewarm-2027-01-08T031500Z. */
export function getBackupPath(backupDirectory: string, createdAt: number): string {
  const timestamp = formatTimestamp(createdAt).replace(/:|\.\d+/g, '');
  return path.join(backupDirectory, `housewarm-${timestamp}`);
}

/** Newest first. Ignores every entry of backupDirectory that getBackupPath did not name. */
export function listBackups(backupDirectory: string): Backup[] {
  return readdirSync(backupDirectory)
    .flatMap((name) => {
      const match = BACKUP_NAME_PATTERN.exec(path.basename(name, PARTIAL_SUFFIX));
      if (!match) return [];
      const [, date, hours, minutes, seconds] = match;
      return {
        path: path.join(backupDirectory, name),
        createdAt: Date.parse(`${date}T${hours}:${minutes}:${seconds}Z`),
        isComplete: !name.endsWith(PARTIAL_SUFFIX),
      };
    })
    .sort((first, second) => second.createdAt - first.createdAt);
}

/** The backups beside backupPath that are newer than it, newest first, partial ones included. */
export function listLaterBackupPaths(backupPath: string): string[] {
  const backupPaths = listBackups(path.dirname(backupPath)).map((backup) => backup.path);
  if (!backupPaths.includes(backupPath)) {
    throw new Error(
      `${backupPath} must be named for its UTC time, like housewarm-2027-01-08T031500Z`,
    );
  }
  return backupPaths.slice(0, backupPaths.indexOf(backupPath));
}

export function deleteExpiredBackups(backupDirectory: string, now: number): void {
  for (const backup of listBackups(backupDirectory)) {
    if (now - backup.createdAt >= BACKUP_RETENTION_MS) rmSync(backup.path, { recursive: true });
  }
}
