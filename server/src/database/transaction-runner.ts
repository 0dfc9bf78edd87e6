import type { Transaction } from 'better-sqlite3';
import type { Logger } from 'pino';

import type { Database } from './connection';

/**
 * Runs synchronous write transactions. The process has one connection, so every query made inside
 * the callback belongs to the transaction.
 */
export class TransactionRunner {
  private readonly transaction: Transaction<(callback: () => unknown) => unknown>;
  private commitCallbacks: (() => void)[] | null = null;

  constructor(
    database: Database,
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
