import { screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/ApiErrors';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createEvent, SAMPLE_SESSION } from '@/tests/in-memory-api/sample-records';
import { renderApp } from '@/tests/support/render-app';

function createMessages(...texts) {
  return texts.map((text) => ({ id: text, text, createdAt: new Date().toISOString() }));
}

async function renderDetail(overrides) {
  const event = createEvent(overrides);
  const isHost = event.hostId === SAMPLE_SESSION.userId;
  const api = createInMemoryApi({ events: [event], isHost });
  const app = await renderApp({ path: `/events/${event.id}`, api });
  return {
    ...app,
    listRequests: (name) => api.listRequests('post', `/events/${event.id}/${name}`),
  };
}

async function typeMessage(text, overrides = {}) {
  const app = await renderDetail({ hostId: SAMPLE_SESSION.userId, ...overrides });
  await app.pressButton('Message guests');
  await app.user.paste(screen.getByLabelText('Your message'), text);
  return app;
}

test('sends a message, lists it, and starts the next one empty', async () => {
  const app = await typeMessage(' Downstairs ');

  await app.pressButton('Send to guests');

  expect(await screen.findByText('Downstairs')).toBeVisible();
  await app.pressButton('Message guests');
  expect(screen.getByText('4 messages left · 0/500')).toBeVisible();
});

test.each([
  ['This can’t be empty.', ' '],
  ['Use 500 characters or fewer. This has 501.', 'a'.repeat(501)],
  ['You’ve already sent this one.', 'Downstairs'],
])('says "%s" and sends nothing', async (expectedError, text) => {
  const app = await typeMessage(text, { hostMessages: createMessages('Downstairs') });

  await app.pressButton('Send to guests');

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(app.listRequests('host-messages')).toEqual([]);
});

test('keeps the text after a refusal and after the sheet is closed', async () => {
  const app = await typeMessage('Downstairs');
  app.api.setHandler('post', '/events/{id}/host-messages', () =>
    Promise.reject(new ApiError(429, { code: 'RATE_LIMITED', message: 'Try again later.' })),
  );

  await app.pressButton('Send to guests');
  await screen.findByText('Try again later.');
  await app.pressButton('Close');
  await app.pressButton('Message guests');

  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Downstairs');
});

test('offers no field after five messages', async () => {
  const hostMessages = createMessages('A', 'B', 'C', 'D', 'E');
  const app = await renderDetail({ hostId: SAMPLE_SESSION.userId, hostMessages });

  await app.pressButton('Message guests');

  expect(screen.getByText('You’ve sent all 5 messages')).toBeVisible();
  expect(screen.queryByLabelText('Your message')).toBeNull();
});

test('shows a guest the newest message, and the others on request', async () => {
  const app = await renderDetail({ hostMessages: createMessages('Newest', 'Oldest') });
  await screen.findByText('Newest');
  expect(screen.queryByText('Oldest')).toBeNull();

  await app.pressButton(/^Show 1\searlier message$/);

  expect(screen.getByText('Oldest')).toBeVisible();
});

test('a guest reports the event, and is offered to block its host', async () => {
  const app = await renderDetail({});
  await app.pressButton('Report this event');
  await app.user.press(screen.getByRole('radio', { name: 'Fake event' }));

  await app.pressButton('Send report');

  expect(await screen.findByText(/^Also block/)).toBeVisible();
  expect(app.listRequests('reports')).toMatchObject([{ body: { reason: 'Fake event' } }]);
});
