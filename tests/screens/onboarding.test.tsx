import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { FAKE_DEVICE_LOCATION } from '@/dev/fakes/fake-adapters';
import { ApiError } from '@/services/api/ApiErrors';
import { UserStorage } from '@/services/storage/UserStorage';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createOwnProfile, SAMPLE_SESSION } from '@/tests/in-memory-api/sample-records';
import { createFormValues } from '@/tests/support/profile-form';
import { advanceTime, renderApp, SERVER_ERROR } from '@/tests/support/render-app';

// Release 1.0.0 stored its drafts under this key.
const ONBOARDING_DRAFT_KEY = 'onboarding-draft';
const SAVE_LABEL = 'Save and see my matches';
const MAP_LABEL = 'Map for picking your search area';
const storage = new UserStorage(SAMPLE_SESSION.userId);

async function openOnboarding(adapters?) {
  const app = await renderApp({ api: createInMemoryApi({ ownProfile: null }), adapters });
  await screen.findByText(/^Step \d of 4$/);
  return {
    ...app,
    getSavedBody: () => app.api.listRequests('put', '/me/profile').at(-1)?.body,
  };
}

async function openStep(section, valueOverrides?, adapters?) {
  await storage.setJson(ONBOARDING_DRAFT_KEY, {
    section,
    values: createFormValues(valueOverrides),
  });
  return openOnboarding(adapters);
}

afterEach(() => jest.restoreAllMocks());

describe('steps', () => {
  test('stays on a step that has an invalid field', async () => {
    const playHaptic = jest.fn();
    const app = await openOnboarding({ playHaptic });

    await app.pressButton('Continue');

    expect(await screen.findByText('Enter your first name.')).toBeVisible();
    expect(screen.getByText('Step 1 of 4')).toBeVisible();
    expect(playHaptic).toHaveBeenCalledWith('error');
  });

  test('clears an error when its question is answered', async () => {
    const app = await openStep('lifestyle', { noise: null });
    await app.pressButton('Continue');
    await screen.findByText('Choose a number from 1 to 5.');

    await app.user.press(within(screen.getByLabelText('Noise')).getByRole('radio', { name: /^2/ }));

    expect(screen.queryByText('Choose a number from 1 to 5.')).toBeNull();
  });

  test('keeps typed text across Back and Continue', async () => {
    const app = await openStep('housing');
    await app.enterText('Minimum', '1,20');

    await app.pressButton('Back');
    await app.pressButton('Continue');

    expect(await screen.findByLabelText('Minimum')).toHaveDisplayValue('1,20');
  });

  test('opens the previous step on Android back', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openStep('lifestyle');

    await act(async () => addListener.mock.lastCall[1]());

    expect(screen.getByText('Step 1 of 4')).toBeVisible();
  });

  test('signs out from the first step and removes the draft', async () => {
    const app = await openStep('basics');

    await app.pressButton('Sign out');
    await app.pressButton('Yes, sign out');

    expect(await screen.findByRole('button', { name: 'Sign in with email' })).toBeVisible();
    expect(await storage.getItem(ONBOARDING_DRAFT_KEY)).toBeNull();
  });
});

describe('draft', () => {
  test('restores the step and the typed text after a restart', async () => {
    const app = await openStep('lifestyle');
    await app.pressButton('Continue');
    fireEvent.changeText(await screen.findByLabelText('Maximum'), '1.4k');
    await advanceTime(0);
    app.unmount();

    await openOnboarding();

    expect(screen.getByLabelText('Maximum')).toHaveDisplayValue('1.4k');
  });

  test('returns to Housing when a stored date has passed', async () => {
    await openStep('location', { moveInFrom: '2020-01-01' });

    expect(await screen.findByText('Choose today or a later date.')).toBeVisible();
    expect(screen.getByText('Step 3 of 4')).toBeVisible();
  });

  test.each(['{', '{"section":"housing","values":{"budgetMin":800}}'])(
    'starts empty when the stored draft is %s',
    async (json) => {
      await storage.setItem(ONBOARDING_DRAFT_KEY, json);

      await openOnboarding();

      expect(screen.getByLabelText('First name')).toHaveDisplayValue('');
    },
  );
});

