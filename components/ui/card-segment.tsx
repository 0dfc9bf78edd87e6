import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { RADII, SCREEN_INSET, SPACING } from '@/constants/theme';

// Moves the rounded corners, and the end of the shadow, out of the clipped area.
const CLIPPED_LENGTH = 2 * RADII.card;
const SHADOW_LENGTH = SPACING.xxl;

/** One row of a card that spans several items of a virtualized list. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  const cardStyle = {
    top: isFirst ? SPACING.lg : -CLIPPED_LENGTH,
    bottom: isLast ? SHADOW_LENGTH : -CLIPPED_LENGTH,
  };
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      <Card style={[styles.card, cardStyle]} />
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    marginHorizontal: -SCREEN_INSET,
    paddingHorizontal: SCREEN_INSET + SPACING.xl,
    overflow: 'hidden',
  },
  first: { paddingTop: SPACING.lg },
  last: { paddingBottom: SHADOW_LENGTH, marginBottom: SPACING.lg - SHADOW_LENGTH },
  card: { position: 'absolute', left: SCREEN_INSET, right: SCREEN_INSET },
});
