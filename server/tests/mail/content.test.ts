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

  expect(mail.headers.get('content-type').value).toBe('multipart/alternative');
  for (const part of [mail.text, mail.html]) {
    expect(part).toContain('Roommate Night');
    expect(part).toContain('The Parlor Room, 412 Tompkins Ave');
  }
});

test.each(['title', 'venueName', 'venueAddress'])('escapes markup in %s', async (field) => {
  const markup = '</title><a href="x">Tom & Jo</a>';

  const { mail } = await receiveEventMail({ [field]: markup });

  expect(mail.text).toContain(markup);
  expect(mail.html).toContain('&lt;/title&gt;&lt;a href=&quot;x&quot;&gt;Tom &amp; Jo&lt;/a&gt;');
  expect(mail.html).not.toContain('<a ');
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

test.each([
  {
    transition: 'start',
    schedule: { startsAt: '2027-03-14T06:30:00Z', endsAt: '2027-03-14T07:30:00Z' },
    expectedText: /Starts Sunday, March 14 at 1:30\sAM EST\nEnds Sunday, March 14 at 3:30\sAM EDT/,
  },
  {
    transition: 'end',
    schedule: { startsAt: '2027-11-07T05:30:00Z', endsAt: '2027-11-07T06:30:00Z' },
    expectedText:
      /Starts Sunday, November 7 at 1:30\sAM EDT\nEnds Sunday, November 7 at 1:30\sAM EST/,
  },
])(
  'formats venue times across the $transition of daylight saving time',
  async ({ schedule, expectedText }) => {
    const { mail } = await receiveEventMail(schedule);

    expect(mail.text).toMatch(expectedText);
  },
);

test('formats the date in the time zone of the venue', async () => {
  const { mail } = await receiveEventMail({
    lat: 35.68,
    lng: 139.69,
    startsAt: '2027-01-11T18:00:00Z',
  });

  expect(mail.text).toMatch(/Starts Tuesday, January 12 at 3:00\sAM GMT\+9/);
});
