import type { WebSocket } from 'ws';

const MAX_SOCKETS_PER_USER = 5;
const MAX_BUFFERED_BYTES = 64 * 1024;

export function sendJson(socket: WebSocket, message: unknown): void {
  // A peer that stopped reading is disconnected, which bounds the memory of its send buffer.
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

type Subscriber<Message> = { socket: WebSocket; sendMessage(message: Message): void };

/** The authenticated WebSocket connections, by user id. */
export class SocketRegistry<Message> {
  private readonly subscribersByUserId = new Map<string, Subscriber<Message>[]>();
  /** One entry for each open interval of sendCoalesced: whether its message was repeated. */
  private readonly isRepeatedByKey = new Map<string, boolean>();

  /** Disconnects the oldest socket of a user who exceeds MAX_SOCKETS_PER_USER. */
  addSubscriber(userId: string, subscriber: Subscriber<Message>): void {
    const subscribers = [...this.getSubscribers(userId), subscriber];
    if (subscribers.length > MAX_SOCKETS_PER_USER) subscribers.shift()?.socket.terminate();
    this.subscribersByUserId.set(userId, subscribers);
    subscriber.socket.once('close', () => this.removeSubscriber(userId, subscriber));
  }

  isConnected(userId: string): boolean {
    return this.subscribersByUserId.has(userId);
  }

  sendToUser(userId: string, message: Message): void {
    for (const subscriber of this.getSubscribers(userId)) subscriber.sendMessage(message);
  }

  /** Sends message at once. Equal messages within intervalMs become one, at the interval's end. */
  sendCoalesced(userId: string, message: Message, intervalMs: number): void {
    if (!this.isConnected(userId)) return;
    const key = JSON.stringify([userId, message]);
    const isRepeated = this.isRepeatedByKey.has(key);
    this.isRepeatedByKey.set(key, isRepeated);
    if (isRepeated) return;

    this.sendToUser(userId, message);
    setTimeout(() => {
      const wasRepeated = this.isRepeatedByKey.get(key);
      this.isRepeatedByKey.delete(key);
      if (wasRepeated) this.sendCoalesced(userId, message, intervalMs);
    }, intervalMs).unref();
  }

  private getSubscribers(userId: string): Subscriber<Message>[] {
    return this.subscribersByUserId.get(userId) ?? [];
  }

  private removeSubscriber(userId: string, subscriber: Subscriber<Message>): void {
    const remaining = this.getSubscribers(userId).filter((other) => other !== subscriber);
    if (remaining.length > 0) this.subscribersByUserId.set(userId, remaining);
    else this.subscribersByUserId.delete(userId);
  }
}
