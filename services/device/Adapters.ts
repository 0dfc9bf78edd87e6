import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { Coordinates } from '@/server/src/shared/distance';
import type { MapSurfaceProps } from '@/services/device/MapSurface';
import type { PushGateway } from '@/services/notifications/PushGateway';
import type { ServerStream } from '@/services/stream/ServerStream';

export type StoredSession = { token: string; userId: string };

export type TokenStore = {
  readSession(): Promise<StoredSession | null>;
  writeSession(session: StoredSession): Promise<void>;
  deleteSession(): Promise<void>;
};

export type HapticKind =
  'selection' | 'lightImpact' | 'heavyImpact' | 'success' | 'warning' | 'error';

export type LocationResult =
  { status: 'found'; point: Coordinates } | { status: 'denied' | 'unavailable' };

export type PickedPhoto = {
  status: 'picked';
  /** Holds a JPEG in its "photo" field. */
  formData: FormData;
  /** Deletes the phone's copy, after which formData cannot be sent. */
  deleteFile(): void;
};

export type PhotoPickResult = PickedPhoto | { status: 'cancelled' | 'denied' };

/** uri is the phone's copy, for a preview. */
export type PickedRoomPhoto = PickedPhoto & { uri: string };

/** photos is empty when the picker was dismissed, and omits a photo that could not be read. */
export type RoomPhotoPickResult = { photos: PickedRoomPhoto[]; hasUnreadablePhoto: boolean };

export type CalendarEntry = {
  title: string;
  location: string;
  notes: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
};

/** The picker is open while it is mounted. Values are YYYY-MM-DD for 'date', else YYYY-MM-DDTHH:mm. */
export type DatePickerProps = {
  title: string;
  mode: 'date' | 'time' | 'datetime';
  value: string;
  /** YYYY-MM-DD. */
  minimumDate?: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
};

/** Everything that needs a phone. index.tsx supplies the real ones, and dev/ supplies fakes. */
export type Adapters = {
  apiUrl: string;
  /** Defaults to axios's own transport. */
  httpAdapter?: AxiosAdapter;
  tokenStore: TokenStore;
  stream: ServerStream;
  pushGateway: PushGateway;
  playHaptic(kind: HapticKind): void;
  getCurrentLocation(): Promise<LocationResult>;
  pickPhoto(): Promise<PhotoPickResult>;
  pickRoomPhotos(maxCount: number): Promise<RoomPhotoPickResult>;
  /** Deletes every copy that the two pickers left on the phone. */
  deletePickedPhotos(): Promise<void>;
  openSystemSettings(): Promise<void>;
  addCalendarEntry(entry: CalendarEntry): Promise<void>;
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** Deletes the copies that shareJsonFile left on the phone. */
  deleteSharedFiles(): Promise<void>;
  /** Returns the function that lets the screen sleep again. */
  keepScreenAwake(): () => void;
  /** Runs task when the JavaScript thread is idle, and returns the function that cancels it. */
  scheduleIdleTask(task: () => void): () => void;
  MapSurface: ComponentType<MapSurfaceProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Draws the state of a switch. The row around it handles presses. */
  SwitchIndicator: ComponentType<{ isOn: boolean }>;
};
