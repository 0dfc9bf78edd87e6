import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticKind } from '@/services/device/Adapters';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  lightImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  heavyImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

// On Android the players above ignore the touch feedback setting. These effects obey it, and exist
// at every API level.
const ANDROID_TOUCH_EFFECTS: Partial<Record<HapticKind, Haptics.AndroidHaptics>> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  lightImpact: Haptics.AndroidHaptics.Virtual_Key,
};

export function playHaptic(kind: HapticKind): void {
  const touchEffect = Platform.OS === 'android' && ANDROID_TOUCH_EFFECTS[kind];
  void (touchEffect ? Haptics.performAndroidHapticsAsync(touchEffect) : HAPTIC_PLAYERS[kind]());
}
