import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls onBack instead of navigating, while isEnabled is true and the screen is focused. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
