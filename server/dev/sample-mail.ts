import type { AppContext } from '../src/features/app-context';
import { enqueueOptionalMail } from '../src/features/notifications/optional-mail';
import { DAY_MS } from '../src/shared/durations';

/** Queues an optional mail with sample data, for screenshots of the layout. */
export function enqueueSampleMail(context: AppContext, userId: string): void {
  const url = context.publicUrl;
  enqueueOptionalMail(context, {
    userId,
    requiredSetting: 'isEmailEnabled',
    expiresAt: context.clock.now() + DAY_MS,
    content: {
      subject: 'Sample mail',
      coverEventId: 'sample-event',
      heading: 'You’re going',
      badge: { label: 'Seat saved', tone: 'success' },
      paragraphs: ['See you at Bed-Stuy Roommate Night, Maya.'],
      facts: [
        { icon: 'time', title: 'Thursday, Jan 14', detail: '7:00 – 9:00 PM EST' },
        { icon: 'location', title: 'The Parlor Room', detail: '412 Tompkins Ave, Brooklyn' },
      ],
      button: { label: 'See the event', url },
      callToAction: {
        heading: 'Finish your profile so we can seat you with your best matches',
        label: 'Finish my profile',
        url,
      },
      footerLink: {
        label: 'Can’t make it?',
        detail: 'Cancel and your seat goes to someone else.',
        url,
      },
    },
  });
}
