import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/ApiErrors';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createOwnProfile } from '@/tests/in-memory-api/sample-records';
import { advanceTime, renderApp, SERVER_ERROR } from '@/tests/support/render-app';

const PHOTO_URL = '/photos/photo-1';
const RESPONSE_DELAY_MS = 5000;
const deleteFile = jest.fn();

beforeEach(() => deleteFile.mockClear());

async function openScreen(path, { profile = {}, adapters = {} } = {}) {
  const api = createInMemoryApi({ ownProfile: createOwnProfile(profile) });
  api.setHandler('put', '/me/photo', () =>
    Object.assign(api.state.ownProfile, { photoUrl: PHOTO_URL }),
  );
  api.setHandler('delete', '/me/photo', () =>
    Object.assign(api.state.ownProfile, { photoUrl: null }),
  );
  const pickPhoto = jest.fn(async () => ({
    status: 'picked',
    formData: new FormData(),
    deleteFile,
  }));
  return renderApp({ path, api, adapters: { pickPhoto, ...adapters } });
}

describe('Edit profile', () => {
  test('saves the changes of several sections and returns to Me with a toast', async () => {
    const app = await openScreen('/me');
    await app.pressButton('Edit profile');
    await app.enterText('First name', 'Zoë');
    await app.selectOption('Housing');
    await app.enterText('Maximum', '1.500');

    await app.pressButton('Save');

    expect(await screen.findByText('Profile saved.')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/me');
    expect(app.api.state.ownProfile).toEqual(
      createOwnProfile({ firstName: 'Zoë', budgetMax: 1500 }),
    );
  });

  test('saves while the unchanged dates are in the past', async () => {
    const profile = { moveInFrom: '2020-01-01', moveInTo: '2020-02-01' };
    const app = await openScreen('/settings/profile?section=housing', { profile });
    await app.enterText('Minimum', '900');

    await app.pressButton('Save');

    expect(app.api.state.ownProfile).toMatchObject({ ...profile, budgetMin: 900 });
  });

  test('opens the room block when a new holder saves without it', async () => {
    const app = await openScreen('/settings/profile');
    await app.selectOption('I have a room');

    await app.pressButton('Save');

    expect(await screen.findByText('Choose the date your room is available.')).toBeVisible();
  });

  test('counts the bio in code points', async () => {
    const app = await openScreen('/settings/profile');

    await app.enterText('Your bio', 'Hi 🏠');

    expect(screen.getByText('Optional · 4/300')).toBeVisible();
  });

  test('asks before discarding a change', async () => {
    const app = await openScreen('/me');
    await app.pressButton('Edit profile');
    await app.enterText('First name', 'Zoë');

    await app.pressButton('Back');
    await app.pressButton('Keep editing');

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Zoë');
  });

  test('closes without asking when nothing changed', async () => {
    const app = await openScreen('/me');
    await app.pressButton('Edit profile');
    await app.selectOption('Housing');
    await app.enterText('Maximum', '1200');

    await app.pressButton('Back');

    expect(app.getPathname()).toBe('/me');
  });
});

describe('with changes from another phone', () => {
  test('replaces the cached values, except those being edited', async () => {
    const app = await openScreen('/me');
    await screen.findByText('Bed-Stuy · 5 km');
    app.api.setHandler('get', '/me/profile', async () => {
      await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
      return createOwnProfile({ firstName: 'May', bio: 'Night nurse.', budgetMax: 1500 });
    });
    await app.pressButton('Edit profile');
    await app.enterText('First name', 'Zoë');

    await advanceTime(RESPONSE_DELAY_MS);

    expect(await screen.findByDisplayValue('Night nurse.')).toBeOnTheScreen();
    await app.pressButton('Save');
    expect(app.api.listRequests('patch', '/me/profile')[0].body).toEqual({ firstName: 'Zoë' });
  });

  test('saves the radius without reverting a change that it never saw', async () => {
    const app = await openScreen('/settings/location');
    fireEvent(await screen.findByLabelText('Search radius'), 'valueChange', 20);
    await advanceTime(0);
    app.api.state.ownProfile.budgetMax = 1500;

    await app.pressButton('Save');

    const [{ body }] = app.api.listRequests('patch', '/me/profile');
    expect(body).toEqual({ searchArea: { radiusKm: 20 } });
  });
});

describe('during a slow Save', () => {
  async function startFailingSave() {
    const app = await openScreen('/me');
    app.api.setHandler('patch', '/me/profile', async () => {
      await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
      throw SERVER_ERROR;
    });
    await app.pressButton('Edit profile');
    await app.enterText('First name', 'Zoë');
    await app.pressButton('Save');
    return app;
  }

  async function leaveFailingSave() {
    const app = await startFailingSave();
    await app.pressButton('Back');
    await app.pressButton('Leave');
    return app;
  }

  test('locks the fields until it fails', async () => {
    await startFailingSave();
    await advanceTime(0);
    expect(screen.getByLabelText('First name')).toBeDisabled();

    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByDisplayValue('Zoë')).toBeEnabled();
  });

  test('sends the change again after it failed', async () => {
    const app = await startFailingSave();
    await advanceTime(RESPONSE_DELAY_MS);
    await screen.findByText(SERVER_ERROR.message);

    await app.pressButton('Save');

    expect(app.api.listRequests('patch', '/me/profile')[1].body).toEqual({ firstName: 'Zoë' });
  });

  test('reopens with the values being saved', async () => {
    const app = await leaveFailingSave();

    await app.pressButton('Edit profile');

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Zoë');
  });

  test('reports a failure after the screen has closed', async () => {
    await leaveFailingSave();

    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByText(SERVER_ERROR.message)).toBeOnTheScreen();
  });
});

