import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { FAKE_DEVICE_LOCATION } from '@/dev/fakes/fake-adapters';
import { ApiError } from '@/services/api/ApiErrors';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import {
  createEvent,
  SAMPLE_NEIGHBORHOOD,
  SAMPLE_SESSION,
} from '@/tests/in-memory-api/sample-records';
import { advanceTime, readStoredText, renderApp, SERVER_ERROR } from '@/tests/support/render-app';

const NEXT_YEAR = new Date().getFullYear() + 1;
const EDIT_PATH = '/events/event-1/edit';
const COPY_PATH = '/events/new?copyFrom=event-1';

function FixedDatePicker({ onConfirm }) {
  return <Button label="Done" onPress={() => onConfirm(`${NEXT_YEAR}-01-15T19:00`)} />;
}

async function renderEditor(path, { eventFields = {}, adapters = {} } = {}) {
  const event = createEvent({ hostId: SAMPLE_SESSION.userId, ...eventFields });
  const api = createInMemoryApi({ isHost: true, events: [event] });
  const app = await renderApp({
    path,
    api,
    adapters: { DatePicker: FixedDatePicker, ...adapters },
  });
  return { ...app, event };
}

test('publishes a new event with its times in the zone of the picked venue', async () => {
  const { api, pressButton, enterText } = await renderEditor('/events/new');
  api.setHandler('get', '/neighborhood', () => ({
    ...SAMPLE_NEIGHBORHOOD,
    timeZone: 'America/Chicago',
  }));

  await enterText('Title', ' Loop  Mixer ');
  await pressButton('Drop pin');
  fireEvent.press(screen.getByLabelText('Map for picking the venue'), { lat: 41.88, lng: -87.63 });
  await pressButton('Use this spot');
  await enterText('Venue name', 'The Annex');
  await enterText('Address', '1 State St');
  await pressButton(/^Starts/);
  await pressButton('Done');
  await pressButton('Increase capacity');
  await pressButton('Publish');
  await pressButton('Publish now');
  await pressButton('Later');

  expect(await screen.findByText('Open for RSVPs')).toBeVisible();
  expect(api.listRequests('post', '/events').map(({ body }) => body)).toEqual([
    {
      id: expect.any(String),
      title: 'Loop Mixer',
      neighborhoodLabel: 'Bed-Stuy',
      description: '',
      venueName: 'The Annex',
      venueAddress: '1 State St',
      lat: 41.88,
      lng: -87.63,
      startsAt: `${NEXT_YEAR}-01-16T01:00:00.000Z`,
      endsAt: `${NEXT_YEAR}-01-16T03:00:00.000Z`,
      capacity: 25,
      roundMinutes: 5,
      roundCount: 10,
    },
  ]);
});

test('an empty form shows its errors, plays the error haptic and sends nothing', async () => {
  const playHaptic = jest.fn();
  const { api, pressButton } = await renderEditor('/events/new', { adapters: { playHaptic } });

  await pressButton('Publish');

  expect(await screen.findByText('Give your event a title.')).toBeVisible();
  expect(screen.getByText('Drop a pin on the venue.')).toBeVisible();
  expect(playHaptic).toHaveBeenCalledWith('error');
  expect(api.listRequests('post', '/events')).toEqual([]);
});

test('sends only the changed fields', async () => {
  const { api, pressButton } = await renderEditor(EDIT_PATH, {
    eventFields: { lat: 40.7, lng: -73.9 },
  });

  await pressButton('Move pin');
  await pressButton('Use my location');
  await screen.findByRole('button', { name: 'Use my location', disabled: false });
  await pressButton('Use this spot');
  await pressButton('Save changes');
  await screen.findByText('Changes saved.');

  expect(api.listRequests('patch', '/events/event-1').map(({ body }) => body)).toEqual([
    { ...FAKE_DEVICE_LOCATION, neighborhoodLabel: 'Bed-Stuy' },
  ]);
});

