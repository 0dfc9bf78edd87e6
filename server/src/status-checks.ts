import { existsSync, readdirSync, statfsSync, statSync } from 'node:fs';
import path from 'node:path';

import { isNull } from 'drizzle-orm';

import { type Backup, listBackups } from './backups/backup-catalog';
import { accessDatabaseFile } from './backups/database-file';
import { DATABASE_FILE_NAME } from './database/connection';
import { reports } from './database/schema/connections';
import type { AppContext } from './features/app-context';
import { getMailStatus } from './features/mail/mail-status';
import type { Clock } from './lib/clock';
import { HOUR_MS, MINUTE_MS } from './shared/durations';

const MEGABYTE = 1_000_000;
const DISK_RESERVE_BYTES = 500 * MEGABYTE;
// A daily backup, a daylight saving change and the duration of the run.
const MAX_BACKUP_AGE_MS = 26 * HOUR_MS;

type StatusCheck = { name: string; summary: string; needsAttention: boolean };
type StatusOptions = { dataDirectory: string; backupDirectory: string; clock: Clock };
type DatabaseContext = Pick<AppContext, 'database' | 'clock'>;

function formatAge(ageMs: number): string {
  return ageMs < HOUR_MS
    ? `${Math.floor(ageMs / MINUTE_MS)} min ago`
    : `${Math.floor(ageMs / HOUR_MS)} h ago`;
}

function formatMegabytes(byteCount: number): string {
  return `${Math.floor(byteCount / MEGABYTE).toLocaleString('en-US')} MB`;
}

function calculateDirectoryBytes(directory: string): number {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).reduce(
    (byteCount, name) => byteCount + statSync(path.join(directory, name)).size,
    0,
  );
}

function checkMail(context: DatabaseContext): StatusCheck {
  const { oldestQueuedAgeMs, lastFailure, needsAttention, ...status } = getMailStatus(context);
  const parts = [`${status.queuedCount} queued, ${status.retryingCount} of them retrying`];
  if (oldestQueuedAgeMs !== null) parts.push(`oldest queued ${formatAge(oldestQueuedAgeMs)}`);
  parts.push(`${status.droppedCount} dropped and ${status.rejectedCount} rejected in 24 h`);
  if (status.isSmtpUnavailable) parts.push('SMTP unavailable');
  if (lastFailure) {
    const codes = [lastFailure.code, lastFailure.responseCode].filter(Boolean);
    parts.push(
      ['last failure', ...codes, formatAge(context.clock.now() - lastFailure.at)].join(' '),
    );
  }
  return { name: 'Mail', summary: parts.join('; '), needsAttention };
}

function checkReports({ database, clock }: DatabaseContext): StatusCheck {
  const openReports = database
    .select({ createdAt: reports.createdAt })
    .from(reports)
    .where(isNull(reports.closedAt))
    .orderBy(reports.createdAt)
    .all();
  const [oldestReport] = openReports;
  const parts = [`${openReports.length} open`];
  if (oldestReport) parts.push(`oldest filed ${formatAge(clock.now() - oldestReport.createdAt)}`);
  return { name: 'Reports', summary: parts.join('; '), needsAttention: openReports.length > 0 };
}

function checkBackup(lastBackup: Backup | undefined, options: StatusOptions): StatusCheck {
  const name = 'Last backup';
  if (!lastBackup) {
    return { name, summary: `none in ${options.backupDirectory}`, needsAttention: true };
  }
  const ageMs = options.clock.now() - lastBackup.createdAt;
  return { name, summary: formatAge(ageMs), needsAttention: ageMs > MAX_BACKUP_AGE_MS };
}

/** workingBytes is the most that one operation writes to directory. */
function checkDisk(name: string, directory: string, workingBytes: number): StatusCheck {
  const { bavail, bsize } = statfsSync(directory);
  const freeBytes = bavail * bsize;
  const requiredBytes = workingBytes + DISK_RESERVE_BYTES;
  const summary = `${formatMegabytes(freeBytes)} free, ${formatMegabytes(requiredBytes)} required`;
  return { name, summary, needsAttention: freeBytes < requiredBytes };
}

/** Only reads, so it works beside the server and while a console holds the write lock. */
export function runStatusChecks(options: StatusOptions): StatusCheck[] {
  const { dataDirectory, backupDirectory, clock } = options;
  const backups = existsSync(backupDirectory) ? listBackups(backupDirectory) : [];
  const lastBackup = backups.find((backup) => backup.isComplete);
  const checks = accessDatabaseFile(dataDirectory, (database) => [
    checkMail({ database, clock }),
    checkReports({ database, clock }),
  ]);

  // VACUUM writes one temporary copy of the database and one journal.
  const vacuumBytes = 2 * statSync(path.join(dataDirectory, DATABASE_FILE_NAME)).size;
  checks.push(checkBackup(lastBackup, options), checkDisk('Data disk', dataDirectory, vacuumBytes));
  if (lastBackup) {
    const backupBytes = calculateDirectoryBytes(lastBackup.path);
    checks.push(checkDisk('Backup disk', backupDirectory, backupBytes + vacuumBytes));
  }
  return checks;
}
