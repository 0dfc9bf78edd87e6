import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTopInset } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { DURATIONS_MS } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

const FILL_TRANSITION = {
  transitionProperty: 'backgroundColor',
  transitionDuration: DURATIONS_MS.reducedMotionFade,
} as const;

type FloatingHeaderProps = { title?: string; isOpaque: boolean; trailing: ReactNode };

/** A header over the top of the content. It shows title only while isOpaque is true. */
export function FloatingHeader({ title, isOpaque, trailing }: FloatingHeaderProps) {
  const { colors } = useTheme();
  const paddingTop = useTopInset();
  const fillStyle = isOpaque
    ? { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border }
    : { backgroundColor: `${colors.surface}00` };

  return (
    <Animated.View style={[styles.header, { paddingTop }, fillStyle, FILL_TRANSITION]}>
      <ScreenHeader title={isOpaque ? title : undefined} trailing={trailing} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
