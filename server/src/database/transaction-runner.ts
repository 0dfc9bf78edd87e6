import type { Transaction } from 'better-sqlite3';
import type { Logger } from 'pino';

import { isDatabaseUnavailableError, isDiskFullError } from '../lib/storage-errors';
import type { Database } from './connection';

/**
 * Runs synchronous write transactions. The process has one connection, so every query made inside
 * the callback belongs to the transaction.
 */
export class TransactionRunner {
  private readonly transaction: Transaction<(callback: () => unknown) => unknown>;
  private commitCallbacks: (() => void)[] | null = null;

  constructor(
    private readonly database: Database,
    private readonly logger: Logger,
  ) {
    this.transaction = database.$client.transaction((callback: () => unknown) => callback());
  }

  /** A nested call joins the open transaction. */
  run<Result>(callback: () => Result): Result {
    if (this.commitCallbacks) return callback();

    const commitCallbacks: (() => void)[] = [];
    this.commitCallbacks = commitCallbacks;
    let result: Result;
    try {
      // BEGIN IMMEDIATE acquires the write lock before the first read.
      result = this.transaction.immediate(callback) as Result;
    } finally {
      this.commitCallbacks = null;
    }
    for (const commitCallback of commitCallbacks) this.runCommitCallback(commitCallback);
    return result;
  }

  /**
   * Runs one row of a batch in a savepoint of the open transaction. An error rolls back only that
   * row, and is logged. A storage error affects every row, and is thrown.
   */
  runIsolated(processRow: () => void): void {
    const { commitCallbacks } = this;
    if (!commitCallbacks) throw new Error('runIsolated requires an open transaction');
    const callbackCount = commitCallbacks.length;
    try {
      this.transaction(processRow);
    } catch (error) {
      if (isDiskFullError(error) || isDatabaseUnavailableError(error)) throw error;
      // Some errors make SQLite roll back the whole transaction, and the earlier rows with it.
      if (!this.database.$client.inTransaction) throw error;
      commitCallbacks.splice(callbackCount);
      this.logger.error({ err: error }, 'job failed');
    }
  }

  /** Defers a side effect until the open transaction commits. A rollback discards it. */
  runAfterCommit(callback: () => void): void {
    if (!this.commitCallbacks) throw new Error('runAfterCommit requires an open transaction');
    this.commitCallbacks.push(callback);
  }

  /** The write is already committed, so an error in callback must not fail the request. */
  private runCommitCallback(callback: () => void): void {
    try {
      callback();
    } catch (error) {
      this.logger.error({ err: error }, 'post-commit callback failed');
    }
  }
}
