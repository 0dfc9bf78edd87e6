import { onlineManager, replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { SECOND_MS } from '@/server/src/shared/durations';
import { ApiError, getErrorMessage, isTemporaryFailure } from '@/services/api/ApiErrors';
import type { ApiClient } from '@/services/api/ApiTypes';
import type { RecordCache } from '@/services/api/RecordCache';
import { HandlerSet, type Unsubscribe } from '@/services/HandlerSet';
import { storeQueriesNow } from '@/services/storage/QueryPersistence';
import { type UserStorage, WRITE_QUEUE_KEY } from '@/services/storage/UserStorage';
import {
  type QueuedWrite,
  queuedWriteSchema,
  type WriteKind,
} from '@/services/write-queue/WriteKind';

export const RETRY_INTERVAL_MS = 10 * SECOND_MS;

type WriteQueueOptions = {
  kinds: WriteKind<unknown>[];
  storage: UserStorage;
  recordCache: RecordCache;
  createApi: (idempotencyKey: string) => ApiClient;
  getTime: () => number;
};

type AnyWrite = QueuedWrite<unknown>;
type WritePredicate<Payload> = (write: QueuedWrite<Payload>) => boolean;

/** Stores the writes of one user, and sends each until the server accepts or refuses it. */
export class WriteQueue {
  private writes: AnyWrite[] = [];
  private isStarted = false;
  private readonly snapshotsByKindName = new Map<string, AnyWrite[]>();
  private readonly busyLanes = new Set<string>();
  private readonly pausedLanes = new Set<string>();
  private readonly changeHandlers = new HandlerSet();
  private readonly refusalHandlers = new HandlerSet<string>();

  constructor(private readonly options: WriteQueueOptions) {}

  readonly subscribe = (handler: () => void) => this.changeHandlers.addHandler(handler);

  /** handler receives the text for the user about each refused write that is not kept. */
  onRefusal(handler: (message: string) => void): Unsubscribe {
    return this.refusalHandlers.addHandler(handler);
  }

  /** Must finish before the queue is read or changed. */
  async loadWrites(): Promise<void> {
    const storedWrites = await this.options.storage.getJson(WRITE_QUEUE_KEY);
    const writes = z.array(queuedWriteSchema).safeParse(storedWrites).data ?? [];
    this.writes = writes.filter(({ kindName }) => this.findKind(kindName));
  }

  /** Sends now, on reconnection and every RETRY_INTERVAL_MS, until the result is called. */
  startSending(): Unsubscribe {
    const timer = setInterval(() => this.sendWrites(), RETRY_INTERVAL_MS);
    const unsubscribe = onlineManager.subscribe(() => this.sendWrites());
    this.isStarted = true;
    this.sendWrites();
    return () => {
      this.isStarted = false;
      clearInterval(timer);
      unsubscribe();
    };
  }

  hasWrites(): boolean {
    return this.writes.length > 0;
  }

  /** Lists the writes of kind, oldest first. It returns the same array until they change. */
  listWrites<Payload>({ name }: WriteKind<Payload>): QueuedWrite<Payload>[] {
    const writes = this.writes.filter((write) => write.kindName === name);
    const snapshot = replaceEqualDeep(this.snapshotsByKindName.get(name), writes);
    this.snapshotsByKindName.set(name, snapshot);
    return snapshot as QueuedWrite<Payload>[];
  }

  addWrite<Payload>(kind: WriteKind<Payload>, payload: Payload): QueuedWrite<Payload> {
    return this.replaceWrites(kind, () => false, payload);
  }

  /** Removes the writes of kind that match predicate, and adds payload at the end. */
  replaceWrites<Payload>(
    kind: WriteKind<Payload>,
    predicate: WritePredicate<Payload>,
    payload: Payload,
  ): QueuedWrite<Payload> {
    const write = {
      id: randomUUID(),
      kindName: this.getKind(kind.name).name,
      lane: kind.getLane(payload),
      occurredAt: new Date(this.options.getTime()).toISOString(),
      payload,
    };
    this.setWrites([...this.listOtherWrites(kind, predicate), write]);
    void this.sendLane(write.lane);
    return write;
  }

  /** The server may already have a removed write. To undo one, replace it with its opposite. */
  removeWrites<Payload>(kind: WriteKind<Payload>, predicate: WritePredicate<Payload>): void {
    this.setWrites(this.listOtherWrites(kind, predicate));
  }

  /** Sends a refused write again. */
  retryWrite(id: string): void {
    this.updateWrite(id, { refusal: undefined });
    this.sendWrites();
  }

  /** Starts no request for lane until the result is called. */
  pauseLane(lane: string): () => void {
    this.pausedLanes.add(lane);
    return () => {
      this.pausedLanes.delete(lane);
      void this.sendLane(lane);
    };
  }

  private findKind(kindName: string): WriteKind<unknown> | undefined {
    return this.options.kinds.find(({ name }) => name === kindName);
  }

  private getKind(kindName: string): WriteKind<unknown> {
    const kind = this.findKind(kindName);
    if (!kind) throw new Error(`WriteKind "${kindName}" is missing from WRITE_KINDS`);
    return kind;
  }

  private listOtherWrites<Payload>(kind: WriteKind<Payload>, predicate: WritePredicate<Payload>) {
    return this.writes.filter(
      (write) => write.kindName !== kind.name || !predicate(write as QueuedWrite<Payload>),
    );
  }

  private updateWrite(id: string, fields: Partial<AnyWrite>): void {
    this.setWrites(this.writes.map((write) => (write.id === id ? { ...write, ...fields } : write)));
  }

  private removeWrite(id: string): void {
    this.setWrites(this.writes.filter((write) => write.id !== id));
  }

  private setWrites(writes: AnyWrite[]): void {
    this.writes = writes;
    void this.options.storage.setJson(WRITE_QUEUE_KEY, writes);
    this.changeHandlers.callHandlers();
  }

  private sendWrites(): void {
    for (const { lane } of this.writes) void this.sendLane(lane);
  }

  private findNextWrite(lane: string): AnyWrite | undefined {
    if (!this.isStarted || !onlineManager.isOnline() || this.pausedLanes.has(lane)) return;
    return this.writes.find((write) => write.lane === lane && !write.refusal);
  }

  private async sendLane(lane: string): Promise<void> {
    if (this.busyLanes.has(lane)) return;
    this.busyLanes.add(lane);
    for (let write = this.findNextWrite(lane); write; write = this.findNextWrite(lane)) {
      try {
        await this.sendWrite(write);
      } catch (error) {
        if (isTemporaryFailure(error)) break;
        this.handleRefusal(write, error);
      }
    }
    this.busyLanes.delete(lane);
  }

  private async sendWrite(write: AnyWrite): Promise<void> {
    const { createApi, recordCache, storage } = this.options;
    await this.getKind(write.kindName).send(write, {
      api: createApi(write.id),
      recordCache,
      replacePayload: (payload) => this.updateWrite(write.id, { id: randomUUID(), payload }),
    });
    // After a crash, storage holds either the write or its result. A full disk is not a refusal.
    await storeQueriesNow(recordCache.queryClient, storage).catch(() => undefined);
    this.removeWrite(write.id);
  }

  private handleRefusal({ id, kindName, payload }: AnyWrite, error: unknown): void {
    // The user has replaced or removed the write since it was sent.
    if (!this.writes.some((write) => write.id === id)) return;
    const kind = this.getKind(kindName);
    const message = getErrorMessage(error);
    if (kind.shouldKeepRefused?.(error)) {
      const code = error instanceof ApiError ? error.code : undefined;
      this.updateWrite(id, { refusal: { code, message } });
    } else {
      this.removeWrite(id);
      this.refusalHandlers.callHandlers(`${kind.describeRefusal(payload)} ${message}`);
    }
  }
}
