import { MINUTE_MS } from '@/server/src/shared/durations';
import type { AlertHistory } from '@/services/notifications/AlertHistory';
import {
  getAlertKey,
  getReminderKey,
  getReminderTime,
  selectAlertRecords,
} from '@/services/notifications/AlertRules';
import {
  cancelPendingAlert,
  getPermission,
  listPendingAlertKeys,
  scheduleAlert,
  showAlert,
} from '@/services/notifications/LocalNotifications';
import type { EventSummary, NotificationRecord } from '@/types/api.generated';

// iOS rejects a trigger time that has passed when the request is processed.
const MIN_SCHEDULE_LEAD_MS = MINUTE_MS;

/** Alerts at most once for each of records, which are ordered latest first. It updates history. */
export async function showNewAlerts(
  history: AlertHistory,
  records: NotificationRecord[],
): Promise<void> {
  const { handledKeys } = history;
  const isGranted = (await getPermission()) === 'granted';
  const alertRecords = isGranted ? selectAlertRecords(records, Date.now()) : [];
  const pendingKeys = new Set(await listPendingAlertKeys());

  for (const record of alertRecords.reverse()) {
    const key = getAlertKey(record);
    const hasAlerted = handledKeys.has(key) && !pendingKeys.has(key);
    if (hasAlerted || handledKeys.has(record.id)) continue;
    // The server's reminder arrives first when the phone's clock or alarm is late.
    if (pendingKeys.delete(key)) await cancelPendingAlert(key);
    await showAlert(key, record);
    handledKeys.add(key);
  }
  // Records that did not alert must not do so after a toggle or the permission is turned on.
  for (const { id } of records) handledKeys.add(id);
}

/** Like showNewAlerts, but silent for the records that predate the sign-in on this phone. */
export function showMissedAlerts(
  history: AlertHistory,
  records: NotificationRecord[],
): Promise<void> {
  const [latestRecord] = records;
  history.baselineTime ??= latestRecord ? Date.parse(latestRecord.createdAt) : 0;
  const { baselineTime } = history;
  const missedRecords = records.filter(({ createdAt }) => Date.parse(createdAt) > baselineTime);
  return showNewAlerts(history, missedRecords);
}

/** Makes the pending reminders match events. It updates history. */
export async function replaceReminders(
  { handledKeys }: AlertHistory,
  events: EventSummary[],
): Promise<void> {
  const reminderEvents = (await getPermission()) === 'granted' ? events : [];
  const expectedKeys = reminderEvents.map(getReminderKey);
  const pendingKeys = await listPendingAlertKeys();

  for (const key of pendingKeys) {
    if (expectedKeys.includes(key)) continue;
    await cancelPendingAlert(key);
    handledKeys.delete(key);
  }

  // A pending reminder is scheduled again, since its text may have changed and since Android
  // discards the alarms of a force-stopped app.
  for (const event of reminderEvents) {
    const key = getReminderKey(event);
    const reminderTime = getReminderTime(event);
    const hasAlerted = handledKeys.has(key) && !pendingKeys.includes(key);
    if (hasAlerted || reminderTime < Date.now() + MIN_SCHEDULE_LEAD_MS) continue;
    await scheduleAlert(key, { type: 'eventReminder', refId: event.id, event }, reminderTime);
    handledKeys.add(key);
  }
}