describe('photo', () => {
  test('uploads a picked photo without Save', async () => {
    const app = await openScreen('/settings/profile');

    await app.pressButton('Add a photo');

    expect(await screen.findByRole('button', { name: 'Change photo' })).toBeVisible();
    expect(app.api.state.ownProfile.photoUrl).toBe(PHOTO_URL);
  });

  test('deletes the picked file after the upload', async () => {
    const app = await openScreen('/settings/profile');

    await app.pressButton('Add a photo');

    await screen.findByRole('button', { name: 'Change photo' });
    expect(deleteFile).toHaveBeenCalledTimes(1);
  });

  test('removes the photo', async () => {
    const app = await openScreen('/settings/profile', { profile: { photoUrl: PHOTO_URL } });

    await app.pressButton('Remove photo');

    expect(await screen.findByRole('button', { name: 'Add a photo' })).toBeVisible();
    expect(app.api.state.ownProfile.photoUrl).toBeNull();
  });

  test('retries a failed upload without opening the picker again', async () => {
    const app = await openScreen('/settings/profile');
    app.api.setHandler('put', '/me/photo', () => Promise.reject(new ApiError(500, {})));
    await app.pressButton('Add a photo');

    await app.pressButton('Retry');

    expect(app.api.listRequests('put', '/me/photo')).toHaveLength(2);
    expect(app.adapters.pickPhoto).toHaveBeenCalledTimes(1);
    expect(deleteFile).not.toHaveBeenCalled();
  });

  test('shows a toast when the upload fails while another section is open', async () => {
    const app = await openScreen('/settings/profile');
    let rejectUpload;
    app.api.setHandler(
      'put',
      '/me/photo',
      () => new Promise((_, reject) => (rejectUpload = reject)),
    );
    await app.pressButton('Add a photo');
    await screen.findByText('Uploading…');
    await app.selectOption('Housing');

    await act(async () => rejectUpload(new ApiError(500, {})));

    expect(await screen.findByText('Your photo change wasn’t saved.')).toBeOnTheScreen();
  });

  test.each([
    ['Photo access is off', async () => ({ status: 'denied' })],
    ['We couldn’t open that photo', () => Promise.reject(new Error('Decoding failed'))],
  ])('shows %j and uploads nothing', async (expectedTitle, pickPhoto) => {
    const app = await openScreen('/settings/profile', { adapters: { pickPhoto } });

    await app.pressButton('Add a photo');

    expect(await screen.findByText(expectedTitle)).toBeVisible();
    expect(app.api.listRequests('put', '/me/photo')).toEqual([]);
  });
});

describe('Location and radius', () => {
  async function changeRadius(radiusKm) {
    const app = await openScreen('/me');
    await app.pressButton(/^Location and radius/);
    fireEvent(await screen.findByLabelText('Search radius'), 'valueChange', radiusKm);
    return app;
  }

  test('changes only radiusKm and shows it on Me', async () => {
    const app = await changeRadius(20);

    await app.pressButton('Save');
    await advanceTime(100);

    const searchArea = { ...createOwnProfile().searchArea, radiusKm: 20 };
    expect(await screen.findByText('Bed-Stuy · 20 km')).toBeVisible();
    expect(app.api.state.ownProfile).toEqual(createOwnProfile({ searchArea }));
  });

  test('keeps the saved radius when the change is discarded', async () => {
    const app = await changeRadius(20);

    await app.pressButton('Back');
    await app.pressButton('Discard changes');

    expect(await screen.findByText('Bed-Stuy · 5 km')).toBeVisible();
  });
});
