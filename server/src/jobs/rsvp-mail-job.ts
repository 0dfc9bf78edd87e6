import type { AppContext } from '../features/app-context';
import { enqueueRsvpMail } from '../features/invitations/rsvp-mail';
import { listRsvpsWithDueMail } from '../features/rsvps/rsvp-mail-schedule';

// During a burst of RSVPs, this bounds the time that rendering and delivery take from requests.
const MAX_MAILS_PER_RUN = 10;

export function enqueueDueRsvpMails(context: AppContext): void {
  const dueRows = listRsvpsWithDueMail(context, MAX_MAILS_PER_RUN);
  if (dueRows.length === 0) return;
  context.transactions.run(() => dueRows.forEach((row) => enqueueRsvpMail(context, row)));
}
