import { MIN_RETRY_DELAY_MS } from '@/services/stream/StreamConnection';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import {
  createEvent,
  createNotification,
  createProfile,
} from '@/tests/in-memory-api/sample-records';
import {
  createConnectedGateway,
  createGateway,
  listShownTitles,
  mockBackgroundTask,
} from '@/tests/support/device-gateway';
import { notificationCenter } from '@/tests/support/fake-expo-notifications';

test('shows a local notification for a record from the stream', async () => {
  const { sendRecord } = await createConnectedGateway();

  await sendRecord(createNotification({ type: 'promoted' }));

  expect(notificationCenter.shownRequests).toMatchObject([
    {
      content: {
        title: 'Off the waitlist',
        body: 'You’re in! A seat opened up at Bed-Stuy Roommate Night on Thursday.',
      },
    },
  ]);
});

test('alerts for a record of an unknown type and for the record after it', async () => {
  const { api, storeRecord, emitMessage } = await createConnectedGateway();
  api.isNewerServer = true;
  storeRecord(createNotification({ type: 'futureType' }));
  storeRecord(createNotification({ type: 'promoted' }));

  await emitMessage({ type: 'ready' });

  expect(listShownTitles()).toEqual(['Something new', 'Off the waitlist']);
});

test('shows a banner while the app is in the foreground', async () => {
  createGateway();

  expect(await notificationCenter.handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
  });
});

test.each([
  ['shouldAlert is false', { shouldAlert: false }],
  ['the record was read on another phone', { read: true }],
  ['the new event has started', { event: createEvent({ startsAt: '2027-01-11T16:00:00Z' }) }],
])('does not alert when %s', async (_title, overrides) => {
  const { sendRecord } = await createConnectedGateway();

  await sendRecord(createNotification(overrides));

  expect(listShownTitles()).toEqual([]);
});

test('alerts once for the two records of a follow back', async () => {
  const { sendRecord } = await createConnectedGateway();
  const profile = createProfile({ isMutual: true });

  await sendRecord(createNotification({ type: 'newFollower', profile }));
  await sendRecord(createNotification({ type: 'mutual', profile }));

  expect(listShownTitles()).toEqual(['It’s mutual']);
});

describe('backfill', () => {
  test('alerts in order for the records that were missed before a reconnection', async () => {
    const { sockets, storeRecord, emitMessage } = await createConnectedGateway();
    sockets[0].emitClose();
    storeRecord(createNotification({ type: 'promoted' }));
    storeRecord(createNotification({ type: 'eventChanged' }));

    await jest.advanceTimersByTimeAsync(MIN_RETRY_DELAY_MS);
    await emitMessage({ type: 'ready' });

    expect(sockets).toHaveLength(2);
    expect(listShownTitles()).toEqual(['Off the waitlist', 'Change of plans']);
  });

  test('retries at the next heartbeat after a failure', async () => {
    const { api, storeRecord, emitMessage } = await createConnectedGateway();
    storeRecord(createNotification());
    api.isReachable = false;
    await emitMessage({ type: 'ready' });

    api.isReachable = true;
    await emitMessage({ type: 'heartbeat' });

    expect(listShownTitles()).toEqual(['New event']);
  });

  test('alerts only for the cancellation of an event that has other missed records', async () => {
    const { storeRecord } = await createConnectedGateway();
    storeRecord(createNotification({ type: 'promoted' }));
    storeRecord(createNotification({ type: 'eventCancelled' }));

    await mockBackgroundTask.runTask();

    expect(listShownTitles()).toEqual(['Event cancelled']);
  });

  test('alerts and sets the badge in a background launch', async () => {
    const { api } = await createConnectedGateway();
    const { storeRecord } = createGateway(api);
    storeRecord(createNotification());

    expect(await mockBackgroundTask.runTask()).toBe('success');

    expect(listShownTitles()).toEqual(['New event']);
    expect(notificationCenter.badgeCount).toBe(1);
  });

  test('reports failure to the system when the server is unreachable', async () => {
    createGateway().api.isReachable = false;

    expect(await mockBackgroundTask.runTask()).toBe('failed');
  });
});

describe('no duplicate alert', () => {
  test('when the stream, a backfill and the background task run concurrently', async () => {
    const { sendRecord, emitMessage } = await createConnectedGateway();

    await Promise.all([
      sendRecord(createNotification()),
      emitMessage({ type: 'ready' }),
      mockBackgroundTask.runTask(),
    ]);

    expect(listShownTitles()).toEqual(['New event']);
  });

  test('when the stream delivers a record after the background task', async () => {
    const { storeRecord, emitMessage } = await createConnectedGateway();
    const notification = createNotification();
    storeRecord(notification);
    await mockBackgroundTask.runTask();

    await emitMessage({ type: 'notification', notification });

    expect(listShownTitles()).toEqual(['New event']);
  });

  test('after a restart', async () => {
    const { api, sendRecord } = await createConnectedGateway();
    await sendRecord(createNotification());

    await createConnectedGateway(api);

    expect(listShownTitles()).toEqual(['New event']);
  });

  test('for the records that predate the first sign-in on this phone', async () => {
    const api = createInMemoryApi({ notifications: [createNotification()] });
    const { storeRecord } = await createConnectedGateway(api);
    storeRecord(createNotification({ type: 'promoted' }));

    await mockBackgroundTask.runTask();

    expect(listShownTitles()).toEqual(['Off the waitlist']);
  });
});
