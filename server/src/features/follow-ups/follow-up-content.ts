import type { FollowUp } from '../../database/schema/mail';
import type { AppContext } from '../app-context';
import type { MailContent } from '../mail/mail-content';
import { createMutualContent, createNewFollowerContent } from './follow-mails';
import { createHostMessageContent } from './host-message-mail';
import { createNewEventContent } from './new-event-mail';
import { createRecapContent } from './recap-mail';
import { createReminderContent } from './reminder-mail';

/** Describes the mail from current data. Returns undefined when its cause no longer holds. */
export function createFollowUpContent(
  context: AppContext,
  userId: string,
  followUp: FollowUp,
): MailContent | undefined {
  switch (followUp.type) {
    case 'hostMessage':
      return createHostMessageContent(context, userId, followUp);
    case 'reminder':
      return createReminderContent(context, userId, followUp.refIds[0]);
    case 'recap':
      return createRecapContent(context, userId, followUp.refIds[0]);
    case 'newEvent':
      return createNewEventContent(context, userId, followUp.refIds[0]);
    case 'mutual':
      return createMutualContent(context, userId, followUp.refIds);
    case 'newFollower':
      return createNewFollowerContent(context, userId, followUp.refIds);
  }
}
