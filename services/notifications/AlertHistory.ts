import { UserStorage } from '@/services/storage/UserStorage';

const STORAGE_KEY = 'alert-history';
// Far more than one page of notifications, which is all that a backfill reads.
const MAX_KEY_COUNT = 500;

type StoredHistory = { baselineTime?: number; handledKeys: string[] };

export type AlertHistory = {
  /** createdAt of the latest record at the first backfill. No backfill alerts for those records. */
  baselineTime?: number;
  /** The records that this phone has seen, and the reminders that it has scheduled or shown. */
  handledKeys: Set<string>;
};

export async function readAlertHistory(userId: string): Promise<AlertHistory> {
  const history = await new UserStorage(userId).getJson<StoredHistory>(STORAGE_KEY);
  return { baselineTime: history?.baselineTime, handledKeys: new Set(history?.handledKeys) };
}

export function writeAlertHistory(userId: string, history: AlertHistory): Promise<void> {
  return new UserStorage(userId).setJson(STORAGE_KEY, {
    baselineTime: history.baselineTime,
    handledKeys: [...history.handledKeys].slice(-MAX_KEY_COUNT),
  } satisfies StoredHistory);
}
