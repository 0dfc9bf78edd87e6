// SQLite reports IOERR_SHMSIZE when the disk has no space for the write-ahead log's index.
const DISK_FULL_CODE = /^(SQLITE_FULL|SQLITE_IOERR_SHMSIZE|ENOSPC|EDQUOT)$/;
const DATABASE_LOCKED_CODE = /^SQLITE_BUSY/;
const DATABASE_UNAVAILABLE_CODE = /^SQLITE_(BUSY|LOCKED|IOERR|READONLY|CANTOPEN)/;

/** Also checks the chain of causes, because Drizzle wraps the driver's error when it runs raw SQL. */
function hasErrorCode(error: unknown, codePattern: RegExp): boolean {
  if (!(error instanceof Error)) return false;
  if ('code' in error && codePattern.test(String(error.code))) return true;
  return hasErrorCode(error.cause, codePattern);
}

export function isDiskFullError(error: unknown): boolean {
  return hasErrorCode(error, DISK_FULL_CODE);
}

export function isDatabaseLockedError(error: unknown): boolean {
  return hasErrorCode(error, DATABASE_LOCKED_CODE);
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  return hasErrorCode(error, DATABASE_UNAVAILABLE_CODE);
}
