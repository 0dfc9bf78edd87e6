import { Linking } from 'react-native';

import { NativeDatePicker } from '@/components/device/native-date-picker';
import { NativeMap } from '@/components/device/native-map';
import { NativeSwitch } from '@/components/device/native-switch';
import { getApiUrl } from '@/services/api/ApiUrl';
import type { Adapters } from '@/services/device/Adapters';
import { addCalendarEntry } from '@/services/device/DeviceCalendar';
import { playHaptic } from '@/services/device/DeviceHaptics';
import { keepScreenAwake } from '@/services/device/DeviceKeepAwake';
import { getCurrentLocation } from '@/services/device/DeviceLocation';
import { deletePickedPhotos, pickPhoto, pickRoomPhotos } from '@/services/device/DevicePhotoPicker';
import { deleteSharedFiles, shareJsonFile, shareText } from '@/services/device/DeviceSharing';
import { scheduleIdleTask } from '@/services/device/IdleTasks';
import { secureTokenStore } from '@/services/device/SecureTokenStore';
import { DevicePushGateway } from '@/services/notifications/DevicePushGateway';
import { createServerStream } from '@/services/stream/ServerStream';

export function createDeviceAdapters(): Adapters {
  const apiUrl = getApiUrl();
  const stream = createServerStream(apiUrl);
  return {
    apiUrl,
    tokenStore: secureTokenStore,
    stream,
    pushGateway: new DevicePushGateway({ apiUrl, stream, tokenStore: secureTokenStore }),
    playHaptic,
    getCurrentLocation,
    pickPhoto,
    pickRoomPhotos,
    deletePickedPhotos,
    openSystemSettings: () => Linking.openSettings(),
    addCalendarEntry,
    shareText,
    shareJsonFile,
    deleteSharedFiles,
    keepScreenAwake,
    scheduleIdleTask,
    MapSurface: NativeMap,
    DatePicker: NativeDatePicker,
    SwitchIndicator: NativeSwitch,
  };
}
