import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useIsCompactLayout, useIsNarrowLayout } from '@/hooks/app/use-compact-layout';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';

const MAX_LABEL_LENGTH_WITH_RADIUS = 11;

/** Returns as much of "Bed-Stuy · 5 km" as fits a header. */
function useButtonLabel(neighborhoodLabel: string, radiusKm: number): string {
  const isCompactLayout = useIsCompactLayout();
  const isNarrowLayout = useIsNarrowLayout();
  if (isCompactLayout) return `${radiusKm} km`;
  if (isNarrowLayout || neighborhoodLabel.length > MAX_LABEL_LENGTH_WITH_RADIUS)
    return neighborhoodLabel;
  return `${neighborhoodLabel} · ${radiusKm} km`;
}

/** Shows the saved neighborhood and radius in a tab's header, and opens their editor. */
export function SearchAreaButton() {
  const navigation = useStackNavigation();
  const { neighborhoodLabel, radiusKm } = useOwnProfile().searchArea;
  const label = useButtonLabel(neighborhoodLabel, radiusKm);
  return (
    <Chip
      icon="location"
      label={label}
      aria-label={`Search area: ${radiusKm} km around ${neighborhoodLabel}`}
      onPress={() => navigation.navigate('EditLocation')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, gap: SPACING.xs },
});
