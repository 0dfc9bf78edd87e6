import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { DarkPalette } from '@/components/ui/dark-palette';
import { DARK_COLORS, RADII, SPACING } from '@/constants/theme';

/** The dark gradient card at the top of Me and the host screens. */
export function SummaryCard({ children }: PropsWithChildren) {
  return (
    <LinearGradient
      colors={[DARK_COLORS.gradientStart, DARK_COLORS.gradientEnd]}
      start={{ x: 0, y: 0.2 }}
      end={{ x: 1, y: 0.8 }}
      style={styles.card}
    >
      <DarkPalette>{children}</DarkPalette>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADII.card },
});