describe('Housing', () => {
  test('shows on blur how an amount was read', async () => {
    const app = await openStep('housing');

    await app.enterText('Maximum', '$1.4k/mo');

    expect(screen.getByLabelText('Maximum')).toHaveDisplayValue('1,400');
  });

  test('raises no error while an amount is half typed', async () => {
    const app = await openStep('housing', { budgetMax: '' });

    await app.user.type(screen.getByLabelText('Maximum'), '1,2', { skipBlur: true });

    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  test('enables Continue when a higher maximum fixes the budget error', async () => {
    const app = await openStep('housing');
    await app.enterText('Minimum', '1500');
    expect(await screen.findByText('Lower it to $1,200 or raise the maximum.')).toBeVisible();

    fireEvent.changeText(screen.getByLabelText('Maximum'), '1500');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled());
  });

  test('defaults to the currency of the phone’s region', async () => {
    jest
      .spyOn(jest.requireMock('expo-localization'), 'getLocales')
      .mockReturnValue([{ currencyCode: 'GBP' }]);

    await openOnboarding();

    expect((await storage.getJson(ONBOARDING_DRAFT_KEY)).values.currency).toBe('GBP');
  });

  test('changes the currency through the search', async () => {
    const app = await openStep('housing');
    await app.pressButton('Currency, USD');

    await app.enterText('Search by name or code', 'zloty');
    await app.user.press(await screen.findByRole('radio', { name: 'Polish Zloty, PLN' }));

    expect(screen.getByRole('button', { name: 'Currency, PLN' })).toBeVisible();
  });
});

describe('Location', () => {
  test('sends nothing before a point is picked', async () => {
    const app = await openStep('location', { searchCenter: null });

    await app.pressButton(SAVE_LABEL);

    expect(await screen.findByText(/use your location to pick a spot/)).toBeVisible();
    expect(app.getSavedBody()).toBeUndefined();
  });

  test('saves the device location and the radius', async () => {
    const app = await openStep('location', { searchCenter: null });

    await app.pressButton('Use my location');
    await screen.findByText('Near Bed-Stuy');
    fireEvent(screen.getByLabelText('Search radius'), 'valueChange', 12);
    await app.pressButton(SAVE_LABEL);

    expect(app.getSavedBody().searchArea).toEqual({
      ...FAKE_DEVICE_LOCATION,
      neighborhoodLabel: null,
      radiusKm: 12,
    });
  });

  test.each([
    ['denied', 'Location access is off'],
    ['unavailable', 'We couldn’t find your location'],
  ])('saves a point on the map when the location is %s', async (status, expectedTitle) => {
    const app = await openStep(
      'location',
      { searchCenter: null },
      { getCurrentLocation: async () => ({ status }) },
    );
    await app.pressButton('Use my location');
    expect(await screen.findByText(expectedTitle)).toBeVisible();

    fireEvent.press(screen.getByLabelText(MAP_LABEL), { lat: 40.71, lng: -73.95 });
    await app.pressButton(SAVE_LABEL);

    expect(app.getSavedBody().searchArea).toMatchObject({ lat: 40.71, lng: -73.95, radiusKm: 5 });
  });

  test('sends showOnMap true after the switch is turned on', async () => {
    const app = await openStep('location');

    await app.user.press(
      screen.getByRole('switch', { name: /Show me on the map/, checked: false }),
    );
    await app.pressButton(SAVE_LABEL);

    expect(app.getSavedBody().showOnMap).toBe(true);
  });
});

describe('saving', () => {
  test('opens Discover and removes the draft', async () => {
    const app = await openStep('location');

    await app.pressButton(SAVE_LABEL);

    expect(await screen.findByRole('heading', { name: 'Discover' })).toBeVisible();
    expect(await storage.getItem(ONBOARDING_DRAFT_KEY)).toBeNull();
  });

  test('shows a 422 beside its field on that field’s step', async () => {
    const app = await openStep('location');
    app.api.setHandler('put', '/me/profile', () => {
      throw new ApiError(422, { fieldErrors: { birthYear: 'You need to be 18 or older.' } });
    });

    await app.pressButton(SAVE_LABEL);
    await advanceTime(0);

    expect(screen.getByHintText('You need to be 18 or older.')).toHaveDisplayValue('1998');
  });

  test('keeps the draft and shows the error after a 500', async () => {
    const app = await openStep('location');
    app.api.setHandler('put', '/me/profile', () => {
      throw new ApiError(500, { message: 'Something went wrong on our side.' });
    });

    await app.pressButton(SAVE_LABEL);

    expect(await screen.findByText('Something went wrong on our side.')).toBeVisible();
    expect((await storage.getJson(ONBOARDING_DRAFT_KEY)).values).toEqual(createFormValues());
  });

  test('reaches the last step offline, where Save is disabled', async () => {
    const app = await openStep('housing');
    await app.setConnected(false);

    await app.pressButton('Continue');

    expect(await screen.findByRole('button', { name: SAVE_LABEL })).toBeDisabled();
    expect(screen.getByText('Offline – reconnect to save your profile')).toBeVisible();
  });
});

describe('after a failed Save that created the profile', () => {
  async function changeAnswersAfterFailedSave() {
    const app = await openStep('location', { showOnMap: true });
    app.api.setHandler('put', '/me/profile', ({ body: { budgetMax } }) => {
      const isFirstSave = app.api.state.ownProfile === null;
      app.api.state.ownProfile = createOwnProfile({ budgetMax });
      if (isFirstSave) throw SERVER_ERROR;
      return app.api.state.ownProfile;
    });
    await app.pressButton(SAVE_LABEL);
    await screen.findByText(SERVER_ERROR.message);
    await app.setConnected(false);
    await app.user.press(screen.getByRole('switch', { name: /Show me on the map/ }));
    await app.pressButton('Back');
    await app.enterText('Maximum', '1500');
    await app.pressButton('Continue');
    return app;
  }

  test('keeps the form on reconnecting, and saves the later answers', async () => {
    const app = await changeAnswersAfterFailedSave();

    await app.setConnected(true);
    await advanceTime(100);
    await app.pressButton(SAVE_LABEL);

    expect(await screen.findByRole('heading', { name: 'Discover' })).toBeVisible();
    expect(app.api.state).toMatchObject({
      ownProfile: { budgetMax: 1500 },
      privacy: { showOnMap: false },
    });
  });

  test('keeps the form and the later answers after a restart', async () => {
    const { api, unmount, setConnected } = await changeAnswersAfterFailedSave();
    await setConnected(true);
    unmount();

    await renderApp({ api });

    expect(await screen.findByRole('switch', { name: /Show me on the map/ })).not.toBeChecked();
  });
});
