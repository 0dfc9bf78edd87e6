import { FakeDatePicker } from '@/dev/fakes/fake-date-picker';
import { FakeMap } from '@/dev/fakes/fake-map';
import { FakePushGateway } from '@/dev/fakes/fake-push-gateway';
import { FakeServerStream } from '@/dev/fakes/fake-server-stream';
import { FakeSwitch } from '@/dev/fakes/fake-switch';
import type { Adapters, StoredSession, TokenStore } from '@/services/device/Adapters';

/** Bed-Stuy, Brooklyn, in the middle of the sample data. */
export const FAKE_DEVICE_LOCATION = { lat: 40.6872, lng: -73.9418 };

export function createFakeTokenStore(initialSession: StoredSession | null = null): TokenStore {
  let storedSession = initialSession;
  return {
    readSession: async () => storedSession,
    async writeSession(session) {
      storedSession = session;
    },
    async deleteSession() {
      storedSession = null;
    },
  };
}

/** Adapters that need neither a phone nor a browser. */
export function createFakeAdapters(): Adapters {
  const stream = new FakeServerStream();
  return {
    apiUrl: 'https://api.example.com',
    tokenStore: createFakeTokenStore(),
    stream,
    pushGateway: new FakePushGateway({ stream }),
    playHaptic: () => {},
    getCurrentLocation: async () => ({ status: 'found', point: FAKE_DEVICE_LOCATION }),
    pickPhoto: async () => ({ status: 'cancelled' }),
    pickRoomPhotos: async () => ({ photos: [], hasUnreadablePhoto: false }),
    openSystemSettings: async () => {},
    addCalendarEntry: async () => {},
    shareText: async () => {},
    shareJsonFile: async () => {},
    deletePickedPhotos: async () => {},
    deleteSharedFiles: async () => {},
    keepScreenAwake: () => () => {},
    scheduleIdleTask: () => () => {},
    MapSurface: FakeMap,
    DatePicker: FakeDatePicker,
    SwitchIndicator: FakeSwitch,
  };
}
