import type { Message } from '@/types/api.generated';

// Every list of messages is ordered newest first.

/** A message in a later list replaces one of the same sequence in an earlier list. */
export function mergeMessages(...messageLists: Message[][]): Message[] {
  const messagesBySequence = new Map(
    messageLists.flat().map((message) => [message.sequence, message]),
  );
  return [...messagesBySequence.values()].sort((first, second) => second.sequence - first.sequence);
}

/** Returns the newest message that has no gap in sequence anywhere below it. */
export function findLastContiguousMessage(messages: Message[]): Message | undefined {
  const oldestSequence = messages.at(-1)?.sequence ?? 0;
  return messages.find(
    ({ sequence }, index) => sequence - oldestSequence === messages.length - 1 - index,
  );
}
