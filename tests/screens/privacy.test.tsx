import { screen } from '@testing-library/react-native';

import { FakeMap } from '@/dev/fakes/fake-map';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { SAMPLE_NEIGHBORHOOD } from '@/tests/in-memory-api/sample-records';
import { advanceTime, renderApp, SERVER_ERROR } from '@/tests/support/render-app';

const RESPONSE_DELAY_MS = 2000;

async function renderPrivacy(api = createInMemoryApi()) {
  const app = await renderApp({ path: '/settings/privacy', api });
  await screen.findByRole('heading', { name: 'Who sees what' });
  return app;
}

/** Saves each visibility change after RESPONSE_DELAY_MS, and rejects a change of rejectedKey. */
function createSlowApi(rejectedKey = undefined) {
  const api = createInMemoryApi();
  api.setHandler('put', '/me/privacy', async ({ body }) => {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    if (rejectedKey in body.fieldVisibility) throw SERVER_ERROR;
    Object.assign(api.state.privacy.fieldVisibility, body.fieldVisibility);
    return api.state.privacy;
  });
  return api;
}

const getRadio = (name) => screen.getByRole('radio', { name });

async function enterContactText(text, api = createInMemoryApi()) {
  const app = await renderPrivacy(api);
  await app.pressButton(/Contact for mutuals/);
  await app.user.paste(screen.getByLabelText('How to reach you'), text);
  return app;
}

test('has a control for each of the 13 visibility keys', async () => {
  await renderPrivacy();

  expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(13);
});

test('draws the own pin at the cell center and not at the search center', async () => {
  const cellCenter = { lat: 40.6714, lng: -73.938 };
  const api = createInMemoryApi();
  api.setHandler('get', '/neighborhood', () => ({ ...SAMPLE_NEIGHBORHOOD, ...cellCenter }));

  await renderPrivacy(api);

  await screen.findByLabelText('Your pin, near Bed-Stuy');
  expect(screen.UNSAFE_getByType(FakeMap).props.markers).toMatchObject([cellCenter]);
});

test.each([
  [/Show me on the map/, { showOnMap: false }],
  [/Pause my profile/, { isPaused: true }],
])('%s saves %j and removes the pin', async (name, expectedSettings) => {
  const { api, user } = await renderPrivacy();

  await user.press(screen.getByRole('switch', { name }));

  expect(await screen.findByText('You have no pin')).toBeVisible();
  expect(api.state.privacy).toMatchObject(expectedSettings);
});

test('shows successive changes before any response, and saves them in order', async () => {
  const { api, user } = await renderPrivacy(createSlowApi());

  for (const name of ['Budget: Mutual', 'Guests: Hidden', 'Budget: Hidden'])
    await user.press(getRadio(name));

  for (const delayMs of [0, RESPONSE_DELAY_MS, RESPONSE_DELAY_MS, RESPONSE_DELAY_MS]) {
    await advanceTime(delayMs);
    expect(getRadio('Budget: Hidden')).toBeChecked();
    expect(getRadio('Guests: Hidden')).toBeChecked();
  }
  expect(api.state.privacy.fieldVisibility).toMatchObject({ budget: 'hidden', guests: 'hidden' });
});

test('rolls back only the change that failed, and shows its error', async () => {
  const { api, user } = await renderPrivacy(createSlowApi('budget'));

  await user.press(getRadio('Budget: Hidden'));
  await user.press(getRadio('Guests: Hidden'));
  await advanceTime(2 * RESPONSE_DELAY_MS);

  expect(screen.getByText(SERVER_ERROR.message)).toBeOnTheScreen();
  expect(getRadio('Budget: Everyone')).toBeChecked();
  expect(getRadio('Guests: Hidden')).toBeChecked();
  expect(api.state.privacy.fieldVisibility.guests).toBe('hidden');
});

test('disables the controls while offline', async () => {
  const { setConnected } = await renderPrivacy();

  await setConnected(false);

  expect(getRadio('Budget: Hidden')).toBeDisabled();
  expect(screen.getByRole('switch', { name: /Show me on the map/ })).toBeDisabled();
});

describe('contact text', () => {
  test('saves normalized text and closes the sheet', async () => {
    const { api, user } = await enterContactText('  Text me:\n555 0118 ');

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Text me: 555 0118')).toBeVisible();
    expect(screen.queryByLabelText('How to reach you')).toBeNull();
    expect(api.state.privacy.contactText).toBe('Text me: 555 0118');
  });

  test('rejects 101 characters without a request', async () => {
    const { api, user } = await enterContactText('x'.repeat(101));

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Use 100 characters or fewer. This has 101.')).toBeOnTheScreen();
    expect(api.listRequests('put', '/me/privacy')).toEqual([]);
  });

  test('keeps the text when the save fails', async () => {
    const { api, user } = await enterContactText('@maya');
    api.setHandler('put', '/me/privacy', () => Promise.reject(SERVER_ERROR));

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText(SERVER_ERROR.message)).toBeOnTheScreen();
    expect(screen.getByLabelText('How to reach you')).toHaveDisplayValue('@maya');
  });

  test('asks before discarding unsaved text', async () => {
    const { user } = await enterContactText('@maya');

    await user.press(screen.getByRole('button', { name: 'Close' }));
    expect(screen.getByLabelText('How to reach you')).toHaveDisplayValue('@maya');
    await user.press(screen.getByRole('button', { name: 'Discard' }));

    expect(screen.queryByLabelText('How to reach you')).toBeNull();
  });
});
