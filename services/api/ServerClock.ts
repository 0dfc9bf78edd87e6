import { SECOND_MS } from '@/server/src/shared/durations';
import { HandlerSet } from '@/services/HandlerSet';

// The Date header is rounded down to a second, and arrives after the network's delay.
const OFFSET_TOLERANCE_MS = 5 * SECOND_MS;

/** Tracks the server's clock minus the phone's. The offset is 0 until a response arrives. */
export class ServerClock {
  private offsetMs = 0;
  private readonly changeHandlers = new HandlerSet();

  readonly subscribe = (handler: () => void) => this.changeHandlers.addHandler(handler);

  getOffsetMs(): number {
    return this.offsetMs;
  }

  getTime(): number {
    return Date.now() + this.offsetMs;
  }

  setTime(serverTime: number): void {
    if (Math.abs(serverTime - this.getTime()) <= OFFSET_TOLERANCE_MS) return;
    this.offsetMs = serverTime - Date.now();
    this.changeHandlers.callHandlers();
  }
}
