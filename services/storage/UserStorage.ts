import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'housewarm/users/';

async function listUserKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

/** Removes the stored data of every user. */
export async function clearUserData(): Promise<void> {
  await AsyncStorage.multiRemove(await listUserKeys());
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
    this.keyPrefix = `${KEY_PREFIX}${userId}/`;
  }

  getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(this.keyPrefix + key);
  }

  /** Returns undefined for a missing or unreadable entry. */
  async getJson<Value>(key: string): Promise<Value | undefined> {
    try {
      const json = await this.getItem(key);
      return json === null ? undefined : (JSON.parse(json) as Value);
    } catch {
      return undefined;
    }
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!this.isClosed) await AsyncStorage.setItem(this.keyPrefix + key, value);
  }

  setJson(key: string, value: unknown): Promise<void> {
    return this.setItem(key, JSON.stringify(value));
  }

  removeItem(key: string): Promise<void> {
    return AsyncStorage.removeItem(this.keyPrefix + key);
  }

  /** Drops every later write, such as that of a response which arrives after sign-out. */
  close(): void {
    this.isClosed = true;
  }
}
