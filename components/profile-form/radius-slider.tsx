import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import { NUMBER_RANGES } from '@/server/src/shared/limits';

/** Indexed by value, from 0. Without it, screen readers speak a percentage. */
const SPOKEN_VALUES = Array.from({ length: NUMBER_RANGES.radiusKm.max + 1 }, (_, value) =>
  String(value),
);

type RadiusSliderProps = {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
  onRelease: (radiusKm: number) => void;
};

export function RadiusSlider({ radiusKm, onChange, onRelease }: RadiusSliderProps) {
  const { colors } = useTheme();
  const { min, max } = NUMBER_RANGES.radiusKm;
  return (
    <View>
      <Row gap="md" justify="space-between" wraps>
        <Text variant="label">Search radius</Text>
        <Text variant="score">{radiusKm} km</Text>
      </Row>
      <Slider
        accessibilityLabel="Search radius"
        accessibilityUnits="kilometers"
        accessibilityIncrements={SPOKEN_VALUES}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={radiusKm}
        value={radiusKm}
        minimumValue={min}
        maximumValue={max}
        step={1}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.primary}
        onValueChange={onChange}
        onSlidingComplete={onRelease}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
