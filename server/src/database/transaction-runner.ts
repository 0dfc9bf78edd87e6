import type { Database } from './connection';

/**
 * Runs synchronous write transactions. The process has one connection, so every query made inside
 * the callback belongs to the transaction.
 */
export class TransactionRunner {
  private commitCallbacks: (() => void)[] | null = null;

  constructor(private readonly database: Database) {}

  /** A nested call joins the open transaction. */
  run<Result>(callback: () => Result): Result {
    if (this.commitCallbacks) return callback();

    const commitCallbacks: (() => void)[] = [];
    this.commitCallbacks = commitCallbacks;
    let result: Result;
    try {
      // BEGIN IMMEDIATE acquires the write lock before the first read.
      result = this.database.$client.transaction(callback).immediate();
    } finally {
      this.commitCallbacks = null;
    }
    for (const commitCallback of commitCallbacks) commitCallback();
    return result;
  }

  /** Defers a side effect until the open transaction commits. A rollback discards it. */
  runAfterCommit(callback: () => void): void {
    if (!this.commitCallbacks) throw new Error('runAfterCommit requires an open transaction');
    this.commitCallbacks.push(callback);
  }
}
