import { activateKeepAwakeAsync } from 'expo-keep-awake';

import { keepScreenAwake } from '@/services/device/DeviceKeepAwake';

const mockActiveTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async (tag) => mockActiveTags.add(await tag)),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));
jest.useFakeTimers();

beforeEach(() => mockActiveTags.clear());

test('releases only the lock of its caller, even before the activation completes', async () => {
  const releaseLock = keepScreenAwake();
  keepScreenAwake();

  releaseLock();
  await jest.advanceTimersByTimeAsync(0);

  expect([...mockActiveTags]).toEqual(jest.mocked(activateKeepAwakeAsync).mock.lastCall);
});
