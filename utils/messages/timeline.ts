import type { Message } from '@/types/api.generated';

export type TimelineItem = Omit<Message, 'sequence'> & {
  /** Set while the message is in the write queue. */
  delivery?: 'queued' | 'refused';
};

/** Shows each viewing once, at its latest message. messages is ordered newest first. */
function collapseViewings(messages: Message[]): Message[] {
  const seenViewingIds = new Set<string>();
  let hasNewerSuggestion = false;
  return messages.flatMap((message) => {
    const { viewing, viewingAction } = message;
    if (!viewing) return message;
    // A replacement adds no message about the old viewing, whose cached state is therefore stale.
    const isReplaced = hasNewerSuggestion && viewing.state === 'suggested';
    if (viewingAction === 'suggested') hasNewerSuggestion = true;
    if (seenViewingIds.has(viewing.id)) return [];
    seenViewingIds.add(viewing.id);
    return isReplaced ? { ...message, viewing: { ...viewing, state: 'replaced' } } : message;
  });
}

/** Both arguments and the result are ordered newest first. */
export function createTimeline(messages: Message[], queuedItems: TimelineItem[]): TimelineItem[] {
  // The stream can deliver a message before the response that removes it from the queue.
  const sentIds = new Set(messages.map(({ id }) => id));
  return [...queuedItems.filter(({ id }) => !sentIds.has(id)), ...collapseViewings(messages)];
}
