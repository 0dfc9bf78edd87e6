import { Fragment, type PropsWithChildren } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';

import { getArchStyle } from '@/components/ui/avatar';
import { Column, Row } from '@/components/ui/layout';
import { CARD_GAP, DURATIONS_MS, RADII, SCREEN_INSET } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

const PULSE_ANIMATION = {
  animationName: { '50%': { opacity: 0.55 } },
  animationDuration: DURATIONS_MS.skeletonPulse,
  animationIterationCount: 'infinite',
} as const;

/** The loading state of a screen. It repeats its children repeatCount times, and pulses. */
export function Skeleton({
  repeatCount = 1,
  children,
}: PropsWithChildren<{ repeatCount?: number }>) {
  const { isMotionReduced } = useTheme();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, !isMotionReduced && PULSE_ANIMATION]}
    >
      {Array.from({ length: repeatCount }, (_, index) => (
        <Fragment key={index}>{children}</Fragment>
      ))}
    </Animated.View>
  );
}

type SkeletonBlockProps = {
  width?: DimensionValue;
  height: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

export function SkeletonBlock({ width, height, radius = RADII.pill, style }: SkeletonBlockProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.surfaceMuted }, style]}
    />
  );
}

export function SkeletonArch({ width }: { width: number }) {
  return <SkeletonBlock height={width} style={getArchStyle(width)} />;
}

/** An avatar beside a name and a line of detail. Its children follow at the right. */
export function SkeletonProfileRow({
  avatarWidth,
  children,
}: PropsWithChildren<{ avatarWidth: number }>) {
  return (
    <Row gap="lg">
      <SkeletonArch width={avatarWidth} />
      <Column fills gap="md">
        <SkeletonBlock width="50%" height={18} />
        <SkeletonBlock width="80%" height={12} />
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: CARD_GAP, paddingHorizontal: SCREEN_INSET, overflow: 'hidden' },
});
