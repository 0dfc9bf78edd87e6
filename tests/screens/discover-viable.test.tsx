import { screen } from '@testing-library/react-native';

import { createInMemoryApi, createPage } from '@/tests/in-memory-api/in-memory-api';
import { createProfile } from '@/tests/in-memory-api/sample-records';
import { renderApp } from '@/tests/support/render-app';
import { summarizeHiddenProfiles } from '@/utils/discover/hidden-profiles';

const SMOKER = createProfile({ userId: 'user-theo', firstName: 'Theo', smoking: 'yes' });

async function enableViableFilter(viableProfiles) {
  const api = createInMemoryApi();
  api.setHandler('get', '/profiles', ({ query }) =>
    query.isViable
      ? { ...createPage(viableProfiles), hiddenProfiles: { count: 1, conflicts: ['smoking'] } }
      : createPage([...viableProfiles, SMOKER]),
  );
  const app = await renderApp({ api });
  await screen.findByText('Theo');
  await app.user.press(screen.getByRole('checkbox', { name: 'Could work', checked: false }));
  return app;
}

test.each([
  [0, [], 'No one hidden: everyone here could work'],
  [14, ['moveInMismatch', 'rentAboveBudget', 'pets'], '14 hidden: dates, rent, pets'],
  [
    1200,
    ['budgetMismatch', 'smoking', 'pets', 'moveInMismatch'],
    '1,200 hidden: budget, smoking, pets and more',
  ],
])('summarizes %i hidden profiles with %j', (count, conflicts, expectedText) => {
  expect(summarizeHiddenProfiles({ count, conflicts })).toBe(expectedText);
});

test('Could work says how many it hid, and why', async () => {
  await enableViableFilter([createProfile()]);

  expect(await screen.findByText('1 hidden: smoking')).toBeVisible();
  expect(screen.queryByText('Theo')).toBeNull();
});

test('offers the hidden profiles when Could work hides everyone', async () => {
  const { pressButton } = await enableViableFilter([]);
  await screen.findByText('1 person is hidden because of smoking.');

  await pressButton('Show them anyway');

  expect(await screen.findByText('Theo')).toBeVisible();
});

test('keeps the filters across a restart', async () => {
  const app = await enableViableFilter([createProfile()]);
  await app.pressButton('Any role');
  await app.selectOption('Has a room');
  app.unmount();

  await renderApp({ api: app.api });

  expect(await screen.findByRole('checkbox', { name: 'Could work' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Has a room' })).toBeVisible();
});
