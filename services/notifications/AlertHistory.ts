import { UserStorage } from '@/services/storage/UserStorage';

const STORAGE_KEY = 'alert-history';
// Far more than one page of notifications, which is all that a backfill reads.
const MAX_KEY_COUNT = 500;

type StoredHistory = Omit<AlertHistory, 'handledKeys'> & { handledKeys: string[] };

export type AlertHistory = {
  /** createdAt of the latest record at the first backfill. No backfill alerts for those records. */
  baselineTime?: number;
  /** The records that this phone has seen, and the reminders that it has scheduled or shown. */
  handledKeys: Set<string>;
  /** createdAt of the latest message that this phone has seen, by the other user's id. */
  messageTimes?: Record<string, number>;
};

export async function readAlertHistory(userId: string): Promise<AlertHistory> {
  const history = await new UserStorage(userId).getJson<StoredHistory>(STORAGE_KEY);
  return { ...history, handledKeys: new Set(history?.handledKeys) };
}

export function writeAlertHistory(userId: string, history: AlertHistory): Promise<void> {
  return new UserStorage(userId).setJson(STORAGE_KEY, {
    ...history,
    handledKeys: [...history.handledKeys].slice(-MAX_KEY_COUNT),
  } satisfies StoredHistory);
}
