import { randomUUID } from 'node:crypto';

import type { AppContext } from '../../src/features/app-context';
import { appendMessage } from '../../src/features/messages/message-delivery';

type HistoryOptions = { senderId: string; recipientId: string; messageCount: number };

/** Creates a history that the rate limit would take minutes to allow. */
export function appendNumberedMessages(
  context: AppContext,
  { messageCount, ...userIds }: HistoryOptions,
): void {
  for (let number = 1; number <= messageCount; number++) {
    const text = `Sample message ${number}`;
    appendMessage(context, {
      ...userIds,
      id: randomUUID(),
      text,
      viewing: null,
      viewingAction: null,
    });
  }
}
