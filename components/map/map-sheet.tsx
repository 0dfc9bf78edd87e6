import { type PropsWithChildren, useState } from 'react';
import { Animated as NativeAnimated, PanResponder, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useSheetStyle } from '@/components/ui/bottom-sheet';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

const HANDLE_HEIGHT = 24;
// Longer than the distance at which a list inside the sheet starts to scroll.
const DRAG_START_DISTANCE = 16;
const DRAG_CLOSE_DISTANCE = 56;

type MapSheetProps = PropsWithChildren<{
  onHeightChange: (height: number) => void;
  onClose: () => void;
}>;

/** A sheet that leaves the map above it usable. A drag down or a press on its handle closes it. */
export function MapSheet({ onHeightChange, onClose, children }: MapSheetProps) {
  const { colors } = useTheme();
  const sheetStyle = useSheetStyle();
  const [translateY] = useState(() => new NativeAnimated.Value(0));

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponder: (_, { dy }) => dy > DRAG_START_DISTANCE,
    onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(0, dy)),
    onPanResponderRelease: (_, { dy }) =>
      dy > DRAG_CLOSE_DISTANCE ? onClose() : translateY.setValue(0),
    onPanResponderTerminate: () => translateY.setValue(0),
  });

  return (
    <NativeAnimated.View
      role="region"
      aria-label="Preview"
      onAccessibilityEscape={onClose}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.container, { transform: [{ translateY }] }]}
      {...panHandlers}
    >
      <Animated.View style={[...sheetStyle, styles.sheet]}>
        <Touchable
          aria-label="Close preview"
          hitSlop={{ top: MIN_TOUCH_SIZE - HANDLE_HEIGHT }}
          onPress={onClose}
          style={styles.handle}
        >
          <View style={[styles.handleBar, { backgroundColor: colors.borderStrong }]} />
        </Touchable>
        {children}
      </Animated.View>
    </NativeAnimated.View>
  );
}

const styles = StyleSheet.create({
  container: { maxHeight: '55%', userSelect: 'none' },
  sheet: { gap: 0, paddingTop: 0 },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: SPACING.md },
  handleBar: { width: 40, height: 4, borderRadius: RADII.pill },
});
