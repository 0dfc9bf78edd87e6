import { reports } from '../../database/schema/connections';
import { DAY_MS } from '../../shared/durations';
import { getUser } from '../accounts/users';
import type { AppContext } from '../app-context';
import { assertTargetExists } from '../connections/blocks';
import { enqueueMail } from '../mail/mail-outbox';
import { renderReportMail } from '../mail/mail-templates';

const REPORT_MAIL_LIFETIME_MS = 7 * DAY_MS;

type ReportInput = { id: string; reporterId: string; targetId: string; reason: string };

export function createReport(context: AppContext, report: ReportInput): void {
  assertTargetExists(context, report.reporterId, report.targetId);
  const now = context.clock.now();
  context.database
    .insert(reports)
    .values({
      ...report,
      targetEmailHmac: getUser(context, report.targetId).emailHmac,
      createdAt: now,
    })
    .run();
  enqueueMail(context, {
    userId: null,
    ...renderReportMail(report.id),
    expiresAt: now + REPORT_MAIL_LIFETIME_MS,
  });
}
