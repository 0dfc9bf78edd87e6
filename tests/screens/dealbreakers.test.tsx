import { screen, waitFor } from '@testing-library/react-native';

import { UserStorage } from '@/services/storage/UserStorage';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createOwnProfile, SAMPLE_SESSION } from '@/tests/in-memory-api/sample-records';
import { createFormValues } from '@/tests/support/profile-form';
import { advanceTime, renderApp } from '@/tests/support/render-app';
import { summarizeDealbreakers } from '@/utils/profiles/dealbreaker-labels';

async function openEditor(profileFields = {}) {
  const api = createInMemoryApi({ ownProfile: createOwnProfile(profileFields) });
  const app = await renderApp({ path: '/me', api });
  await app.pressButton(/^Dealbreakers/);
  return app;
}

async function pressControl({ user }, role, name) {
  await user.press(await screen.findByRole(role, { name }));
}

function listSentChanges({ api }) {
  return api.listRequests('patch', '/me/profile').map(({ body }) => body);
}

test.each([
  [{ acceptedGenders: ['nonbinary'] }, 'Non-binary people only'],
  [{ acceptedGenders: ['nonbinary', 'woman'] }, 'Women or non-binary people'],
  [{ acceptedGenders: ['woman', 'man', 'nonbinary'] }, 'Any stated gender'],
  [{}, 'Choose who you’d live with'],
])('summarizes %j as "%s"', (requirements, expectedText) => {
  expect(summarizeDealbreakers(requirements)).toBe(expectedText);
});

test('saves only the dealbreaker fields, and shows them on Me', async () => {
  const app = await openEditor();
  await app.selectOption('Woman');
  await pressControl(app, 'checkbox', 'Women');
  await pressControl(app, 'switch', 'No smokers, even outside');

  await app.pressButton('Save dealbreakers');

  expect(await screen.findByText('Women only · No smokers')).toBeVisible();
  expect(listSentChanges(app)).toEqual([
    { gender: 'woman', acceptedGenders: ['woman'], requiresNonSmoker: true },
  ]);
});

test.each([
  [
    'an unedited acceptedGenders follows it',
    'switch',
    'No smokers, even outside',
    { requiresNonSmoker: true },
  ],
  ['an edited acceptedGenders stays', 'checkbox', 'Women', { acceptedGenders: [] }],
])('after a change on another phone, %s', async (_title, role, name, expectedChanges) => {
  const app = await openEditor({ acceptedGenders: ['woman'] });
  await pressControl(app, role, name);
  await app.setConnected(false);
  app.api.state.ownProfile = createOwnProfile({
    gender: 'woman',
    acceptedGenders: ['woman', 'nonbinary'],
  });
  await advanceTime(60_000);
  await app.setConnected(true);
  await screen.findByRole('radio', { name: 'Woman', checked: true });

  await app.pressButton('Save dealbreakers');

  await waitFor(() => expect(listSentChanges(app)).toEqual([expectedChanges]));
});

test.each([
  [{ gender: null }, /^Without a gender, you’re hidden/],
  [{ gender: 'man', restrictedFields: ['gender'] }, /^Not everyone can see your gender/],
  [{ gender: 'man', restrictedFields: ['smoking'] }, /^Not everyone can see whether you smoke/],
])('the editor says that %j hides the user', async (profileFields, expectedNotice) => {
  await openEditor(profileFields);

  expect(await screen.findByText(/you’re hidden/)).toHaveTextContent(expectedNotice);
});

test.each(['Gender: Mutual', 'Smoking: Hidden'])(
  'Privacy says that %s hides the user',
  async (name) => {
    const app = await renderApp({ path: '/settings/privacy' });

    await app.selectOption(name);

    expect(await screen.findByText(/you’re hidden from people/)).toBeVisible();
  },
);

test('an empty Discover leads a user with dealbreakers to their editor', async () => {
  const ownProfile = createOwnProfile({ requiresNonSmoker: true });
  const app = await renderApp({ api: createInMemoryApi({ ownProfile }) });

  await app.pressButton('Review my dealbreakers');

  expect(app.getPathname()).toBe('/settings/dealbreakers');
});

test('onboarding saves dealbreakers, also from a draft of release 1.0.0', async () => {
  const values = createFormValues({
    gender: undefined,
    acceptedGenders: undefined,
    requiresNonSmoker: undefined,
  });
  await new UserStorage(SAMPLE_SESSION.userId).setJson('onboarding-draft', {
    section: 'basics',
    values,
  });
  const app = await renderApp({ api: createInMemoryApi({ ownProfile: null }) });
  await app.selectOption('Woman');
  await app.pressButton('Continue');
  await pressControl(app, 'checkbox', 'Women');
  await app.pressButton('Continue');
  await screen.findByText('Step 3 of 4');
  await app.pressButton('Continue');

  await app.pressButton('Save and see my matches');

  await waitFor(() =>
    expect(app.api.state.ownProfile).toMatchObject({
      gender: 'woman',
      acceptedGenders: ['woman'],
      requiresNonSmoker: false,
    }),
  );
});
