import { onTestFinished, vi } from 'vitest';

/** Fakes the timers that the server sets until the test finishes. I/O stays real. */
export function installFakeTimers() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
}
