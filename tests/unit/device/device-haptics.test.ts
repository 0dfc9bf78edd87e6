import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from '@/services/device/DeviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

test('plays selection as the touch feedback of the platform', () => {
  playHaptic('selection');

  expect(
    Platform.select({ ios: Haptics.selectionAsync, android: Haptics.performAndroidHapticsAsync }),
  ).toHaveBeenCalledTimes(1);
});

test('plays heavyImpact as a vibration on both platforms', () => {
  playHaptic('heavyImpact');

  expect(Haptics.impactAsync).toHaveBeenCalledWith(Haptics.ImpactFeedbackStyle.Heavy);
});
