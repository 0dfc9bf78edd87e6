import { REMINDER_LEAD_MS } from '@/server/src/shared/event-status';
import type {
  Event,
  EventSummary,
  NotificationRecord,
  NotificationSettings,
} from '@/types/api.generated';

export function getReminderTime(event: EventSummary): number {
  return Date.parse(event.startsAt) - REMINDER_LEAD_MS;
}

export function getReminderKey(event: EventSummary): string {
  return `reminder-${event.id}-${Date.parse(event.startsAt)}`;
}

/** The server's reminder and the one scheduled on the phone have the same key. */
export function getAlertKey({ id, type, event }: NotificationRecord): string {
  return type === 'eventReminder' && event ? getReminderKey(event) : id;
}

export function selectReminderEvents(events: Event[], settings: NotificationSettings): Event[] {
  if (!settings.eventReminder) return [];
  return events.filter(({ status, rsvp }) => status === 'published' && rsvp?.state === 'confirmed');
}

/** A record holds the current state of its event or profile, not the state at createdAt. */
function isObsolete({ type, createdAt, event, profile }: NotificationRecord, now: number): boolean {
  // The 'mutual' record that follows it alerts instead.
  if (type === 'newFollower') return profile?.isMutual === true;
  if (type !== 'newEvent' && type !== 'eventReminder') return false;
  if (!event || Date.parse(event.startsAt) <= now) return true;
  const wasEventPostponed = Date.parse(createdAt) < getReminderTime(event);
  return type === 'eventReminder' && wasEventPostponed;
}

/** Returns the records that should alert, unless they already have. */
export function selectAlertRecords(
  records: NotificationRecord[],
  now: number,
): NotificationRecord[] {
  const cancellations = records.filter(({ type }) => type === 'eventCancelled');
  const isSuperseded = (record: NotificationRecord) =>
    cancellations.some(({ id, refId }) => refId === record.refId && id !== record.id);
  return records.filter(
    (record) =>
      record.shouldAlert && !record.read && !isObsolete(record, now) && !isSuperseded(record),
  );
}
