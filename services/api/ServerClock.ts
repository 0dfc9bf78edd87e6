import { HandlerSet } from '@/services/HandlerSet';
import type { UserStorage } from '@/services/storage/UserStorage';

const OFFSET_KEY = 'server-clock-offset';

/** The server read serverTime between sentAt and receivedAt, which are by the phone's clock. */
export type ClockSample = { serverTime: number; sentAt: number; receivedAt: number };

/** Tracks and stores the server's clock minus the phone's. */
export class ServerClock {
  private offsetMs: number | undefined;
  private readonly changeHandlers = new HandlerSet();

  constructor(private readonly storage: UserStorage) {}

  readonly subscribe = (handler: () => void) => this.changeHandlers.addHandler(handler);

  getOffsetMs(): number {
    return this.offsetMs ?? 0;
  }

  getTime(): number {
    return Date.now() + this.getOffsetMs();
  }

  async restoreOffset(): Promise<void> {
    const storedOffsetMs = await this.storage.getJson(OFFSET_KEY);
    if (typeof storedOffsetMs === 'number') this.setOffset(this.offsetMs ?? storedOffsetMs);
  }

  /**
   * Moves the offset by the least amount that agrees with the sample. A slow request allows a wide
   * range of offsets, so it leaves a correct one unchanged.
   */
  addSample({ serverTime, sentAt, receivedAt }: ClockSample): void {
    const minOffsetMs = serverTime - receivedAt;
    const maxOffsetMs = serverTime - sentAt;
    this.setOffset(Math.min(Math.max(this.getOffsetMs(), minOffsetMs), maxOffsetMs));
  }

  private setOffset(offsetMs: number): void {
    if (offsetMs === this.offsetMs) return;
    this.offsetMs = offsetMs;
    void this.storage.setJson(OFFSET_KEY, offsetMs);
    this.changeHandlers.callHandlers();
  }
}
