import { HandlerSet } from '@/services/HandlerSet';
import { DRAFT_KEY_SUFFIX, type UserStorage } from '@/services/storage/UserStorage';

/** The unfinished input of one user. After loadDrafts, reads are synchronous. */
export class DraftStore {
  private readonly draftsByKey = new Map<string, unknown>();
  private readonly changeHandlers = new HandlerSet();

  constructor(private readonly storage: UserStorage) {}

  readonly subscribe = (handler: () => void) => this.changeHandlers.addHandler(handler);

  async loadDrafts(): Promise<void> {
    const keys = (await this.storage.listKeys()).filter((key) => key.endsWith(DRAFT_KEY_SUFFIX));
    await Promise.all(
      keys.map(async (key) => this.draftsByKey.set(key, await this.storage.getJson(key))),
    );
  }

  getDraft(name: string): unknown {
    return this.draftsByKey.get(name + DRAFT_KEY_SUFFIX);
  }

  saveDraft(name: string, value: unknown): void {
    this.draftsByKey.set(name + DRAFT_KEY_SUFFIX, value);
    void this.storage.setJson(name + DRAFT_KEY_SUFFIX, value);
    this.changeHandlers.callHandlers();
  }

  removeDraft(name: string): void {
    this.draftsByKey.delete(name + DRAFT_KEY_SUFFIX);
    void this.storage.removeItem(name + DRAFT_KEY_SUFFIX);
    this.changeHandlers.callHandlers();
  }
}
