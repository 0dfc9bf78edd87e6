import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'housewarm/users/';

export const DRAFT_KEY_SUFFIX = '-draft';
export const WRITE_QUEUE_KEY = 'write-queue';
/** Version 1.0.0 stored unsent notes under this key. */
export const LEGACY_NOTE_DRAFTS_KEY = 'note-drafts';

function getKeyPrefix(userId: string): string {
  return `${KEY_PREFIX}${userId}/`;
}

/** True for what userId wrote and the server cannot send again. */
function isUnsentData(key: string, userId: string): boolean {
  return (
    key.startsWith(getKeyPrefix(userId)) &&
    [DRAFT_KEY_SUFFIX, WRITE_QUEUE_KEY, LEGACY_NOTE_DRAFTS_KEY].some((suffix) =>
      key.endsWith(suffix),
    )
  );
}

async function listUserKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

/** Removes every user's data, except the drafts and queued writes of the user id keepUnsentDataOf. */
export async function clearUserData({
  keepUnsentDataOf,
}: { keepUnsentDataOf?: string } = {}): Promise<void> {
  const userKeys = await listUserKeys();
  await AsyncStorage.multiRemove(
    userKeys.filter((key) => !keepUnsentDataOf || !isUnsentData(key, keepUnsentDataOf)),
  );
}

/** Removes every user's entry for key. */
export async function clearUserEntries(key: string): Promise<void> {
  const userKeys = await listUserKeys();
  await AsyncStorage.multiRemove(userKeys.filter((userKey) => userKey.endsWith(`/${key}`)));
}

/** The caches and drafts of one user. */
export class UserStorage {
  private readonly keyPrefix: string;
  private isClosed = false;

  constructor(userId: string) {
    this.keyPrefix = getKeyPrefix(userId);
  }

  async listKeys(): Promise<string[]> {
    return (await listUserKeys())
      .filter((key) => key.startsWith(this.keyPrefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(this.keyPrefix + key);
  }

  /** Returns undefined for a missing or unreadable entry, and removes one that is not JSON. */
  async getJson<Value>(key: string): Promise<Value | undefined> {
    const json = await this.getItem(key).catch(() => null);
    try {
      return json === null ? undefined : (JSON.parse(json) as Value);
    } catch {
      await this.removeItem(key);
      return undefined;
    }
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!this.isClosed) await AsyncStorage.setItem(this.keyPrefix + key, value);
  }

  setJson(key: string, value: unknown): Promise<void> {
    return this.setItem(key, JSON.stringify(value));
  }

  async removeItem(key: string): Promise<void> {
    if (!this.isClosed) await AsyncStorage.removeItem(this.keyPrefix + key);
  }

  /** Drops every later write, such as that of a response which arrives after sign-out. */
  close(): void {
    this.isClosed = true;
  }
}
