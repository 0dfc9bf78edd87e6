import { randomUUID } from 'node:crypto';

import { createValidationError } from '../../lib/api-error';
import type { AppContext } from '../app-context';
import { getVisibleEvent } from '../events/event-records';
import { listHostMessageTexts } from '../events/host-message-records';
import { createReport } from './reports';

type EventReportInput = { reporterId: string; eventId: string; reason: string };

/** Files a report about the event's host, with a copy of the text that the host could still edit. */
export function createEventReport(context: AppContext, input: EventReportInput): void {
  const event = getVisibleEvent(context, input.reporterId, input.eventId);
  if (event.hostId === input.reporterId) {
    throw createValidationError({ id: 'That’s your own event.' });
  }
  const eventText = [
    `Title: ${event.title}`,
    `Venue: ${event.venueName}, ${event.venueAddress}`,
    `Description: ${event.description}`,
    ...listHostMessageTexts(context, event.id).map((text) => `Host message: ${text}`),
  ].join('\n');
  createReport(context, { ...input, id: randomUUID(), targetId: event.hostId, eventText });
}
