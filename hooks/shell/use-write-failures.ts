import { useEffect, useEffectEvent, useState } from 'react';

import { clearUnfinishedWrites, listUnfinishedWriteNotices } from '@/hooks/app/unfinished-writes';
import { useSession } from '@/hooks/app/use-session';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { useWriteQueue } from '@/hooks/app/use-write-queue';
import { getErrorMessage, isOutcomeUnknown, isUnauthorized } from '@/services/api/ApiErrors';

/** The screen that sent a write may have closed by the time that its resend fails. */
export function useResendFailureToast(): void {
  const { unconfirmedWrites } = useSession();
  const showToast = useShowToast();
  const showFailure = useEffectEvent((error: unknown) => {
    if (isUnauthorized(error)) return;
    const prefix = isOutcomeUnknown(error) ? '' : 'Your last change didn’t go through. ';
    showToast(prefix + getErrorMessage(error), 'alert-circle');
  });
  useEffect(() => unconfirmedWrites.onFailure((error) => showFailure(error)), [unconfirmedWrites]);
}

/** Collects the distinct messages of abandoned writes and refused queued writes, oldest first. */
export function useWriteRefusals() {
  const writeQueue = useWriteQueue();
  const { draftStore } = useSession();
  const [messages, setMessages] = useState(() => listUnfinishedWriteNotices(draftStore));
  useEffect(() => clearUnfinishedWrites(draftStore), [draftStore]);
  useEffect(
    () =>
      writeQueue.onRefusal((message) =>
        setMessages((earlierMessages) => [...new Set([...earlierMessages, message])]),
      ),
    [writeQueue],
  );
  return { messages, dismissFirstMessage: () => setMessages(messages.slice(1)) };
}
