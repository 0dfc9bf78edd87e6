import { HandlerSet } from '@/services/HandlerSet';
import type { ServerStream } from '@/services/stream/ServerStream';
import type { StreamMessage } from '@/types/api.generated';

/** Opens no socket. Tests deliver messages through its emit methods. */
export class FakeServerStream implements ServerStream {
  private readonly messageHandlers = new HandlerSet<StreamMessage>();
  private onUnauthorized: (() => void) | undefined;

  isConnected(): boolean {
    return this.onUnauthorized !== undefined;
  }

  connect(_token: string, onUnauthorized: () => void) {
    this.onUnauthorized = onUnauthorized;
    return () => (this.onUnauthorized = undefined);
  }

  onMessage(handler: (message: StreamMessage) => void) {
    return this.messageHandlers.addHandler(handler);
  }

  emitMessage(message: StreamMessage): void {
    this.messageHandlers.callHandlers(message);
  }

  emitUnauthorized(): void {
    this.onUnauthorized?.();
  }
}
