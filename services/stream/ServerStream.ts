import { HandlerSet, type Unsubscribe } from '@/services/HandlerSet';
import { connectStream } from '@/services/stream/StreamConnection';
import type { StreamMessage } from '@/types/api.generated';

/** The messages that the server sends while the app is open. */
export type ServerStream = {
  connect(token: string, onUnauthorized: () => void): Unsubscribe;
  /** A newer server can send a type that StreamMessage lacks, which handler must ignore. */
  onMessage(handler: (message: StreamMessage) => void): Unsubscribe;
};

export function createServerStream(apiUrl: string): ServerStream {
  const messageHandlers = new HandlerSet<StreamMessage>();
  const onMessage = (message: StreamMessage) => messageHandlers.callHandlers(message);
  return {
    connect: (token, onUnauthorized) => connectStream({ apiUrl, token, onMessage, onUnauthorized }),
    onMessage: (handler) => messageHandlers.addHandler(handler),
  };
}
