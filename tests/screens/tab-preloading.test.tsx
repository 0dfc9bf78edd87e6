import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createProfile } from '@/tests/in-memory-api/sample-records';
import { advanceTime, renderApp, SERVER_ERROR } from '@/tests/support/render-app';

const IDLE_INTERVAL_MS = 5000;
const IDLE_PERIOD_COUNT = 6;
const HIDDEN = { includeHiddenElements: true };

function scheduleIdleTask(task) {
  const timer = setTimeout(task, IDLE_INTERVAL_MS);
  return () => clearTimeout(timer);
}

async function renderPreloadedApp(api = createInMemoryApi()) {
  const app = await renderApp({ api, adapters: { scheduleIdleTask } });
  await screen.findByRole('heading', { name: 'Discover' });
  for (let index = 0; index < IDLE_PERIOD_COUNT; index += 1) await advanceTime(IDLE_INTERVAL_MS);
  return app;
}

test('mounts every tab but Map behind the open one', async () => {
  await renderPreloadedApp();

  for (const text of ['No events nearby yet', 'Mutual 0', 'Blocked people'])
    expect(screen.getByText(text, HIDDEN)).not.toBeVisible();
  expect(screen.queryByLabelText('Map of people and events', HIDDEN)).toBeNull();
});

test('selects the segment of Connections from the counts at its first visit', async () => {
  const api = createInMemoryApi({ profiles: [createProfile({ isFollower: true })] });
  api.state.privacy.contactText = '555-0118';
  const { pressButton, openTab } = await renderPreloadedApp(api);
  await pressButton(/Priya/);
  await pressButton('Follow back Priya');
  await pressButton('Back');

  await openTab('Connections');

  expect(await screen.findByRole('radio', { name: 'Mutual 1' })).toBeChecked();
});

test('announces the failure of a preloaded tab only when it opens', async () => {
  const expectedMessage = expect.stringContaining(SERVER_ERROR.message);
  const api = createInMemoryApi();
  api.setHandler('get', '/follows', () => Promise.reject(SERVER_ERROR));
  const { openTab } = await renderPreloadedApp(api);
  await screen.findByText('That didn’t load', HIDDEN);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(expectedMessage);

  await openTab('Connections');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedMessage);
});
