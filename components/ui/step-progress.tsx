import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { type ColorName, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

type StepProgressProps = {
  stepCount: number;
  stepNumber: number;
  height?: number;
  trackColor?: ColorName;
};

/** One bar per step, filled up to stepNumber. The text beside it gives the numbers. */
export function StepProgress({
  stepCount,
  stepNumber,
  height = 4,
  trackColor = 'borderStrong',
}: StepProgressProps) {
  const { colors } = useTheme();
  return (
    <Row aria-hidden gap="xs">
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height, backgroundColor: colors[index < stepNumber ? 'primary' : trackColor] },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, borderRadius: RADII.pill },
});
