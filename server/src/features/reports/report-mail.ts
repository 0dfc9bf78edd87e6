import type { AppContext } from '../app-context';
import { type RenderedMail, renderMail } from '../mail/mail-layout';

/** Holds no personal data, so the support inbox needs no purge. */
export function renderReportMail(
  context: AppContext,
  { id, eventId }: { id: string; eventId?: string },
): RenderedMail {
  return renderMail(context, {
    subject: eventId ? 'New event report' : 'New profile report',
    heading: eventId ? 'An event was reported' : 'A profile was reported',
    paragraphs: ['A report is waiting for review.'],
    facts: [{ icon: 'message', title: 'Report id', detail: id }],
    note: 'To read it, run SELECT * FROM open_reports in the database console.',
  });
}
