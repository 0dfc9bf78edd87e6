import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';

import { useAdapters } from '@/hooks/app/use-adapters';
import { useRecordCache } from '@/hooks/app/use-record-cache';
import { useApi } from '@/hooks/app/use-session';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { useStoredDraft } from '@/hooks/app/use-stored-draft';
import { cacheSavedEvent } from '@/hooks/events/event-cache';
import { TEXT_LENGTHS } from '@/server/src/shared/limits';
import { getTextLengthError, normalizeMultilineText } from '@/server/src/shared/text';
import type { Event } from '@/types/api.generated';

function getTextError(text: string, event: Event): string | undefined {
  // A draft outlasts a message whose response was lost before a restart.
  if (text === event.hostMessages?.[0]?.text) return 'You’ve already sent this one.';
  return getTextLengthError(text, TEXT_LENGTHS.hostMessage);
}

/** The text is a stored draft, so closing the sheet or the app loses nothing. */
export function useHostMessageForm(event: Event, onSent: () => void) {
  const api = useApi();
  const recordCache = useRecordCache();
  const { playHaptic } = useAdapters();
  const showToast = useShowToast();
  const draft = useStoredDraft(`hostMessage/${event.id}`, z.string());
  const [text, setText] = useState(draft.initialValue ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const mutationKey = ['sendHostMessage', event.id];
  // This also counts the request of a sheet that was closed while it was sending.
  const isSending = useIsMutating({ mutationKey }) > 0;
  const normalizedText = normalizeMultilineText(text);
  const textError = getTextError(normalizedText, event);

  const { mutate, error, isSuccess } = useMutation({
    mutationKey,
    mutationFn: (body: { text: string }) =>
      api.post('/events/{id}/host-messages', { path: { id: event.id }, body }),
    onSuccess(savedEvent) {
      draft.removeDraft();
      cacheSavedEvent(recordCache, savedEvent);
      playHaptic('success');
      showToast('Message sent.');
    },
  });

  function changeText(nextText: string) {
    setText(nextText);
    if (nextText === '') draft.removeDraft();
    else draft.saveDraft(nextText);
  }

  function submitMessage() {
    setIsSubmitted(true);
    if (textError) playHaptic('error');
    else mutate({ text: normalizedText }, { onSuccess: onSent });
  }

  const showsTextError = (isSubmitted || normalizedText !== '') && !isSending && !isSuccess;
  return {
    text,
    changeText,
    textError: showsTextError ? textError : undefined,
    submitMessage,
    isSending,
    requestError: error,
  };
}
