import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function keepScreenAwake(): () => void {
  // Each caller has its own tag, so closing one screen does not release another screen's lock.
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag);
  return () => void activation.then(() => deactivateKeepAwake(tag));
}
