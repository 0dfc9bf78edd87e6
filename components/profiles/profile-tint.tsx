import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { getAvatarPalette } from '@/components/ui/avatar';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

/** The background of a profile card: a diagonal fade from the color of the user's avatar. */
export function ProfileTint({ userId }: { userId: string }) {
  const { isDark } = useTheme();
  const palette = getAvatarPalette(userId);
  const colors = isDark
    ? ([`${palette.motif}24`, `${palette.motif}00`] as const)
    : ([`${palette.gradientStart}99`, `${palette.gradientStart}00`] as const);
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.55, y: 0.8 }}
      style={styles.tint}
    />
  );
}

const styles = StyleSheet.create({
  tint: { ...StyleSheet.absoluteFill, borderRadius: RADII.card - 1, pointerEvents: 'none' },
});
