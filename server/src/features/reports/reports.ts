import { and, isNotNull, isNull, or } from 'drizzle-orm';

import { reports } from '../../database/schema/connections';
import { DAY_MS } from '../../shared/durations';
import { REPORTED_MESSAGE_COUNT } from '../../shared/limits';
import { calculateMailboxHmac } from '../accounts/email-bans';
import { findUser } from '../accounts/users';
import { scheduleVacuum } from '../accounts/vacuum-schedule';
import type { AppContext } from '../app-context';
import { assertOtherUser } from '../connections/blocks';
import { deletePendingPick } from '../connections/pick-records';
import { enqueueMail } from '../mail/mail-outbox';
import { listReportSnapshots } from '../messages/ended-conversations';
import { renderReportMail } from './report-mail';

const REPORT_MAIL_LIFETIME_MS = 7 * DAY_MS;

type ReportInput = {
  id: string;
  reporterId: string;
  targetId: string;
  reason: string;
  eventId?: string;
  eventText?: string;
};

/** A conversation's snapshot identifies a target who has been purged since it ended. */
function describeTarget(context: AppContext, { reporterId, targetId, eventId }: ReportInput) {
  // A report about an event shares no conversation with its host.
  const snapshots = eventId ? [] : listReportSnapshots(context, reporterId, targetId);
  const latestSnapshot = snapshots.at(-1);
  if (latestSnapshot) {
    return {
      targetId: latestSnapshot.otherUserId,
      targetEmailHmac: latestSnapshot.otherEmailHmac,
      targetMailboxHmac: latestSnapshot.otherMailboxHmac,
      messages: snapshots.flatMap(({ messages }) => messages).slice(-REPORTED_MESSAGE_COUNT),
    };
  }
  const target = findUser(context, targetId);
  return {
    targetId: target?.id ?? null,
    targetEmailHmac: target?.emailHmac ?? '',
    targetMailboxHmac: target?.email ? calculateMailboxHmac(context, target.email) : null,
  };
}

export function createReport(context: AppContext, report: ReportInput): void {
  assertOtherUser(report.reporterId, report.targetId);
  // The target's own pick stays, since its removal would reveal the report.
  deletePendingPick(context, { pickerId: report.reporterId, targetId: report.targetId });
  const now = context.clock.now();
  context.database
    .insert(reports)
    .values({
      ...report,
      ...describeTarget(context, report),
      createdAt: now,
    })
    .run();
  enqueueMail(context, {
    userId: null,
    ...renderReportMail(context, report),
    expiresAt: now + REPORT_MAIL_LIFETIME_MS,
  });
}

/** A report outlives its reporter or target only while it is open: reason can name either one. */
export function deleteClosedReportsOfPurgedUsers(context: AppContext): void {
  const hasPurgedUser = or(isNull(reports.reporterId), isNull(reports.targetId));
  const { changes } = context.database
    .delete(reports)
    .where(and(isNotNull(reports.closedAt), hasPurgedUser))
    .run();
  if (changes > 0) scheduleVacuum(context);
}

export function deleteMessagesOfClosedReports(context: AppContext): void {
  const { changes } = context.database
    .update(reports)
    .set({ messages: null })
    .where(and(isNotNull(reports.closedAt), isNotNull(reports.messages)))
    .run();
  if (changes > 0) scheduleVacuum(context);
}
