import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import type { ProfileControl } from '@/hooks/profile-form/use-profile-form';
import type { ScaleQuestion } from '@/utils/profile-form/profile-form-labels';
import { CATEGORY_LABELS } from '@/utils/profiles/profile-labels';
import { SCALE_VALUE_LABELS } from '@/utils/profiles/scale-value-labels';

const STEP_SIZE = 34;
const SELECTED_STEP_SIZE = 40;
const STEP_INSET = (MIN_TOUCH_SIZE - STEP_SIZE) / 2;

type ScaleStepProps = {
  value: number;
  valueLabel: string;
  isSelected: boolean;
  onPress: () => void;
};

function ScaleStep({ value, valueLabel, isSelected, onPress }: ScaleStepProps) {
  const { colors } = useTheme();
  const size = isSelected ? SELECTED_STEP_SIZE : STEP_SIZE;
  const margin = (MIN_TOUCH_SIZE - size) / 2;
  const backgroundColor = isSelected ? colors.primary : colors.surfaceMuted;
  return (
    <Touchable
      role="radio"
      aria-label={`${value}, ${valueLabel}`}
      aria-checked={isSelected}
      haptic="selection"
      hitSlop={margin}
      onPress={onPress}
      style={[styles.step, { width: size, height: size, margin, backgroundColor }]}
    >
      <Text
        variant={isSelected ? 'headline' : 'label'}
        color={isSelected ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={1.6}
      >
        {value}
      </Text>
    </Touchable>
  );
}

export function ScaleField({
  control,
  question,
}: {
  control: ProfileControl;
  question: ScaleQuestion;
}) {
  const { name, label, minLabel, maxLabel } = question;
  const { colors } = useTheme();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Column gap="xs" style={styles.field}>
      <Row gap="sm">
        <Icon name={CATEGORY_LABELS[name].icon} size={16} color="personAccent" />
        <Text variant="label">{label}</Text>
      </Row>
      <View>
        <Row role="radiogroup" aria-label={label} justify="space-between" style={styles.steps}>
          <View style={[styles.track, { backgroundColor: colors.border }]} />
          {SCALE_VALUE_LABELS[name].map((valueLabel, index) => (
            <ScaleStep
              key={valueLabel}
              value={index + 1}
              valueLabel={valueLabel}
              isSelected={value === index + 1}
              onPress={() => onChange(index + 1)}
            />
          ))}
        </Row>
        <Row gap="lg" justify="space-between" align="flex-start">
          <Text variant="caption" color="textSecondary" style={layoutStyles.shrink}>
            {minLabel}
          </Text>
          <Text variant="caption" color="textSecondary" align="right" style={layoutStyles.shrink}>
            {maxLabel}
          </Text>
        </Row>
      </View>
      <FieldError message={error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: 10, paddingBottom: SPACING.md },
  steps: { marginHorizontal: -STEP_INSET },
  track: {
    position: 'absolute',
    top: MIN_TOUCH_SIZE / 2 - 1,
    left: STEP_INSET,
    right: STEP_INSET,
    height: 2,
  },
  step: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
