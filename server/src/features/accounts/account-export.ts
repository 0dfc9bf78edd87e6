import { eq } from 'drizzle-orm';

import { sessions } from '../../database/schema/accounts';
import { blocks, follows, notes, reports } from '../../database/schema/connections';
import { events, rsvps, tableAssignments } from '../../database/schema/events';
import { notifications } from '../../database/schema/notifications';
import { formatTimestamp } from '../../lib/clock';
import type { AppContext } from '../app-context';
import { getNotificationSettings } from '../notifications/notification-settings';
import { findPhotoFile } from '../photos/photo-files';
import { findProfileRecord } from '../profiles/profile-records';
import { getAccountView } from './account-view';
import { getUser } from './users';

type ExportRow = Record<string, unknown>;

function formatRowTimestamps(row: object): ExportRow {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]: [string, unknown]) => [
      column,
      column.endsWith('At') && typeof value === 'number' ? formatTimestamp(value) : value,
    ]),
  );
}

function formatRows(query: { all(): object[] }): ExportRow[] {
  return query.all().map(formatRowTimestamps);
}

export async function exportAccount(context: AppContext, userId: string) {
  const { database, clock } = context;
  const { photoId, createdAt } = getUser(context, userId);
  const photoJpeg = photoId ? await findPhotoFile(context, userId, photoId) : undefined;
  const profileRecord = findProfileRecord(context, userId);
  const sessionColumns = {
    createdAt: sessions.createdAt,
    lastUsedAt: sessions.lastUsedAt,
    pushToken: sessions.pushToken,
  };
  const reportColumns = {
    targetId: reports.targetId,
    reason: reports.reason,
    createdAt: reports.createdAt,
  };
  const rsvpColumns = {
    eventId: rsvps.eventId,
    title: events.title,
    startsAt: events.startsAt,
    state: rsvps.state,
    waitlistPos: rsvps.waitlistPos,
    checkedInAt: rsvps.checkedInAt,
    updatedAt: rsvps.updatedAt,
  };

  return {
    exportedAt: formatTimestamp(clock.now()),
    account: formatRowTimestamps({ ...getAccountView(context, userId), createdAt }),
    profile: profileRecord ? formatRowTimestamps(profileRecord.fields) : null,
    searchArea: profileRecord?.searchArea ?? null,
    privacy: profileRecord?.privacy ?? null,
    notificationSettings: getNotificationSettings(context, userId),
    sessions: formatRows(
      database.select(sessionColumns).from(sessions).where(eq(sessions.userId, userId)),
    ),
    rsvps: formatRows(
      database
        .select(rsvpColumns)
        .from(rsvps)
        .innerJoin(events, eq(events.id, rsvps.eventId))
        .where(eq(rsvps.userId, userId)),
    ),
    tableAssignments: formatRows(
      database.select().from(tableAssignments).where(eq(tableAssignments.userId, userId)),
    ),
    hostedEvents: formatRows(database.select().from(events).where(eq(events.hostId, userId))),
    follows: formatRows(database.select().from(follows).where(eq(follows.followerId, userId))),
    blocks: formatRows(database.select().from(blocks).where(eq(blocks.blockerId, userId))),
    notes: formatRows(database.select().from(notes).where(eq(notes.authorId, userId))),
    reports: formatRows(
      database.select(reportColumns).from(reports).where(eq(reports.reporterId, userId)),
    ),
    notifications: formatRows(
      database.select().from(notifications).where(eq(notifications.userId, userId)),
    ),
    photoJpegBase64: photoJpeg?.toString('base64') ?? null,
  };
}
