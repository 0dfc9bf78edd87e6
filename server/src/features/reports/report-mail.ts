import type { AppContext } from '../app-context';
import { type RenderedMail, renderMail } from '../mail/mail-layout';

/** Holds no personal data, so the support inbox needs no purge. */
export function renderReportMail(context: AppContext, reportId: string): RenderedMail {
  return renderMail(context, {
    subject: 'New profile report',
    heading: 'A profile was reported',
    paragraphs: ['A report is waiting for review.'],
    facts: [{ icon: 'message', title: 'Report id', detail: reportId }],
    note: 'To read it, run SELECT * FROM open_reports in the database console.',
  });
}
