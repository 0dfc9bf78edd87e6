import { screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/ApiErrors';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createProfile } from '@/tests/in-memory-api/sample-records';
import { renderApp } from '@/tests/support/render-app';

const rejectRequest = () => Promise.reject(new ApiError(429, { message: 'Try again later.' }));

async function pressButtons(app, ...names) {
  for (const name of names) await app.pressButton(name);
}

async function openProfileMenu() {
  const app = await renderApp({ api: createInMemoryApi({ profiles: [createProfile()] }) });
  await app.user.press(await screen.findByText('Priya'));
  await pressButtons(app, 'More options');
  return app;
}

async function typeReport(details) {
  const app = await openProfileMenu();
  await pressButtons(app, /^Report/);
  await app.user.paste(screen.getByLabelText('What happened?'), details);
  return app;
}

function renderBlockedProfiles() {
  const api = createInMemoryApi({ blockedProfiles: [createProfile()] });
  return renderApp({ path: '/settings/blocked', api });
}

test('sends a report and then offers to block', async () => {
  const app = await typeReport('Asked for a deposit.');
  await app.user.press(screen.getByRole('radio', { name: 'Scam or spam' }));

  await pressButtons(app, 'Send report');

  expect(await screen.findByText('Also block Priya?')).toBeVisible();
  expect(app.api.listRequests('post', '/reports')[0].body).toEqual({
    targetId: 'user-priya',
    reason: 'Scam or spam: Asked for a deposit.',
  });
});

test('sends no request for a reason of 301 characters', async () => {
  const app = await typeReport('a'.repeat(301));

  await pressButtons(app, 'Send report');

  expect(await screen.findByText('Use 300 characters or fewer. This has 301.')).toBeVisible();
  expect(app.api.listRequests('post', '/reports')).toEqual([]);
});

test('keeps the typed report when the request fails', async () => {
  const app = await typeReport('Asked for a deposit.');
  app.api.setHandler('post', '/reports', rejectRequest);

  await pressButtons(app, 'Send report');

  expect(await screen.findByText('Try again later.')).toBeVisible();
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('Asked for a deposit.');
});

test('keeps the typed report when the sheet is closed and reopened', async () => {
  const app = await typeReport('Asked for a deposit.');

  await pressButtons(app, 'Close', 'More options', /^Report/);

  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('Asked for a deposit.');
});

test('sends no block request when the confirmation is declined', async () => {
  const app = await openProfileMenu();

  await pressButtons(app, /^Block/, 'Not now');

  expect(app.api.listRequests('post', '/blocks')).toEqual([]);
});

test('removes a blocked user from Discover before the list refetches', async () => {
  const app = await openProfileMenu();
  app.api.setHandler('get', '/profiles', () => new Promise(() => {}));

  await pressButtons(app, /^Block/, 'Block Priya', 'Done');

  expect(await screen.findByText('No one in your area yet.')).toBeVisible();
});

test('shows a failed block inline', async () => {
  const app = await openProfileMenu();
  app.api.setHandler('post', '/blocks', rejectRequest);

  await pressButtons(app, /^Block/, 'Block Priya');

  expect(await screen.findByText('Try again later.')).toBeVisible();
});

test('removes an unblocked user from the list', async () => {
  await pressButtons(await renderBlockedProfiles(), 'Unblock Priya', 'Yes, unblock');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeVisible();
});

test('keeps the user listed when an unblock fails', async () => {
  const app = await renderBlockedProfiles();
  app.api.setHandler('delete', '/blocks/{userId}', rejectRequest);

  await pressButtons(app, 'Unblock Priya', 'Yes, unblock');

  expect(await screen.findByText('Try again later.')).toBeVisible();
  await pressButtons(app, 'Keep blocked');
  expect(screen.getByText('Priya')).toBeVisible();
});

test('sends no unblock request when the confirmation is declined', async () => {
  const app = await renderBlockedProfiles();

  await pressButtons(app, 'Unblock Priya', 'Keep blocked');

  expect(app.api.listRequests('delete', '/blocks/user-priya')).toEqual([]);
});

test('reports from Blocked people without offering a block', async () => {
  const app = await renderBlockedProfiles();
  await pressButtons(app, 'Report Priya');
  await app.selectOption('Harassment');

  await pressButtons(app, 'Send report');

  expect(await screen.findByText('Report sent. We’ll look into it.')).toBeOnTheScreen();
  expect(screen.queryByText('Also block Priya?')).toBeNull();
});

test('blocks from an unavailable profile, and lists a nameless row', async () => {
  const app = await renderApp({ path: '/profiles/user-unknown' });

  await pressButtons(app, 'Report or block', /^Block/, 'Block this person');
  await screen.findByText('This person is blocked');
  await app.openLink('/settings/blocked');

  expect(await screen.findByText('Unavailable profile')).toBeVisible();
});
