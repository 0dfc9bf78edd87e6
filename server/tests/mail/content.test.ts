import { expect, test } from 'vitest';

import { cancelEvent, setUpConfirmedRsvp } from '../support/event-scenarios';
import { startSmtpServer } from '../support/smtp-server';

/** Returns the parsed eventCancelled mail, as an SMTP server receives it. */
async function receiveEventMail(eventFields = {}) {
  const { createMailer, receivedMails } = await startSmtpServer();
  const serverOptions = { mailer: createMailer() };
  const { server, event, attendee } = await setUpConfirmedRsvp({ serverOptions, ...eventFields });
  await cancelEvent(event).expect(200);
  await server.runJobs();
  return { mail: receivedMails[0], attendee };
}

test('sends the title and venue in a plain-text part and an HTML part', async () => {
  const { mail } = await receiveEventMail();

  for (const part of [mail.text, mail.html]) {
    expect(part).toContain('Roommate Night');
    expect(part).toContain('The Parlor Room');
    expect(part).toContain('412 Tompkins Ave');
  }
});

test.each(['title', 'venueName', 'venueAddress'])('escapes markup in %s', async (field) => {
  const markup = '</title><a href="x">Tom & Jo</a>';

  const { mail } = await receiveEventMail({ [field]: markup });

  expect(mail.text).toContain(markup);
  expect(mail.html).toContain('&lt;/title>&lt;a href=&quot;x&quot;>Tom &amp; Jo&lt;/a>');
  expect(mail.html).not.toContain('<a href="x"');
});

test('adds no header or recipient for a line break in title', async () => {
  const { mail, attendee } = await receiveEventMail({ title: 'Mixer\r\nBcc: other@example.com' });

  expect(mail.subject).toBe('Cancelled: Mixer Bcc: other@example.com');
  expect(mail.headers.has('bcc')).toBe(false);
  expect(mail.recipients).toEqual([attendee.email]);
});

test.each(['Soirée coloc 合租 🏠', '=?UTF-8?Q?one=0D=0Atwo?='])(
  'keeps the title %s literal in the subject',
  async (title) => {
    const { mail } = await receiveEventMail({ title });

    expect(mail.subject).toBe(`Cancelled: ${title}`);
  },
);

test('formats the date in the time zone of the venue', async () => {
  const { mail } = await receiveEventMail({
    lat: 35.68,
    lng: 139.69,
    startsAt: '2027-01-11T18:00:00Z',
  });

  expect(mail.text).toMatch(/Tuesday, Jan 12\n3:00 – \S+ AM GMT\+9/);
});
