import { and, isNotNull, isNull, or } from 'drizzle-orm';

import { reports } from '../../database/schema/connections';
import { DAY_MS } from '../../shared/durations';
import { calculateMailboxHmac } from '../accounts/email-bans';
import { findUser } from '../accounts/users';
import { scheduleVacuum } from '../accounts/vacuum-schedule';
import type { AppContext } from '../app-context';
import { assertOtherUser } from '../connections/blocks';
import { enqueueMail } from '../mail/mail-outbox';
import { renderReportMail } from './report-mail';

const REPORT_MAIL_LIFETIME_MS = 7 * DAY_MS;

type ReportInput = { id: string; reporterId: string; targetId: string; reason: string };

export function createReport(context: AppContext, report: ReportInput): void {
  assertOtherUser(report.reporterId, report.targetId);
  const target = findUser(context, report.targetId);
  const now = context.clock.now();
  context.database
    .insert(reports)
    .values({
      ...report,
      targetId: target?.id ?? null,
      targetEmailHmac: target?.emailHmac ?? '',
      targetMailboxHmac: target?.email ? calculateMailboxHmac(context, target.email) : null,
      createdAt: now,
    })
    .run();
  enqueueMail(context, {
    userId: null,
    ...renderReportMail(context, report.id),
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
