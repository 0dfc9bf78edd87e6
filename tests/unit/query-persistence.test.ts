import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { DAY_MS } from '@/server/src/shared/durations';
import { createQueryClient } from '@/services/api/QueryClientFactory';
import {
  createPersistOptions,
  MAX_CACHE_LENGTH,
  storeQueriesNow,
} from '@/services/storage/QueryPersistence';
import { UserStorage } from '@/services/storage/UserStorage';

const storage = new UserStorage('user-maya');

/** Restores the cache, adds dataByKey and stores it, as a launch does. */
async function launchApp(dataByKey) {
  const queryClient = createQueryClient();
  const options = { queryClient, ...createPersistOptions(storage) };
  await persistQueryClientRestore(options);
  for (const [key, data] of Object.entries(dataByKey)) queryClient.setQueryData([key], data);
  await Promise.all([persistQueryClientSave(options), jest.advanceTimersByTimeAsync(2000)]);
  return queryClient;
}

function launchAfterDays(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  return launchApp({ events: Date.now() });
}

beforeEach(() => void jest.useFakeTimers());

test('restores a response on day 13', async () => {
  await launchApp({ contact: '555-0142' });
  await launchAfterDays(10);

  const queryClient = await launchAfterDays(3);

  expect(queryClient.getQueryData(['contact'])).toBe('555-0142');
});

test('removes a response on day 15, although the cache was stored on day 10', async () => {
  await launchApp({ contact: '555-0142' });
  await launchAfterDays(10);

  const queryClient = await launchAfterDays(5);

  expect(queryClient.getQueryData(['contact'])).toBeUndefined();
  expect(await storage.getItem('query-cache')).not.toContain('555-0142');
});

test('stores the newest required response when only one fits', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults(['plan'], { meta: { persistence: 'required' } });
  for (const queryKey of [['plan', 'old'], ['plan', 'new'], ['profiles']]) {
    queryClient.setQueryData(queryKey, 'x'.repeat(MAX_CACHE_LENGTH * 0.6));
    jest.advanceTimersByTime(1);
  }

  await storeQueriesNow(queryClient, storage);

  const { clientState } = await storage.getJson('query-cache');
  expect(clientState.queries.map(({ queryKey }) => queryKey)).toEqual([['plan', 'new']]);
});

test('does not overwrite storeQueriesNow with an older delayed save', async () => {
  const queryClient = createQueryClient();
  persistQueryClientSubscribe({ queryClient, ...createPersistOptions(storage) });
  queryClient.setQueryData(['round'], 'round 1');
  queryClient.setQueryData(['round'], 'round 2');

  await storeQueriesNow(queryClient, storage);
  await jest.advanceTimersByTimeAsync(500);

  expect(await storage.getItem('query-cache')).toContain('round 2');
  jest.clearAllTimers();
});

test.each(['{"clientState":', 'null', '{"clientState":{"queries":[null]}}'])(
  'removes the unreadable cache %s',
  async (storedText) => {
    await storage.setItem('query-cache', storedText);

    await persistQueryClientRestore({
      queryClient: createQueryClient(),
      ...createPersistOptions(storage),
    });

    expect(await storage.getItem('query-cache')).toBeNull();
  },
);
