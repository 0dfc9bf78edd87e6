import { type PropsWithChildren, useEffect, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, Defs, LinearGradient, Stop, Svg } from 'react-native-svg';

import { type ColorName, DURATIONS_MS } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type ProgressRingProps = PropsWithChildren<ViewProps> & {
  /** From 0 to 1, clockwise from the top. */
  fraction: number;
  size: number;
  strokeWidth: number;
  startColor: ColorName;
  endColor: ColorName;
  trackColor: ColorName;
};

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  startColor,
  endColor,
  trackColor,
  children,
  ...viewProps
}: ProgressRingProps) {
  const { colors, isMotionReduced } = useTheme();
  const gradientId = useId();
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;

  const drawnFraction = useSharedValue(isMotionReduced ? fraction : 0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnFraction.get()),
  }));
  useEffect(() => {
    drawnFraction.set(
      isMotionReduced ? fraction : withTiming(fraction, { duration: DURATIONS_MS.scoreRing }),
    );
  }, [drawnFraction, fraction, isMotionReduced]);

  return (
    <View style={[styles.ring, { width: size, height: size }]} {...viewProps}>
      <Svg width={size} height={size} style={styles.drawing}>
        <Defs>
          <LinearGradient id={gradientId} x1="1" y1="1" x2="0" y2="0">
            <Stop offset="0" stopColor={colors[startColor]} />
            <Stop offset="1" stopColor={colors[endColor]} />
          </LinearGradient>
        </Defs>
        <Circle {...circle} stroke={colors[trackColor]} />
        <AnimatedCircle
          {...circle}
          stroke={`url(#${gradientId})`}
          strokeLinecap="round"
          strokeDasharray={circumference}
          animatedProps={arcProps}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
