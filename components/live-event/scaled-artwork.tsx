import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column } from '@/components/ui/layout';

export const ARTWORK_WIDTH = 390;
const MAX_SCALE = 1.25;

/** Lays out children at ARTWORK_WIDTH by height, and scales them to the window's width. */
export function ScaledArtwork({ height, children }: PropsWithChildren<{ height: number }>) {
  const scale = Math.min(useWindowDimensions().width / ARTWORK_WIDTH, MAX_SCALE);
  return (
    <Column align="center" justify="center" style={{ height: height * scale }}>
      <View style={[styles.artwork, { height, transform: [{ scale }] }]}>{children}</View>
    </Column>
  );
}

const styles = StyleSheet.create({
  artwork: { width: ARTWORK_WIDTH, pointerEvents: 'none' },
});
