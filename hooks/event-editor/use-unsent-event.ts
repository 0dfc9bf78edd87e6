import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useRecordCache } from '@/hooks/app/use-record-cache';
import { useStoredDraft } from '@/hooks/app/use-stored-draft';
import { unsentEventSchema } from '@/utils/event-editor/event-form-schema';
import type { EventFormValues } from '@/utils/event-editor/event-form-values';

/**
 * Keeps a new event on the phone until the server has it. Its id is stored too, so a creation that
 * is repeated after a restart makes no second event.
 */
export function useUnsentEvent(sourceEventId = 'blank') {
  const recordCache = useRecordCache();
  const { initialValue, saveDraft, removeDraft } = useStoredDraft(
    `new-event-${sourceEventId}`,
    unsentEventSchema,
  );
  const [unsentEvent] = useState(() => {
    const restoredEvent =
      initialValue && !recordCache.findEvent(initialValue.id) ? initialValue : undefined;
    const id = restoredEvent?.id ?? randomUUID();
    return {
      id,
      restoredValues: restoredEvent?.values,
      storeValues: (values: EventFormValues) => saveDraft({ id, values }),
      removeValues: removeDraft,
    };
  });
  return unsentEvent;
}

export type UnsentEvent = ReturnType<typeof useUnsentEvent>;
