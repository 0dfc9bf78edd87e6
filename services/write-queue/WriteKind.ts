import { z } from 'zod';

import type { ApiClient } from '@/services/api/ApiTypes';
import type { RecordCache } from '@/services/api/RecordCache';

export const queuedWriteSchema = z.object({
  /** A UUID. It is the Idempotency-Key of every attempt, and can serve as the record's client id. */
  id: z.string(),
  kindName: z.string(),
  lane: z.string(),
  /** When the user acted, by the server's clock, as an ISO 8601 timestamp. */
  occurredAt: z.string(),
  payload: z.unknown(),
  /** Set on a write that was refused and kept. It is not sent again until retryWrite. */
  refusal: z.object({ code: z.string().optional(), message: z.string() }).optional(),
});

export type QueuedWrite<Payload> = z.infer<typeof queuedWriteSchema> & { payload: Payload };

type WriteContext<Payload> = {
  /** Sends the write's id as the Idempotency-Key. */
  api: ApiClient;
  recordCache: RecordCache;
  /** Gives the write a new payload and id at the same position, if it is still queued. */
  replacePayload(payload: Payload): void;
};

/** One kind of write that can wait on the phone. List it in hooks/shell/write-kinds.ts. */
export type WriteKind<Payload> = {
  /** Stored with each write, as the JSON of Payload is, so later versions must accept both. */
  name: string;
  /** Writes of one lane are sent one at a time, in order, whatever their kind. */
  getLane(payload: Payload): string;
  /** Sends at most one write request, the same on every attempt, and caches its result. */
  send(write: QueuedWrite<Payload>, context: WriteContext<Payload>): Promise<unknown>;
  /** Returns the notice's first sentence, such as "Sam wasn’t checked in." The reason follows. */
  describeRefusal(payload: Payload): string;
  /** If true, the write stays with its refusal for the screen to show, without that notice. */
  shouldKeepRefused?(error: unknown): boolean;
};
