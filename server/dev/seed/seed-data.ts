import { events } from '../../src/database/schema/events';
import { scheduledFollowUps } from '../../src/database/schema/follow-ups';
import { mailOutbox } from '../../src/database/schema/mail';
import type { AppContext } from '../../src/features/app-context';
import { savePhoto } from '../../src/features/photos/profile-photos';
import { MINUTE_MS, SECOND_MS } from '../../src/shared/durations';
import { ensureLiveEvent } from './live-event';
import { replenishUpcomingEvents } from './sample-events';
import { createSampleHistory } from './sample-history';
import { createSampleId } from './sample-ids';
import { storeSampleLabels } from './sample-neighborhoods';
import { renderSamplePhoto } from './sample-photos';
import { completeSampleRooms, renderSampleRoomPhotos } from './sample-rooms';
import { renewExpiredSampleDates, setSampleStatuses } from './sample-statuses';
import {
  findNamedUserId,
  getNamedUserId,
  insertGeneratedUsers,
  insertMissingNamedUsers,
} from './sample-users';
import { getCyclicItem } from './seeded-random';

const PHOTO_COUNT = 14;
const USERS_PER_PHOTO = 7;
const HOLDER_PHOTO_INDEX = 57;
const REFRESH_INTERVAL_MS = 10 * SECOND_MS;
const HOST_IDLE_TIMEOUT_MS = MINUTE_MS;

async function insertSeedData(context: AppContext): Promise<void> {
  const photos = await Promise.all(
    Array.from({ length: PHOTO_COUNT }, (_value, index) => renderSamplePhoto(index)),
  );
  const holderPhoto = await renderSamplePhoto(HOLDER_PHOTO_INDEX);
  const roomPhotos = await renderSampleRoomPhotos();
  context.transactions.run(() => {
    storeSampleLabels(context);
    insertMissingNamedUsers(context);
    const userIds = insertGeneratedUsers(context);
    for (const [index, jpeg] of photos.entries()) {
      const userId = getCyclicItem(userIds, index * USERS_PER_PHOTO);
      savePhoto(context, userId, createSampleId(`photo ${index}`), jpeg);
    }
    const holderId = getNamedUserId(context, 'holder');
    savePhoto(context, holderId, createSampleId('holder photo'), holderPhoto);
    completeSampleRooms(context, roomPhotos);
    createSampleHistory(context);
    setSampleStatuses(context);
    // The history's mail would have been delivered days ago.
    context.database.delete(mailOutbox).run();
    context.database.delete(scheduledFollowUps).run();
  });
}

export function refreshSampleEvents(
  context: AppContext,
  idleTimeoutMs = HOST_IDLE_TIMEOUT_MS,
): void {
  if (!findNamedUserId(context, 'host')) return;
  context.transactions.run(() => {
    replenishUpcomingEvents(context);
    ensureLiveEvent(context, idleTimeoutMs);
  });
}

/** Seeds a new database, restores deleted test logins, and brings the events up to date. */
export async function prepareSeedData(context: AppContext): Promise<void> {
  const isSeeded = context.database.select().from(events).get() !== undefined;
  if (!isSeeded) await insertSeedData(context);
  context.transactions.run(() => {
    insertMissingNamedUsers(context);
    renewExpiredSampleDates(context);
  });
  refreshSampleEvents(context, 0);
}

export function startSeedDataRefresh(context: AppContext): void {
  setInterval(() => {
    try {
      refreshSampleEvents(context);
    } catch (error) {
      context.logger.error({ err: error }, 'sample event refresh failed');
    }
  }, REFRESH_INTERVAL_MS);
}
