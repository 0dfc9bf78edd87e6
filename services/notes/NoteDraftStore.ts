import { ApiError } from '@/services/api/ApiErrors';
import type { ApiClient } from '@/services/api/ApiTypes';
import { HandlerSet } from '@/services/HandlerSet';
import type { UserStorage } from '@/services/storage/UserStorage';
import type { Note } from '@/types/api.generated';
import { getNoteError } from '@/utils/text/text-length';

const STORAGE_KEY = 'note-drafts';

export type NoteDraft = {
  text: string;
  /** True if the saved note had not loaded, so that text must extend it instead of replacing it. */
  shouldAppend: boolean;
};

type NoteDraftStoreOptions = {
  api: ApiClient;
  storage: Pick<UserStorage, 'getJson' | 'setJson'>;
  onSaved: (userId: string, note: Note) => Promise<void>;
};

/** Persists unsent notes, keyed by the userId of their subject, until the server has them. */
export class NoteDraftStore {
  private drafts = new Map<string, NoteDraft>();
  private readonly lockedUserIds = new Set<string>();
  private readonly changeHandlers = new HandlerSet();
  private sendQueue = Promise.resolve();

  constructor(private readonly options: NoteDraftStoreOptions) {}

  readonly subscribe = (handler: () => void) => this.changeHandlers.addHandler(handler);

  async loadDrafts(): Promise<void> {
    const storedDrafts = await this.options.storage.getJson<Record<string, NoteDraft>>(STORAGE_KEY);
    this.drafts = new Map([...Object.entries(storedDrafts ?? {}), ...this.drafts]);
    this.changeHandlers.callHandlers();
  }

  hasDrafts(): boolean {
    return this.drafts.size > 0;
  }

  getDraft(userId: string): NoteDraft | undefined {
    return this.drafts.get(userId);
  }

  setDraft(userId: string, draft: NoteDraft | undefined): void {
    if (draft) this.drafts.set(userId, draft);
    else this.drafts.delete(userId);
    void this.options.storage.setJson(STORAGE_KEY, Object.fromEntries(this.drafts));
    this.changeHandlers.callHandlers();
  }

  /** Keeps a draft unsent while it is edited. Returns the function that unlocks and sends it. */
  lockDraft(userId: string): () => void {
    this.lockedUserIds.add(userId);
    return () => {
      this.lockedUserIds.delete(userId);
      void this.sendDrafts();
    };
  }

  /** Requests run one at a time, so an older text cannot overwrite a newer one. */
  sendDrafts(): Promise<void> {
    for (const userId of this.drafts.keys()) {
      this.sendQueue = this.sendQueue
        .then(() => this.prependSavedText(userId))
        .then(() => this.sendDraft(userId))
        .catch((error: unknown) => {
          // The subject is blocked or deleted. After any other error the draft stays for a retry.
          if (error instanceof ApiError && error.code === 'PROFILE_NOT_FOUND')
            this.setDraft(userId, undefined);
        });
    }
    return this.sendQueue;
  }

  private async prependSavedText(userId: string): Promise<void> {
    if (!this.getUnlockedDraft(userId)?.shouldAppend) return;
    const note = await this.options.api.get('/notes/{userId}', { path: { userId } });
    const draft = this.getUnlockedDraft(userId);
    if (draft)
      this.setDraft(userId, { text: `${note.text}\n${draft.text}`.trim(), shouldAppend: false });
  }

  private async sendDraft(userId: string): Promise<void> {
    const { api, onSaved } = this.options;
    const draft = this.getUnlockedDraft(userId);
    if (!draft || draft.shouldAppend || getNoteError(draft.text)) return;

    const note = await api.put('/notes/{userId}', { path: { userId }, body: { text: draft.text } });
    await onSaved(userId, note);
    if (this.getDraft(userId) === draft) this.setDraft(userId, undefined);
  }

  private getUnlockedDraft(userId: string): NoteDraft | undefined {
    return this.lockedUserIds.has(userId) ? undefined : this.getDraft(userId);
  }
}
