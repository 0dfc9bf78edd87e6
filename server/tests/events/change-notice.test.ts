import { expect, test } from 'vitest';

import { setUpConfirmedRsvp, updateEvent } from '../support/event-scenarios';
import { fetchJson } from '../support/test-users';

const CHANGES = { endsAt: '2027-01-11T21:00:00.000Z', venueAddress: '9 Halsey St' };

test('eventChanged lists the changed fields and their values', async () => {
  const { event, attendee } = await setUpConfirmedRsvp();

  await updateEvent(event, CHANGES).expect(200);

  const [notification] = (await fetchJson(attendee, '/notifications')).items;
  expect(notification.eventChange).toEqual({
    changedFields: ['endsAt', 'venueAddress'],
    ...CHANGES,
  });
});

test('the eventChanged mail names the changed fields', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp();
  await updateEvent(event, CHANGES).expect(200);

  await server.runJobs();

  const [mail] = server.mailer.listMessagesTo(attendee.email);
  expect(mail.text).toContain('The host changed the end time and address.');
});
