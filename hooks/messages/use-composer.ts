import { useState } from 'react';
import { z } from 'zod';

import { useAdapters } from '@/hooks/app/use-adapters';
import { useStoredDraft } from '@/hooks/app/use-stored-draft';
import { useWriteQueue } from '@/hooks/app/use-write-queue';
import { messageWrite } from '@/hooks/messages/message-write';
import { useRequestPushPermission } from '@/hooks/notifications/use-push-permission';
import { TEXT_LENGTHS } from '@/server/src/shared/limits';
import { getTextLengthError, normalizeMessageText } from '@/server/src/shared/text';

const draftSchema = z.string();

export function getMessageDraftName(userId: string): string {
  return `message-${userId}`;
}

export function useComposer(userId: string, onSent: () => void) {
  const writeQueue = useWriteQueue();
  const { playHaptic } = useAdapters();
  const requestPushPermission = useRequestPushPermission();
  const draft = useStoredDraft(getMessageDraftName(userId), draftSchema);
  const [text, setText] = useState(draft.initialValue ?? '');
  const messageText = normalizeMessageText(text);
  const isEmpty = messageText === '';
  const error = isEmpty ? undefined : getTextLengthError(messageText, TEXT_LENGTHS.message);

  function changeText(newText: string) {
    setText(newText);
    if (newText) draft.saveDraft(newText);
    else draft.removeDraft();
  }

  function sendMessage() {
    if (error) return playHaptic('error');
    writeQueue.addWrite(messageWrite, { userId, text: messageText });
    changeText('');
    onSent();
    // A web RSVP and a matched pick lead here without an RSVP or a follow in the app.
    requestPushPermission();
  }

  return { text, isEmpty, error, changeText, sendMessage };
}
