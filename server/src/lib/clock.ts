export type Clock = {
  /** Milliseconds since the Unix epoch. */
  now(): number;
};

export const systemClock: Clock = { now: () => Date.now() };

export function formatTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
