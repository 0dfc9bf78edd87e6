import type { DraftStore } from '@/services/storage/DraftStore';

const NOTICES = {
  unconfirmedWrite: 'Your last change may not have been saved. Please check it.',
  roomUpload: 'A photo of your room may not have been added. Please check Your room.',
};

/** Stores a flag that outlasts a restart or an expired session, which both abandon the write. */
export function setWriteUnfinished(
  draftStore: DraftStore,
  name: keyof typeof NOTICES,
  isUnfinished: boolean,
): void {
  if (!isUnfinished) draftStore.removeDraft(name);
  else if (!draftStore.getDraft(name)) draftStore.saveDraft(name, true);
}

export function listUnfinishedWriteNotices(draftStore: DraftStore): string[] {
  return Object.entries(NOTICES).flatMap(([name, text]) => (draftStore.getDraft(name) ? text : []));
}

export function clearUnfinishedWrites(draftStore: DraftStore): void {
  for (const name of Object.keys(NOTICES)) draftStore.removeDraft(name);
}
