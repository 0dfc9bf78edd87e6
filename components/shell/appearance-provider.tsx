import { useCalendars } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';
import { ClockSettingsContext } from '@/hooks/app/use-clock-settings';
import { ThemeContext } from '@/hooks/app/use-theme';
import { toClockSettings } from '@/utils/time/format-time';

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

/** Provides the phone's color scheme, Reduce Motion setting, time zone and hour format. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  const isMotionReduced = useIsMotionReduced();
  const [calendar] = useCalendars();
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <ThemeContext value={{ colors, isDark, isMotionReduced }}>
      <ClockSettingsContext value={toClockSettings(calendar)}>{children}</ClockSettingsContext>
    </ThemeContext>
  );
}
