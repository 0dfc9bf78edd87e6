import { useState } from 'react';
import type { ZodType } from 'zod';

import { useSession } from '@/hooks/app/use-session';

/**
 * Keeps unfinished input across a restart and an expired session. initialValue is the draft at
 * mount, or undefined if none matches schema. name must not change while the caller is mounted.
 */
export function useStoredDraft<Value>(name: string, schema: ZodType<Value>) {
  const { draftStore } = useSession();
  const [draft] = useState(() => ({
    initialValue: schema.safeParse(draftStore.getDraft(name)).data,
    saveDraft: (value: Value) => draftStore.saveDraft(name, value),
    removeDraft: () => draftStore.removeDraft(name),
  }));
  return draft;
}
