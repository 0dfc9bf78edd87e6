import { getViewingNoun } from '@/server/src/shared/viewings';
import type { Conversation, Message } from '@/types/api.generated';
import { type ClockSettings, formatDate, formatTime } from '@/utils/time/format-time';
import { countCalendarDays } from '@/utils/time/zoned-time';

const DAYS_PER_WEEK = 7;

/** "Today", "Yesterday", "Monday" or "Jan 8". */
export function formatMessageDay(createdAt: string, now: number, timeZone: string): string {
  const dayCount = countCalendarDays(Date.parse(createdAt), now, timeZone);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return formatDate(createdAt, timeZone, dayCount < DAYS_PER_WEEK ? 'weekday' : 'day');
}

/** "6:12 PM" on the day of now, and otherwise the day. */
export function formatPreviewTime(createdAt: string, now: number, clock: ClockSettings): string {
  const isToday = countCalendarDays(Date.parse(createdAt), now, clock.timeZone) <= 0;
  return isToday ? formatTime(createdAt, clock) : formatMessageDay(createdAt, now, clock.timeZone);
}

/** Returns one line, such as "You: See you then" or "Suggested a viewing". */
export function formatMessagePreview(
  { senderId, text, viewing, viewingAction }: Omit<Message, 'sequence'>,
  { userId }: Pick<Conversation, 'userId'>,
): string {
  const isOwn = senderId !== userId;
  if (!viewing) return (isOwn ? 'You: ' : '') + text.replace(/\s+/g, ' ');
  const article = viewingAction === 'suggested' ? 'a' : 'the';
  const action = `${viewingAction} ${article} ${getViewingNoun(viewing)}`;
  return isOwn ? `You ${action}` : action.charAt(0).toUpperCase() + action.slice(1);
}
