import { cpSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { loadConfig } from '../../src/config';
import { events } from '../../src/database/schema/events';
import { banUser } from '../support/database-console';
import {
  cancelEvent,
  setUpConfirmedRsvp,
  setUpFullEvent,
  updateEvent,
} from '../support/event-scenarios';
import { createAttendees, createDraftEvent } from '../support/test-events';
import {
  createTemporaryDirectory,
  startTestServer,
  TEST_ENVIRONMENT,
} from '../support/test-server';
import { fetchJson } from '../support/test-users';
import { getPublicCode, openLink } from '../support/web-rsvp';

const FINGERPRINT = Array(32).fill('AB').join(':');

async function fetchPageText(server, event) {
  return (await openLink(server, event.publicUrl).expect(200)).text;
}

function loadAppSettings(variables) {
  const environment = { ...TEST_ENVIRONMENT, HOUSEWARM_DATA_DIRECTORY: '/data', ...variables };
  const { storeUrls, appIdentity } = loadConfig(environment);
  return { storeUrls, appIdentity };
}

test('is noindex, and has preview tags whose image loads', async () => {
  const { server, event } = await setUpConfirmedRsvp();

  const text = await fetchPageText(server, event);

  expect(text).toContain('<meta name="robots" content="noindex"');
  expect(text).toContain(`<meta property="og:title" content="${event.title}"`);
  const imageUrl = /"og:image" content="([^"]+)"/.exec(text)[1];
  await openLink(server, imageUrl).expect(200).expect('Content-Type', 'image/jpeg');
});

test('no byte depends on venueAddress or on which users attend', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp();
  const initialText = await fetchPageText(server, event);

  await updateEvent(event, { venueAddress: '9 Other St' }).expect(200);
  await attendee.api.delete(`${event.path}/rsvp`).expect(200);
  await createAttendees(server, event, 1, { firstName: 'Other' });

  expect(await fetchPageText(server, event)).toBe(initialText);
});

test('shows an RSVP and an edit in the next response', async () => {
  const { server, event } = await setUpConfirmedRsvp({ capacity: 4 });
  await fetchPageText(server, event);

  await createAttendees(server, event, 1);
  expect(await fetchPageText(server, event)).toContain('2 of 4 going');
  await updateEvent(event, { description: 'Bring a pen.' }).expect(200);
  expect(await fetchPageText(server, event)).toContain('Bring a pen.');
});

test('sends the same page to a client that refuses gzip', async () => {
  const { server, event } = await setUpConfirmedRsvp();

  const response = await openLink(server, event.publicUrl).set('Accept-Encoding', 'identity');

  expect(response.headers['content-encoding']).toBeUndefined();
  expect(response.text).toBe(await fetchPageText(server, event));
});

test.each(['/e/', '/rsvp/', '/poster/'])('%s escapes the text of the event', async (prefix) => {
  const markup = '"><b>x</b>';
  const fields = { title: markup, description: markup, venueName: markup };
  const { server, event } = await setUpConfirmedRsvp(fields);

  const { text } = await server.api.get(prefix + getPublicCode(event)).expect(200);

  expect(text).not.toContain('<b>');
});

test('offers the waitlist when full, the door when live, and no RSVP after the end', async () => {
  const { server, event } = await setUpFullEvent();
  expect(await fetchPageText(server, event)).toMatch(/Full · 2 waiting.*Join waitlist/);

  server.clock.setTime(event.startsAt);
  expect(await fetchPageText(server, event)).toMatch(/Happening now.*I’m at the door/);

  server.clock.setTime(event.endsAt);
  expect(await fetchPageText(server, event)).toContain('This event has ended');
  expect(await fetchPageText(server, event)).not.toContain('/rsvp/');
});

