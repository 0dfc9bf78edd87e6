import * as Haptics from 'expo-haptics';

import type { HapticKind } from '@/services/device/Adapters';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  lightImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  heavyImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(kind: HapticKind): void {
  void HAPTIC_PLAYERS[kind]();
}
