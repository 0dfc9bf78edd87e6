import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { SCREEN_INSET, SPACING } from '@/constants/theme';

type NeighborhoodChoicesProps = {
  nearbyLabels: string[];
  value: string;
  onChange: (label: string) => void;
};

/** The names that a point can take. It renders nothing when there is only one. */
export function NeighborhoodChoices({ nearbyLabels, value, onChange }: NeighborhoodChoicesProps) {
  const labels = nearbyLabels.includes(value) ? nearbyLabels : [value, ...nearbyLabels];
  if (labels.length < 2) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <Row role="radiogroup" aria-label="Neighborhood name" gap="sm" style={styles.choices}>
        {labels.map((label) => (
          <Chip
            key={label}
            role="radio"
            aria-checked={label === value}
            label={label}
            isSelected={label === value}
            onPress={() => onChange(label)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edge of the enclosing card or sheet.
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_INSET },
  // paddingVertical holds the chips' hitSlop.
  choices: { paddingHorizontal: SCREEN_INSET, paddingVertical: SPACING.xs },
});