test.each(['/e/', '/rsvp/', '/poster/'])(
  '%s is the same 404 for a cancelled draft and an unknown code',
  async (prefix) => {
    const server = await startTestServer();
    const draft = await createDraftEvent(server);
    const { text } = await server.api.get(`${prefix}unknown`).expect(404);

    await server.api.get(prefix + getPublicCode(draft)).expect(404, text);
    await cancelEvent(draft).expect(200);
    await server.api.get(prefix + getPublicCode(draft)).expect(404, text);
  },
);

test('accepts a code in upper case with trailing punctuation', async () => {
  const { event, attendee } = await setUpConfirmedRsvp();

  const { id } = await fetchJson(attendee, `/invitations/${getPublicCode(event).toUpperCase()}).`);

  expect(id).toBe(event.id);
});

test('omits the name of a banned host', async () => {
  const { server, event } = await setUpConfirmedRsvp();
  expect(await fetchPageText(server, event)).toContain('Hosted by');

  banUser(server, event.host);

  expect(await fetchPageText(server, event)).not.toContain('Hosted by');
});

test('hostFirstName is null for a user who has blocked the host', async () => {
  const { event, attendee } = await setUpConfirmedRsvp();
  expect((await fetchJson(attendee, event.path)).hostFirstName).toEqual(expect.any(String));

  await attendee.api.post('/blocks').send({ targetId: event.host.userId }).expect(204);

  expect((await fetchJson(attendee, event.path)).hostFirstName).toBeNull();
});

test('an event that release 1.0.0 published has a page without a host name', async () => {
  const dataDirectory = createTemporaryDirectory();
  cpSync(path.join(__dirname, '../fixtures/release-1.0.0'), dataDirectory, { recursive: true });
  const { api, context } = await startTestServer({ dataDirectory });
  const event = context.database
    .select()
    .from(events)
    .all()
    .find((row) => row.publishedAt);

  const { text } = await api.get(`/e/${event.publicCode}`).expect(200);

  expect(text).toContain(event.title);
  expect(text).not.toContain('Hosted by');
});

test('serves the configured store link and association files', async () => {
  const configOverrides = loadAppSettings({
    HOUSEWARM_APP_STORE_URL: 'https://store.example/app',
    HOUSEWARM_PLAY_STORE_URL: '',
    HOUSEWARM_APPLE_TEAM_ID: 'ABCDE12345',
    HOUSEWARM_ANDROID_CERTIFICATE_FINGERPRINTS: `${FINGERPRINT.toLowerCase()}, ${FINGERPRINT}`,
  });
  const { server, event } = await setUpConfirmedRsvp({ serverOptions: { configOverrides } });

  const text = await fetchPageText(server, event);

  expect(text).toContain('href="https://store.example/app"');
  expect(text).not.toContain('Google Play');
  await server.api.get('/.well-known/apple-app-site-association').expect(200, {
    applinks: {
      details: [{ appIDs: ['ABCDE12345.app.housewarm'], components: [{ '/': '/e/*' }] }],
    },
  });
  expect((await server.api.get('/.well-known/assetlinks.json')).body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'app.housewarm',
    sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
  });
});

test('serves no association file without its setting', async () => {
  const { api } = await startTestServer();

  await api.get('/.well-known/apple-app-site-association').expect(404);
  await api.get('/.well-known/assetlinks.json').expect(404);
});

test.each([
  'HOUSEWARM_APP_STORE_URL',
  'HOUSEWARM_APPLICATION_ID',
  'HOUSEWARM_APPLE_TEAM_ID',
  'HOUSEWARM_ANDROID_CERTIFICATE_FINGERPRINTS',
])('refuses an invalid %s', (name) => {
  expect(() => loadAppSettings({ [name]: 'x' })).toThrow(`${name} must`);
});

test.each([
  ['events/1/people', 'housewarm://events/1/people'],
  ['sign-in/link?token=1', 'housewarm://'],
])('/open links the path %s to %s', async (appPath, expectedUrl) => {
  const { api } = await startTestServer();

  expect((await api.get('/open').query({ path: appPath })).text).toContain(`href="${expectedUrl}"`);
});
