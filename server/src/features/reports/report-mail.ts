import { type RenderedMail, renderMail } from '../mail/mail-layout';

/** Holds no personal data, so the support inbox needs no purge. */
export function renderReportMail(reportId: string): RenderedMail {
  return renderMail({
    subject: 'New profile report',
    heading: 'A profile was reported',
    introduction: 'A report is waiting for review.',
    highlightLines: ['Report id', reportId],
    closing: 'To read it, run SELECT * FROM open_reports in the database console.',
  });
}
