import { screen } from '@testing-library/react-native';

import { Avatar } from '@/components/ui/avatar';
import { FakeMap } from '@/dev/fakes/fake-map';
import { ApiError } from '@/services/api/ApiErrors';
import { RETRY_INTERVAL_MS } from '@/services/write-queue/WriteQueue';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import {
  createOwnProfile,
  createPrivacy,
  SAMPLE_NEIGHBORHOOD,
} from '@/tests/in-memory-api/sample-records';
import { advanceTime, renderApp, SERVER_ERROR } from '@/tests/support/render-app';

const RESPONSE_DELAY_MS = 2000;

async function renderPrivacy(api = createInMemoryApi()) {
  const app = await renderApp({ path: '/settings/privacy', api });
  await screen.findByRole('heading', { name: 'Who sees what' });
  return app;
}

/** The server applies each visibility change after getDelayMs, and refuses refusedKey. */
function createSlowApi({ getDelayMs = () => RESPONSE_DELAY_MS, refusedKey = undefined } = {}) {
  const api = createInMemoryApi();
  api.setHandler('put', '/me/privacy', async ({ body: { fieldVisibility } }) => {
    await new Promise((resolve) => setTimeout(resolve, getDelayMs(fieldVisibility)));
    if (refusedKey in fieldVisibility) throw new ApiError(422, { code: 'VALIDATION_FAILED' });
    Object.assign(api.state.privacy.fieldVisibility, fieldVisibility);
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

test('has a control for each of the 14 visibility keys', async () => {
  await renderPrivacy();

  expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(14);
});

test('draws the own pin at the cell center and not at the search center', async () => {
  const cellCenter = { lat: 40.6714, lng: -73.938 };
  const api = createInMemoryApi();
  api.setHandler('get', '/neighborhood', () => ({ ...SAMPLE_NEIGHBORHOOD, ...cellCenter }));

  await renderPrivacy(api);

  await screen.findByLabelText('Your pin, near Bed-Stuy');
  expect(screen.UNSAFE_getByType(FakeMap).props.markers).toMatchObject([cellCenter]);
});

test('saves showOnMap false and removes the pin', async () => {
  const { api, user } = await renderPrivacy();

  await user.press(screen.getByRole('switch', { name: /Show me on the map/ }));

  expect(await screen.findByText('You have no pin')).toBeVisible();
  expect(api.state.privacy.showOnMap).toBe(false);
});

test.each([
  ['everyone', '/photos/photo-1'],
  ['mutual', undefined],
  ['hidden', undefined],
])('with the photo visible to %s, draws the pin with photoUrl %s', async (photo, expectedUrl) => {
  const ownProfile = createOwnProfile({ photoUrl: '/photos/photo-1' });
  const privacy = createPrivacy({ fieldVisibility: { photo } });

  await renderPrivacy(createInMemoryApi({ ownProfile, privacy }));

  const pin = await screen.findByLabelText('Your pin, near Bed-Stuy');
  expect(pin.findByType(Avatar).props.profile.photoUrl).toBe(expectedUrl);
});

test('shows a change as saving until its response arrives', async () => {
  const { user } = await renderPrivacy(createSlowApi());

  await user.press(getRadio('Budget: Hidden'));
  expect(getRadio('Budget: Hidden')).toBeChecked();
  expect(screen.getByText('Saving…')).toBeVisible();

  await advanceTime(RESPONSE_DELAY_MS);
  expect(getRadio('Budget: Hidden')).toBeChecked();
  expect(screen.queryByText('Saving…')).toBeNull();
});

test('saves the last choice when the request of an earlier one is slower', async () => {
  const getDelayMs = ({ budget }) => (budget === 'mutual' ? RESPONSE_DELAY_MS : 0);
  const { api, user } = await renderPrivacy(createSlowApi({ getDelayMs }));

  await user.press(getRadio('Budget: Mutual'));
  await user.press(getRadio('Budget: Hidden'));
  await advanceTime(2 * RESPONSE_DELAY_MS);

  expect(api.state.privacy.fieldVisibility.budget).toBe('hidden');
});

test('rolls back only the change that was refused, and says so', async () => {
  const { api, user } = await renderPrivacy(createSlowApi({ refusedKey: 'budget' }));

  await user.press(getRadio('Budget: Hidden'));
  await user.press(getRadio('Guests: Hidden'));
  await advanceTime(2 * RESPONSE_DELAY_MS);

  expect(screen.getByText(/^Your privacy change wasn’t saved/)).toBeOnTheScreen();
  expect(getRadio('Budget: Everyone')).toBeChecked();
  expect(api.state.privacy.fieldVisibility.guests).toBe('hidden');
});

describe('a change that does not reach the server', () => {
  async function turnMapOffWithoutResponse() {
    const app = await renderPrivacy();
    await screen.findByLabelText('Your pin, near Bed-Stuy');
    app.api.isReachable = false;
    await app.user.press(screen.getByRole('switch', { name: /Show me on the map/ }));
    await advanceTime(RESPONSE_DELAY_MS);
    return app;
  }

  test('shows as not saved, beside the pin that others still see', async () => {
    await turnMapOffWithoutResponse();

    expect(screen.getByText('Not saved yet')).toBeVisible();
    expect(screen.getByLabelText('Your pin, near Bed-Stuy')).toBeOnTheScreen();
  });

  test('is saved after a restart', async () => {
    const { api, unmount } = await turnMapOffWithoutResponse();
    unmount();
    api.isReachable = true;

    await renderApp({ api });
    await advanceTime(RETRY_INTERVAL_MS);

    expect(api.state.privacy.showOnMap).toBe(false);
  });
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

  test('opens with the text that another phone saved', async () => {
    const { api, pressButton } = await renderPrivacy();
    api.state.privacy.contactText = '@maya';

    await pressButton(/Contact for mutuals/);

    expect(await screen.findByDisplayValue('@maya')).toBeOnTheScreen();
  });

  test('rejects 101 characters without a request', async () => {
    const { api, user } = await enterContactText('x'.repeat(101));

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Use 100 characters or fewer. This has 101.')).toBeOnTheScreen();
    expect(api.listRequests('put', '/me/privacy')).toEqual([]);
  });

  test('keeps the text, marked as not saved, while the server fails', async () => {
    const { api, user } = await enterContactText('@maya');
    api.setHandler('put', '/me/privacy', () => Promise.reject(SERVER_ERROR));

    await user.press(screen.getByRole('button', { name: 'Save' }));
    await advanceTime(0);
    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getAllByText('Not saved yet').at(-1)).toBeOnTheScreen();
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