test.each([
  ['denied', 'Location access is off'],
  ['unavailable', 'We couldn’t find your location'],
])('explains a device location that is %s', async (status, expectedText) => {
  const { pressButton } = await renderEditor('/events/new', {
    adapters: { getCurrentLocation: async () => ({ status }) },
  });

  await pressButton('Drop pin');
  await pressButton('Use my location');

  expect(await screen.findByText(expectedText)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Use this spot' })).toBeDisabled();
});

test('a retry after a failed publish reuses the draft', async () => {
  const { api, pressButton, enterText } = await renderEditor(COPY_PATH);
  const publishEvent = jest
    .fn(() => createEvent({ ...api.state.events[1], status: 'published' }))
    .mockImplementationOnce(() => {
      throw new ApiError(503, { code: 'STORAGE_UNAVAILABLE', message: 'Try again shortly.' });
    });
  api.setHandler('post', '/events/{id}/publish', publishEvent);

  await pressButton('Publish');
  await pressButton('Publish now');
  await screen.findByText('Try again shortly.');
  await enterText('Title', 'Second Attempt');
  await pressButton('Publish');
  await pressButton('Publish now');

  expect(await screen.findByRole('heading', { name: 'Second Attempt' })).toBeVisible();
  expect(api.listRequests('post', '/events')).toHaveLength(1);
  expect(api.listRequests('post', '/events/event-2/publish')).toHaveLength(2);
});

test('Save draft does not report a draft after a publication whose response failed', async () => {
  const { api, event, pressButton } = await renderEditor(EDIT_PATH, {
    eventFields: { status: 'draft' },
  });
  api.setHandler('post', '/events/{id}/publish', () => {
    event.status = 'published';
    throw SERVER_ERROR;
  });
  await pressButton('Publish');
  await pressButton('Publish now');
  await screen.findByText(SERVER_ERROR.message);

  await pressButton('Save draft');

  expect(await screen.findByText('Changes saved.')).toBeOnTheScreen();
});

test('restores a new event after a restart', async () => {
  const { enterText, unmount } = await renderEditor('/events/new');
  await enterText('Title', 'Typed Title');
  unmount();

  await renderEditor('/events/new');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Typed Title');
});

test('repeats the id of an unconfirmed creation after a restart', async () => {
  const firstApp = await renderEditor(COPY_PATH);
  firstApp.api.setHandler('post', '/events', () => new Promise(() => {}));
  await firstApp.enterText('Title', 'Typed Title');
  await firstApp.pressButton('Save draft');
  await advanceTime(100);
  firstApp.unmount();
  const secondApp = await renderEditor(COPY_PATH);

  await secondApp.pressButton('Save draft');
  await screen.findByText('Draft saved.');

  const [firstRequest] = firstApp.api.listRequests('post', '/events');
  expect(secondApp.api.listRequests('post', '/events')).toMatchObject([
    { body: firstRequest.body },
  ]);
});

test.each([[['Save draft']], [['Close', 'Discard changes']]])(
  'removes the stored new event after %j',
  async (labels) => {
    const { pressButton, enterText } = await renderEditor(COPY_PATH);
    await enterText('Title', 'Typed Title');
    expect(await readStoredText()).toContain('new-event-');

    for (const label of labels) await pressButton(label);

    expect(await readStoredText()).not.toContain('new-event-');
  },
);

test('opens with the values of the server, not of the cache', async () => {
  const { event, pressButton } = await renderEditor('/events/event-1');
  await screen.findByText('Open for RSVPs');
  event.title = 'Edited Elsewhere';

  await pressButton('Edit');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Edited Elsewhere');
});

async function startSlowSave() {
  const app = await renderEditor('/events/event-1');
  let finishSave;
  const responsePromise = new Promise((resolve) => (finishSave = resolve));
  app.api.setHandler('patch', '/events/{id}', ({ body }) =>
    responsePromise.then(() => Object.assign(app.event, body)),
  );
  await app.pressButton('Edit');
  await app.enterText('Title', 'Typed Title');
  await app.pressButton('Save changes');
  await advanceTime(100);
  return { ...app, finishSave };
}

test('locks the fields during a save', async () => {
  await startSlowSave();

  expect(screen.getByLabelText('Title')).toBeDisabled();
});

test('reopens with the values of a save that was still pending', async () => {
  const { pressButton, finishSave } = await startSlowSave();
  await pressButton('Close');
  await pressButton('Leave');
  await pressButton('Edit');
  await advanceTime(100);

  finishSave();

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Typed Title');
});

test('sends a field that is changed back after the response to its edit failed', async () => {
  const { api, event, pressButton, enterText } = await renderEditor(EDIT_PATH);
  const originalTitle = event.title;
  api.setHandler('patch', '/events/{id}', ({ body }) => {
    Object.assign(event, body);
    if (body.title !== originalTitle) throw SERVER_ERROR;
    return event;
  });
  await enterText('Title', 'Second Thoughts');
  await pressButton('Save changes');
  await screen.findByText(SERVER_ERROR.message);

  await enterText('Title', originalTitle);
  await pressButton('Save changes');

  await screen.findByText('Changes saved.');
  expect(event.title).toBe(originalTitle);
});

test('shows a server field error once and keeps the typed text', async () => {
  const { api, pressButton, enterText } = await renderEditor(EDIT_PATH);
  const message = 'Use a different title.';
  api.setHandler('patch', '/events/{id}', () => {
    throw new ApiError(422, {
      code: 'VALIDATION_FAILED',
      message,
      fieldErrors: { title: message },
    });
  });

  await enterText('Title', 'Typed Title');
  await pressButton('Save changes');

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByHintText(message)).toHaveDisplayValue('Typed Title');
});

test('asks before closing with unsaved changes', async () => {
  const { pressButton, enterText } = await renderEditor(EDIT_PATH);

  await enterText('Title', 'Typed Title');
  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Typed Title');
});

test('cancelling the event closes the editor despite unsaved changes', async () => {
  const { event, pressButton, enterText } = await renderEditor('/events/event-1');

  await pressButton('Edit');
  await enterText('Title', 'Typed Title');
  await pressButton('Cancel event');
  await pressButton('Cancel and tell everyone');

  expect(await screen.findByText('This event was cancelled')).toBeVisible();
  expect(event.status).toBe('cancelled');
});

test.each([
  ['Only its host can change it.', { hostId: 'user-other' }],
  ['It has ended.', { status: 'ended' }],
  ['It was cancelled.', { status: 'cancelled' }],
])('shows "%s" in place of the form', async (expectedText, eventFields) => {
  await renderEditor(EDIT_PATH, { eventFields });

  expect(await screen.findByText(expectedText)).toBeVisible();
  expect(screen.queryByLabelText('Title')).toBeNull();
});
