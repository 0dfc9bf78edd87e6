import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';

/** Shows the saved neighborhood and radius in a tab's header, and opens their editor. */
export function SearchAreaButton() {
  const router = useRouter();
  const isCompactLayout = useIsCompactLayout();
  const { neighborhoodLabel, radiusKm } = useOwnProfile().searchArea;
  return (
    <Chip
      icon="location"
      label={isCompactLayout ? `${radiusKm} km` : `${neighborhoodLabel} · ${radiusKm} km`}
      aria-label={`Search area: ${radiusKm} km around ${neighborhoodLabel}`}
      onPress={() => router.navigate('/settings/location')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, gap: SPACING.xs },
});
