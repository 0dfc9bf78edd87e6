import { randomUUID } from 'expo-crypto';

type Write = { method: string; url: string; body?: unknown };

/** A block removes follows, so /blocks and /follows count as one collection. */
function getCollectionName(url: string): string | undefined {
  const name = url.split('/')[1];
  return name === 'blocks' ? 'follows' : name;
}

/**
 * Gives a retried write the key of the attempt whose outcome is unknown. A different write to the
 * same collection, such as /events, is a new user action and discards that key.
 */
export class IdempotencyKeys {
  private readonly unconfirmedWrites = new Map<
    string | undefined,
    { fingerprint: string; key: string }
  >();
  private readonly uploadKeys = new WeakMap<FormData, string>();

  acquireKey(write: Write): string {
    // Form data has no JSON form, so an upload is identified by its FormData object.
    if (write.body instanceof FormData) {
      const uploadKey = this.uploadKeys.get(write.body) ?? randomUUID();
      this.uploadKeys.set(write.body, uploadKey);
      return uploadKey;
    }

    const fingerprint = JSON.stringify([write.method, write.url, write.body]);
    const previousWrite = this.unconfirmedWrites.get(getCollectionName(write.url));
    const key = previousWrite?.fingerprint === fingerprint ? previousWrite.key : randomUUID();
    this.unconfirmedWrites.set(getCollectionName(write.url), { fingerprint, key });
    return key;
  }

  /** Call it once the outcome of the write that used key is known. */
  releaseKey(key: string): void {
    for (const [collectionName, write] of this.unconfirmedWrites) {
      if (write.key === key) this.unconfirmedWrites.delete(collectionName);
    }
  }
}
