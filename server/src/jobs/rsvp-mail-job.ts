import type { AppContext } from '../features/app-context';
import { enqueueRsvpMail } from '../features/invitations/rsvp-mail';
import { updateRsvp } from '../features/rsvps/door-records';
import { listRsvpsWithDueMail } from '../features/rsvps/rsvp-mail-schedule';
import { ROW_RETRY_DELAY_MS, runRowTransaction } from './row-transaction';

// During a burst of RSVPs, this bounds the time that rendering and delivery take from requests.
const MAX_MAILS_PER_RUN = 10;

export function enqueueDueRsvpMails(context: AppContext): void {
  for (const row of listRsvpsWithDueMail(context, MAX_MAILS_PER_RUN)) {
    if (runRowTransaction(context, () => enqueueRsvpMail(context, row))) continue;
    updateRsvp(context, row.rsvp, { mailDueAt: context.clock.now() + ROW_RETRY_DELAY_MS });
  }
}
