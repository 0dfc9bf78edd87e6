import { onlineManager } from '@tanstack/react-query';

import { HOUR_MS, SECOND_MS } from '@/server/src/shared/durations';
import { isOutcomeUnknown, UnknownOutcomeError } from '@/services/api/ApiErrors';
import { HandlerSet } from '@/services/HandlerSet';

/** The delay before each repeated attempt. An attempt also waits until the API is reachable. */
export const RESEND_DELAYS_MS = [0, 2 * SECOND_MS, 8 * SECOND_MS];
/** Shorter than the 3 days for which the server remembers an Idempotency-Key. */
export const RESEND_WINDOW_MS = 23 * HOUR_MS;

function waitUntilOnline(): Promise<void> {
  return new Promise((resolve) => {
    if (onlineManager.isOnline()) return resolve();
    const unsubscribe = onlineManager.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Repeats the writes of one session whose response was lost, until their outcome is known. */
export class UnconfirmedWrites {
  private writeCount = 0;
  private isClosed = false;
  private lastResend: Promise<unknown> = Promise.resolve();
  private readonly changeHandlers = new HandlerSet();
  private readonly failureHandlers = new HandlerSet<unknown>();

  readonly subscribe = (handler: () => void) => this.changeHandlers.addHandler(handler);

  readonly onFailure = (handler: (error: unknown) => void) =>
    this.failureHandlers.addHandler(handler);

  hasWrites(): boolean {
    return this.writeCount > 0;
  }

  /** sendWrite must use the Idempotency-Key of the first attempt. Writes are resent in order. */
  async resendWrite<Result>(sendWrite: () => Promise<Result>): Promise<Result> {
    const deadline = Date.now() + RESEND_WINDOW_MS;
    const resend = this.lastResend.then(() => this.repeatUntilAnswered(sendWrite, deadline));
    this.lastResend = resend.catch((error: unknown) => this.failureHandlers.callHandlers(error));
    this.setWriteCount(this.writeCount + 1);
    try {
      return await resend;
    } finally {
      this.setWriteCount(this.writeCount - 1);
    }
  }

  /** Abandons the writes. Their promises never settle, so no callback runs in the next session. */
  close(): void {
    this.isClosed = true;
  }

  private async repeatUntilAnswered<Result>(
    sendWrite: () => Promise<Result>,
    deadline: number,
  ): Promise<Result> {
    for (const delayMs of RESEND_DELAYS_MS) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      await waitUntilOnline();
      if (this.isClosed) return new Promise(() => {});
      if (Date.now() > deadline) break;
      try {
        return await sendWrite();
      } catch (error) {
        if (!isOutcomeUnknown(error)) throw error;
      }
    }
    throw new UnknownOutcomeError();
  }

  private setWriteCount(writeCount: number): void {
    this.writeCount = writeCount;
    this.changeHandlers.callHandlers();
  }
}
