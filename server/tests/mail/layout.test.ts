import { expect, test } from 'vitest';

import { renderMail } from '../../src/features/mail/mail-layout';
import { createTimeFact } from '../../src/features/mail/time-fact';

const CONTEXT = { publicUrl: 'https://housewarm.example' };

function createFullContent(text) {
  return {
    subject: text,
    coverEventId: 'event-id',
    heading: text,
    badge: { label: text, tone: 'success' },
    paragraphs: [text],
    code: text,
    quote: text,
    facts: [{ icon: 'time', title: text, detail: text }],
    button: { label: text, url: `https://housewarm.example/button?${text}` },
    note: text,
    callToAction: { heading: text, label: text, url: 'https://housewarm.example/action' },
    footerLink: { label: text, detail: text, url: 'https://housewarm.example/footer' },
  };
}

test('escapes markup in every part', () => {
  const { html } = renderMail(CONTEXT, createFullContent('"><script>'));

  expect(html).toContain('&quot;>&lt;script>');
  expect(html).not.toContain('<script');
});

test('has the same links in the text part and the HTML part', () => {
  const unsubscribeUrl = 'https://housewarm.example/unsubscribe';

  const { text, html } = renderMail(CONTEXT, createFullContent('text'), unsubscribeUrl);

  expect(text.match(/https:\S+/g)).toHaveLength(4);
  expect(html.match(/(?<=href=")[^"]+/g)).toEqual(text.match(/https:\S+/g));
});

test('keeps the line breaks of quote, and omits absent parts', () => {
  const content = { subject: 'Hi', heading: 'Heading', paragraphs: ['Body'], quote: 'One\nTwo' };

  const { text, html } = renderMail(CONTEXT, content);

  expect(text).toBe('Heading\n\nBody\n\n> One\n> Two\n\nHousewarm');
  expect(html).toContain('One<br/>Two');
});

test.each([
  ['2027-01-15T00:00Z', '2027-01-15T02:00Z', 'Thursday, Jan 14', '7:00 – 9:00 PM EST'],
  ['2027-01-14T16:00Z', '2027-01-14T18:00Z', 'Thursday, Jan 14', '11:00 AM – 1:00 PM EST'],
  [
    '2027-01-15T03:00Z',
    '2027-01-15T06:00Z',
    'Thursday, Jan 14',
    '10:00 PM – Friday, Jan 15, 1:00 AM EST',
  ],
  ['2027-03-14T06:30Z', '2027-03-14T07:30Z', 'Sunday, Mar 14', '1:30 AM EST – 3:30 AM EDT'],
  ['2027-11-07T05:30Z', '2027-11-07T06:30Z', 'Sunday, Nov 7', '1:30 AM EDT – 1:30 AM EST'],
  ['2028-01-15T00:00Z', '2028-01-15T02:00Z', 'Friday, Jan 14, 2028', '7:00 – 9:00 PM EST'],
])('formats %s to %s in New York as %s, %s', (startsAt, endsAt, title, detail) => {
  const schedule = { startsAt: Date.parse(startsAt), endsAt: Date.parse(endsAt) };

  expect(
    createTimeFact({ ...schedule, timeZone: 'America/New_York' }, Date.UTC(2027, 0, 9)),
  ).toMatchObject({
    title,
    detail,
  });
});
