import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { ApiError } from '@/services/api/ApiErrors';
import { createInMemoryApi, createPage } from '@/tests/in-memory-api/in-memory-api';
import { createProfile } from '@/tests/in-memory-api/sample-records';
import { advanceTime, renderApp, SERVER_ERROR } from '@/tests/support/render-app';

const PRIYA = createProfile();
const NOAH = createProfile({ userId: 'user-noah', firstName: 'Noah' });

function renderDiscover(listProfiles = () => createPage([PRIYA])) {
  const api = createInMemoryApi();
  api.setHandler('get', '/profiles', ({ query }) => listProfiles(query));
  return renderApp({ api });
}

function listQueries(api) {
  return api.listRequests('get', '/profiles').map((request) => request.query);
}

test('shows the score, budget, move-in month and distance band on a card', async () => {
  await renderDiscover(() => createPage([createProfile({ cleanliness: 2 })]));

  expect(await screen.findByLabelText('90% match')).toBeVisible();
  for (const text of ['$800–1,200', 'Feb 2099', '<2 km'])
    expect(screen.getByText(text)).toBeVisible();
});

test('names a conflict on a card', async () => {
  await renderDiscover(() => createPage([createProfile({ smoking: 'yes' })]));

  expect(await screen.findByText('Smoking conflict')).toBeVisible();
});

test.each([
  [2, 'no conflict', 'no'],
  [1, 'one conflict', 'yes'],
])('shows %i of the reasons on a card with %s', async (expectedCount, _description, smoking) => {
  await renderDiscover(() => createPage([createProfile({ smoking })]));

  expect(await screen.findAllByText(/^Both /)).toHaveLength(expectedCount);
});

test('sends one request with the trimmed text after typing pauses', async () => {
  const { api, user } = await renderDiscover(({ searchText }) =>
    createPage([searchText ? NOAH : PRIYA]),
  );

  await user.type(await screen.findByLabelText('Name or neighborhood'), ' noah ');

  expect(await screen.findByText('Noah')).toBeVisible();
  expect(listQueries(api)).toEqual([{}, { searchText: 'noah' }]);
});

test('combines the role, budget and pet filters', async () => {
  const { api, user } = await renderDiscover();

  await user.press(await screen.findByRole('checkbox', { name: 'Budget overlap' }));
  await user.press(screen.getByRole('checkbox', { name: 'Pet match' }));
  await user.press(screen.getByRole('button', { name: 'Any role' }));
  await user.press(screen.getByRole('radio', { name: 'Has a room' }));

  expect(listQueries(api).at(-1)).toEqual({
    role: 'holder',
    hasBudgetOverlap: true,
    isPetCompatible: true,
  });
});

test('clears the search and filters from the no-results state', async () => {
  const { user } = await renderDiscover(({ searchText }) => createPage(searchText ? [] : [PRIYA]));
  await user.press(await screen.findByRole('checkbox', { name: 'Pet match' }));
  await user.type(screen.getByLabelText('Name or neighborhood'), 'zed');

  await user.press(await screen.findByRole('button', { name: 'Show everyone' }));

  expect(await screen.findByText('Priya')).toBeVisible();
  expect(screen.getByLabelText('Name or neighborhood')).toHaveDisplayValue('');
  expect(screen.getByRole('checkbox', { name: 'Pet match' })).not.toBeChecked();
});

test('appends the next page, and lists a repeated profile once', async () => {
  await renderDiscover(({ cursor }) =>
    cursor === 'page-2' ? createPage([PRIYA, NOAH]) : { items: [PRIYA], nextCursor: 'page-2' },
  );

  fireEvent(await screen.findByText('Priya'), 'endReached');

  expect(await screen.findByText('Noah')).toBeVisible();
  expect(screen.getAllByText('Priya')).toHaveLength(1);
});

test('completes a running refetch before it loads the next page', async () => {
  const firstPage = { items: [PRIYA], nextCursor: 'page-2' };
  const { api } = await renderDiscover(() => firstPage);
  await screen.findByText('Priya');
  api.setHandler('get', '/profiles', async ({ query }) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return query.cursor
      ? createPage([NOAH])
      : { ...firstPage, items: [createProfile({ firstName: 'Amara' })] };
  });

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime(100);
  fireEvent(screen.getByText('Priya'), 'endReached');
  await advanceTime(3000);

  expect(screen.getByText('Amara')).toBeVisible();
  expect(await screen.findByText('Noah')).toBeVisible();
});

test('replaces the results with the loading state under a new filter', async () => {
  const { user } = await renderDiscover(({ isPetCompatible }) =>
    isPetCompatible ? new Promise(() => {}) : createPage([PRIYA]),
  );
  await screen.findByText('Priya');

  await user.press(screen.getByRole('checkbox', { name: 'Pet match' }));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('Priya')).toBeNull();
});

test('explains a 429, and later resumes at the refused page', async () => {
  const { api } = await renderDiscover(({ cursor }) =>
    cursor ? Promise.reject(new ApiError(429)) : { items: [PRIYA], nextCursor: 'page-2' },
  );
  fireEvent(await screen.findByText('Priya'), 'endReached');
  expect(await screen.findByText('That’s a lot of profiles at once')).toBeVisible();
  api.setHandler('get', '/profiles', () => createPage([NOAH]));

  await advanceTime(11_000);

  expect(screen.getByText('Noah')).toBeVisible();
  expect(screen.queryByText('That’s a lot of profiles at once')).toBeNull();
  expect(listQueries(api)).toEqual([{}, { cursor: 'page-2' }, { cursor: 'page-2' }]);
});

test('shows no unfiltered results under a filter that is selected offline', async () => {
  const { api, user, setConnected } = await renderDiscover();
  await screen.findByText('Priya');
  await setConnected(false);
  api.isReachable = true;
  api.setHandler('get', '/profiles', () => new Promise(() => {}));

  await user.press(screen.getByRole('checkbox', { name: 'Pet match' }));

  expect(await screen.findByRole('heading', { name: 'You’re offline' })).toBeVisible();
  expect(screen.queryByText('Priya')).toBeNull();
});

describe('pull to refresh', () => {
  async function refreshWith(listProfiles) {
    const { api } = await renderDiscover();
    await screen.findByText('Priya');
    api.setHandler('get', '/profiles', listProfiles);
    act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await advanceTime(100);
  }

  test('replaces the list', async () => {
    await refreshWith(() => createPage([NOAH]));

    expect(screen.getByText('Noah')).toBeVisible();
    expect(screen.queryByText('Priya')).toBeNull();
  });

  test('keeps the list under an inline error when the request fails', async () => {
    await refreshWith(() => Promise.reject(SERVER_ERROR));

    expect(screen.getByText(SERVER_ERROR.message)).toBeVisible();
    expect(screen.getByText('Priya')).toBeVisible();
  });
});

test.each([
  ['Widen radius', '/settings/location'],
  ['Join an event', '/events'],
])('leads from the empty state through "%s" to %s', async (name, expectedPath) => {
  const { user, getPathname } = await renderDiscover(() => createPage([]));
  await screen.findByText('No one in your area yet.');

  await user.press(screen.getByRole('button', { name }));

  expect(getPathname()).toBe(expectedPath);
});

test('loads the list on Retry after a 500', async () => {
  const { api, user } = await renderDiscover(() => Promise.reject(SERVER_ERROR));
  await screen.findByText(SERVER_ERROR.message);
  api.setHandler('get', '/profiles', () => createPage([PRIYA]));

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Priya')).toBeVisible();
});
