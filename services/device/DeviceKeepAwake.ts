import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function keepScreenAwake(): () => void {
  // Each caller has its own tag, so closing one screen does not release another screen's lock.
  const tag = randomUUID();
  // Android rejects both calls while the app has no activity, and so no screen to keep awake.
  const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}
