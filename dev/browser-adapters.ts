import { launchImageLibraryAsync } from 'expo-image-picker';

import { createFakeAdapters } from '@/dev/fakes/fake-adapters';
import { FakePushGateway } from '@/dev/fakes/fake-push-gateway';
import type {
  Adapters,
  PhotoPickResult,
  PickedRoomPhoto,
  RoomPhotoPickResult,
  StoredSession,
  TokenStore,
} from '@/services/device/Adapters';
import { scheduleIdleTask } from '@/services/device/IdleTasks';
import { createServerStream } from '@/services/stream/ServerStream';

// Browser tests set these localStorage entries.
export const API_URL_KEY = 'housewarm.dev.apiUrl';
export const SESSION_KEY = 'housewarm.dev.session';
/** A comma-separated list of "location", "photos" and "notifications". */
const DENIED_PERMISSIONS_KEY = 'housewarm.dev.deniedPermissions';
/** The benchmark sets it. Idle tasks are otherwise off, because Safari has no requestIdleCallback. */
const IDLE_TASKS_KEY = 'housewarm.dev.idleTasks';

function isPermissionDenied(permission: 'location' | 'photos' | 'notifications'): boolean {
  return localStorage.getItem(DENIED_PERMISSIONS_KEY)?.includes(permission) ?? false;
}

const localTokenStore: TokenStore = {
  readSession: async () =>
    JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null') as StoredSession | null,
  writeSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  deleteSession: async () => localStorage.removeItem(SESSION_KEY),
};

function prepareUpload(file: File): PickedRoomPhoto {
  const uri = URL.createObjectURL(file);
  const formData = new FormData();
  formData.append('photo', file);
  return { status: 'picked', uri, formData, deleteFile() {} };
}

async function pickPhotoFile(): Promise<PhotoPickResult> {
  if (isPermissionDenied('photos')) return { status: 'denied' };
  const file = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0]?.file;
  return file ? prepareUpload(file) : { status: 'cancelled' };
}

async function pickRoomPhotoFiles(maxCount: number): Promise<RoomPhotoPickResult> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
  });
  const files = assets?.flatMap(({ file }) => file ?? []) ?? [];
  return { photos: files.slice(0, maxCount).map(prepareUpload), hasUnreadablePhoto: false };
}

async function downloadFile(fileName: string, content: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
}

/** The preview downloads what a phone would hand to a system sheet. */
export function createBrowserAdapters(): Adapters {
  const fakeAdapters = createFakeAdapters();
  const apiUrl = localStorage.getItem(API_URL_KEY) ?? `http://${location.hostname}:4000`;
  const stream = createServerStream(apiUrl);
  return {
    ...fakeAdapters,
    apiUrl,
    tokenStore: localTokenStore,
    stream,
    pushGateway: new FakePushGateway({
      stream,
      isDenied: () => isPermissionDenied('notifications'),
    }),
    pickPhoto: pickPhotoFile,
    pickRoomPhotos: pickRoomPhotoFiles,
    getCurrentLocation: async () =>
      isPermissionDenied('location') ? { status: 'denied' } : fakeAdapters.getCurrentLocation(),
    openSystemSettings: async () => localStorage.removeItem(DENIED_PERMISSIONS_KEY),
    addCalendarEntry: (entry) =>
      downloadFile('calendar-entry.json', JSON.stringify(entry, null, 2)),
    shareText: (text) => downloadFile('shared-text.txt', text),
    shareJsonFile: downloadFile,
    ...(localStorage.getItem(IDLE_TASKS_KEY) && { scheduleIdleTask }),
  };
}
